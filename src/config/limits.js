/** Lengths are in characters. */
export const LIMITS = {
  familyName: 40,
  memberName: 24,
  taskTitle: 40,
  recipeName: 60,
  servings: { min: 1, max: 20 },
  ingredients: 50,
  title: 200,
  longText: 20_000,
  dimAfterSec: { min: 30, max: 600 },
  // Android saves a larger value but cannot read it back.
  storedBytes: 1_500_000,
  // A restore may go up to Android's real limit, since a backup can hold what could not be saved.
  restoredBytes: 2_000_000,
  invitationBytes: 5_000_000,
  backupBytes: 20_000_000,
};
