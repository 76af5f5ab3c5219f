import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import { handoverQuestion } from '../../domain/routines/messages';
import { useAsk, useAttempt, useToast } from '../../hooks/useFeedback';
import { selectIsHub } from '../../redux/slices/hub/hubSlice';
import {
  requireColumn,
  requireTask,
  selectColumnOwners,
  selectTasks,
} from '../../redux/slices/routines/routineSelectors';
import { selectIsEditing } from '../../redux/slices/routines/routinesSlice';
import { moveTask } from '../../redux/slices/routines/routineTasks';
import { toggleTask } from '../../redux/slices/routines/routineTicks';

const selectUndoBasis = (state) => [selectTasks(state), selectColumnOwners(state)];

/**
 * Dispatches a change from `routineTasks`, and shows the message that it returns. Its Undo goes as
 * soon as the tasks or the columns change again, since it might then be partial or make a duplicate.
 */
export function useTaskChange() {
  const store = useStore();
  const attempt = useAttempt();
  const toast = useToast();
  return useCallback(
    (change) => {
      const { message, undo } = store.dispatch(change);
      const basis = selectUndoBasis(store.getState());
      const isValid = (state) => shallowEqual(selectUndoBasis(state), basis);
      if (message) toast(message, undo && { label: 'Undo', onPress: () => attempt(undo), isValid });
    },
    [attempt, store, toast],
  );
}

/** What can be done to a task on the board, by its id. */
export function useTaskActions() {
  const store = useStore();
  const ask = useAsk();
  const attempt = useAttempt();
  const change = useTaskChange();
  const { navigate } = useNavigation();

  return useMemo(() => {
    const edit = (taskId) => navigate('TaskEditor', { taskId });
    const move = (id, ownerId, index) => attempt(() => change(moveTask(id, ownerId, index)));

    // On the wall a message lapses unseen, and a child could give a job away for good.
    async function drop(id, ownerId, index) {
      const state = store.getState();
      const task = requireTask(state, id);
      const [from, to] = [task, { ...task, ownerId }].map((one) => requireColumn(state, one));
      const mustAsk = selectIsHub(state) && from !== to;
      if (!mustAsk || (await ask(handoverQuestion(task, from, to)))) await move(id, ownerId, index);
    }

    return {
      edit,
      move,
      drop: (id, ownerId, index) => attempt(() => drop(id, ownerId, index)),
      tap: (id) => (selectIsEditing(store.getState()) ? edit(id) : attempt(toggleTask(id))),
    };
  }, [ask, attempt, change, navigate, store]);
}
