import { combineReducers } from '@reduxjs/toolkit';
import { FAMILY_TYPES } from '../../domain/records/recordTypes';
import { createRecordSlice } from './recordSlice';

const byType = (make) =>
  Object.fromEntries(Object.keys(FAMILY_TYPES).map((type) => [type, make(type)]));

/** The actions and selectors of each stored type, such as `records.members.saved`. */
export const records = byType(createRecordSlice);

export const recordsReducer = combineReducers(byType((type) => records[type].reducer));
