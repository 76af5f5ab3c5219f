import { useState } from 'react';
import { useStore } from 'react-redux';
import { assistant } from '../../../api/assistant';
import { NOT_UNDERSTOOD } from '../../../config/messages';
import { fieldsOfFavorite, fieldsOfSentence } from '../../../domain/calendar/eventDrafts';
import { useAttempt } from '../../../hooks/useFeedback';
import { selectOwners, selectTargetCalendars } from '../../../redux/slices/calendar/calendarLinks';
import { selectMemberAliases, selectMembers } from '../../../redux/slices/family/family';
import { selectWeekStartsOn } from '../../../redux/slices/settings/settings';

/** Fills a new event's form from its sentence or from a favourite. It saves nothing. */
export function useDrafts(form) {
  const store = useStore();
  const attempt = useAttempt();
  const [isDraft, setIsDraft] = useState(false);
  const [refusedSentence, setRefusedSentence] = useState(null);
  const { values } = form;
  const isRefused = values.sentence === refusedSentence;

  return {
    isDraft,
    sentenceProblem: isRefused ? NOT_UNDERSTOOD : undefined,

    /** Whether the user typed a sentence in place of a title, and has not had it filled in. */
    hasWaitingSentence: () =>
      Boolean(values.sentence?.trim()) && !isRefused && !form.getChosen().title,

    fillFromSentence() {
      const state = store.getState();
      const chosen = form.getChosen();
      const draft = assistant.parseEvent(values.sentence, {
        now: Date.now(),
        day: chosen.startDay ?? form.initial.startDay,
        members: selectMembers(state),
        weekStartsOn: selectWeekStartsOn(state),
      });
      setRefusedSentence(draft ? null : values.sentence);
      if (!draft) return;
      form.change({ ...fieldsOfSentence(draft, values, chosen), sentence: '' });
      setIsDraft(true);
    },

    fillFromFavorite(favorite) {
      const state = store.getState();
      const links = {
        aliases: selectMemberAliases(state),
        calendars: selectTargetCalendars(state),
        owners: selectOwners(state),
      };
      // A favourite from another device may be unreadable.
      attempt(() => form.change(fieldsOfFavorite(favorite, values, form.getChosen(), links)));
    },
  };
}
