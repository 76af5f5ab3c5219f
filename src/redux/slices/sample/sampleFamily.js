import { nanoid } from '@reduxjs/toolkit';
import { undoable } from '../../../domain/records/snapshots';
import { SAMPLE_FAMILY } from '../../../domain/sample/family';
import { asOwnFamily, emptied, sampleRecords } from '../../../domain/sample/records';
import { runTransaction } from '../../records/persistence';
import { selectToday } from '../clock/clockSlice';
import { selectFamily } from '../family/family';
import { selectThisWeek } from '../week/weekSlice';

export const selectIsSample = (state) => selectFamily(state)?.id === SAMPLE_FAMILY.id;

export const loadSampleFamily = () => (dispatch, getState) => {
  const state = getState();
  const sample = sampleRecords({
    weekStart: selectThisWeek(state),
    today: selectToday(state),
    now: Date.now(),
  });
  return dispatch(runTransaction((held) => undoable('sample', held, sample)));
};

export const keepSampleFamily = () =>
  runTransaction((held) => ({ records: asOwnFamily(held, nanoid()) }));

/** Erases everything that the app keeps, which leads back to onboarding. */
export const clearSampleFamily = () => runTransaction((held) => ({ records: emptied(held) }));
