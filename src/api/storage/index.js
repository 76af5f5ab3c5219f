export { claimStorage } from './liveTab';
export { describeProblem, isStorageFull } from './problems';
export { readRecords, writeRecords } from './records';
export {
  hasPendingTransaction,
  readSnapshot,
  recover,
  returnToSnapshot,
  writeInPlace,
  writeTransaction,
} from './transactions';
