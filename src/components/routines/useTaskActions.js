import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'react-redux';
import { useAttempt } from '../../hooks/useFeedback';
import { selectIsEditing } from '../../redux/slices/routines/routinesSlice';
import { moveTask, selectPlaceOf } from '../../redux/slices/routines/routineTasks';
import { toggleTask } from '../../redux/slices/routines/routineTicks';

/** What can be done to a task by its id, and the `news` of the last move, for screen readers. */
export function useTaskActions() {
  const store = useStore();
  const attempt = useAttempt();
  const { navigate } = useNavigation();
  const [news, setNews] = useState('');

  const actions = useMemo(() => {
    const placeOf = (id) => selectPlaceOf(store.getState(), id);
    const edit = (taskId) => navigate('TaskEditor', { taskId });
    const tick = (id) => attempt(toggleTask(id));

    const move = (id, ownerId, index) =>
      attempt((dispatch) => {
        dispatch(moveTask(id, ownerId, index));
        const { owner, tasks, index: at } = placeOf(id);
        const message = `${tasks[at].title} is now ${at + 1} of ${tasks.length} for ${owner.name}`;
        AccessibilityInfo.announceForAccessibility(message);
        setNews(message);
      });

    return {
      edit,
      tick,
      move,
      tap: (id) => (selectIsEditing(store.getState()) ? edit(id) : tick(id)),
      handTo: (id, ownerId) => move(id, ownerId, Infinity),
      step(id, by) {
        const { owner, index } = placeOf(id);
        move(id, owner.id, index + by);
      },
    };
  }, [attempt, navigate, store]);

  return { actions, news };
}
