export { describeProblem, isStorageFull } from './problems';
export { readRecords, repeatLostWrites, writeRecords } from './records';
export { hasPendingTransaction, readSnapshot, recover, writeTransaction } from './transactions';
