/** A day's meals, each with its start in minutes past midnight. */
export const MEAL_SLOTS = [
  { id: 'breakfast', label: 'Breakfast', minutes: 7 * 60 + 30 },
  { id: 'lunch', label: 'Lunch', minutes: 12 * 60 + 30 },
  { id: 'dinner', label: 'Dinner', minutes: 18 * 60 + 30 },
];

export const MEAL_MINUTES = 30;
