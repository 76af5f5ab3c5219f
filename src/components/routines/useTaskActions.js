import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { useAttempt, useToast } from '../../hooks/useFeedback';
import { selectIsEditing } from '../../redux/slices/routines/routinesSlice';
import { moveTask } from '../../redux/slices/routines/routineTasks';
import { toggleTask } from '../../redux/slices/routines/routineTicks';

/** Dispatches a change from `routineTasks`, and shows the message that it returns, with its Undo. */
export function useTaskChange() {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  return useCallback(
    (change) => {
      const { message, undo } = dispatch(change);
      if (message) toast(message, undo && { label: 'Undo', onPress: () => attempt(undo) });
    },
    [attempt, dispatch, toast],
  );
}

/** What can be done to a task on the board, by its id. */
export function useTaskActions() {
  const store = useStore();
  const attempt = useAttempt();
  const change = useTaskChange();
  const { navigate } = useNavigation();

  return useMemo(() => {
    const edit = (taskId) => navigate('TaskEditor', { taskId });
    return {
      edit,
      tap: (id) => (selectIsEditing(store.getState()) ? edit(id) : attempt(toggleTask(id))),
      move: (id, ownerId, index) => attempt(() => change(moveTask(id, ownerId, index))),
    };
  }, [attempt, change, navigate, store]);
}
