import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { useAttempt } from '../../hooks/useFeedback';
import { selectIsEditing } from '../../redux/slices/routines/routinesSlice';
import { moveTask } from '../../redux/slices/routines/routineTasks';
import { toggleTask } from '../../redux/slices/routines/routineTicks';
import { useTaskChange } from './useTaskChange';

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
