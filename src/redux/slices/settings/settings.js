import { assistant } from '../../../api/assistant';
import { deviceUsesHour12 } from '../../../api/locale';
import { readRecord } from '../../../domain/records/recordTypes';
import { records } from '../../records';

const DEFAULTS = readRecord('settings', {});

/** Takes the settings that change. */
export const settingsChanged = records.settings.saved;

export const selectSettings = (state) => records.settings.selectOne(state, 'settings') ?? DEFAULTS;

export const selectWeekStartsOn = (state) => selectSettings(state).weekStartsOn;

export const selectHour12 = (state) => selectSettings(state).hour12 ?? deviceUsesHour12();

export const selectAssistantOn = (state) =>
  selectSettings(state).aiEnabled && assistant.isSupported();
