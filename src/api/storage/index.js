export { describeProblem, isStorageFull } from './problems';
export { readRecords, repeatLostWrites, writeRecords } from './records';
export { hasPendingChange, readSnapshot, recover, writeWhole } from './wholeChanges';
