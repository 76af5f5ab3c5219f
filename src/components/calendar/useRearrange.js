import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { handOver } from '../../domain/calendar/handOver';
import { namesOf, peopleOf } from '../../domain/family/members';
import { useAsk, useAttempt, useToast } from '../../hooks/useFeedback';
import { selectOwners } from '../../redux/slices/calendar/calendarLinks';
import {
  editInCalendarApp,
  moveRefusalOf,
  rearrangeEvent,
} from '../../redux/slices/calendar/eventEditing';
import { selectMembers } from '../../redux/slices/family/family';

/** Moves an event or hands it over, without the editor. Both functions keep their identity. */
export function useRearrange() {
  const { dispatch, getState } = useStore();
  const ask = useAsk();
  const attempt = useAttempt();
  const toast = useToast();

  return useMemo(() => {
    /** Says why an event cannot be moved, or handed `between` two members, if it cannot. */
    function explainRefusal(event, between) {
      const refusal = moveRefusalOf(event);
      if (refusal) {
        const onPress = () => attempt(editInCalendarApp(event));
        toast(
          refusal.message,
          refusal.offersCalendarApp && { label: 'Open calendar app', onPress },
        );
      } else if (between && handOver(event, between, selectOwners(getState())).isLinked) {
        const name = namesOf(peopleOf([between.from], selectMembers(getState())));
        toast(`${name} stays in “${event.title}”, because it is in their calendar.`);
      }
    }

    /** Takes what `rearrangeEvent` takes, and tells the outcome. Resolves with whether it saved. */
    async function rearrange(event, change, { asksFirst } = {}) {
      try {
        const saved = await dispatch(rearrangeEvent(event, change, { ask, asksFirst }));
        if (saved) toast(saved.summary, { label: 'Undo', onPress: () => attempt(saved.undo) });
        else explainRefusal(event, change.handOver);
        return Boolean(saved);
      } catch (error) {
        toast(error.message);
        return false;
      }
    }

    return { rearrange, explainRefusal };
  }, [ask, attempt, dispatch, getState, toast]);
}
