import { nanoid } from '@reduxjs/toolkit';
import { calendar } from '../../../api/calendar';
import { writeTransaction } from '../../../api/storage';
import { SAMPLE_FAMILY } from '../../../domain/sample/family';
import { asOwnFamily, emptied } from '../../../domain/sample/leaving';
import { sampleRecords } from '../../../domain/sample/records';
import { rangeOfDays, shiftDay } from '../../../utils/days';
import { readEverything } from '../../records/everything';
import { runTransaction } from '../../records/persistence';
import { isBuiltIn } from '../access/accessSlice';
import { selectShownCalendars } from '../calendar/calendarLinks';
import { selectToday } from '../clock/clockSlice';
import { selectFamily } from '../family/family';
import { replaceFamily } from '../snapshot/snapshot';
import { selectThisWeek } from '../week/weekSlice';

export const selectIsSample = (state) => selectFamily(state)?.id === SAMPLE_FAMILY.id;

export const loadSampleFamily = () => (dispatch, getState) => {
  const state = getState();
  const records = sampleRecords({
    weekStart: selectThisWeek(state),
    today: selectToday(state),
    now: Date.now(),
  });
  return dispatch(replaceFamily('sample', () => ({ records })));
};

/** The entries whose markers may name members by their sample ids: a year back and two ahead. */
export function readDeviceEntries(state) {
  const ids = isBuiltIn('event') ? [] : selectShownCalendars(state).map(({ id }) => id);
  return calendar.listEntries(ids, [rangeOfDays(shiftDay(selectToday(state), -365), 3 * 365)]);
}

export const keepSampleFamily = () => (dispatch, getState) =>
  dispatch(
    runTransaction(async () => {
      const entries = await readDeviceEntries(getState());
      return writeTransaction(asOwnFamily(await readEverything(getState()), nanoid(10), entries));
    }),
  );

/** Erases everything that the app keeps, which leads back to onboarding. */
export const clearSampleFamily = () => (dispatch, getState) =>
  dispatch(runTransaction(async () => writeTransaction(emptied(await readEverything(getState())))));
