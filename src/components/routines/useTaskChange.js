import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useAttempt, useToast } from '../../hooks/useFeedback';

/** Dispatches a change from `routineTasks`, and shows the news that it returns, with its Undo. */
export function useTaskChange() {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  return useCallback(
    (change) => {
      const { news, undo } = dispatch(change);
      if (news) toast(news, undo && { label: 'Undo', onPress: () => attempt(undo) });
    },
    [attempt, dispatch, toast],
  );
}
