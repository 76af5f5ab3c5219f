import { calendar } from '../../../api/calendar';
import { eraseBuiltInStore } from '../../../api/stores/savedStore';
import { FAMILY_TYPES } from '../../../domain/records/recordTypes';
import { SAMPLE_FAMILY, SAMPLE_MEMBERS, sampleEvents } from '../../../domain/sample/family';
import { records } from '../../records';
import { recordsReplaced } from '../../records/recordSlice';
import { createCalendar } from '../calendar/calendarLinks';
import { selectToday } from '../clock/clockSlice';
import { selectFamily } from '../family/family';
import { addSampleRoutines } from '../routines/routineTicks';
import { addSampleKitchen } from './sampleKitchen';
import { settingsChanged } from '../settings/settings';
import { selectThisWeek } from '../week/weekSlice';

export const selectIsSample = (state) => selectFamily(state)?.id === SAMPLE_FAMILY.id;

export const loadSampleFamily = () => async (dispatch, getState) => {
  const calendarId = await dispatch(createCalendar('Sample family'));
  for (const event of sampleEvents(selectThisWeek(getState()), selectToday(getState()))) {
    await calendar.createEntry(calendarId, event);
  }
  dispatch(settingsChanged({ linkedCalendarIds: [calendarId] }));
  dispatch(records.members.saved(SAMPLE_MEMBERS));
  dispatch(addSampleRoutines());
  await dispatch(addSampleKitchen());
  dispatch(records.family.saved(SAMPLE_FAMILY));
};

/** Erases everything that the app keeps, which leads back to onboarding. */
export const clearSampleFamily = () => async (dispatch) => {
  await eraseBuiltInStore();
  dispatch(
    recordsReplaced(Object.fromEntries(Object.keys(FAMILY_TYPES).map((type) => [type, []]))),
  );
};
