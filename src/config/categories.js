/** Shopping categories, in the order in which a list shows them. */
export const CATEGORIES = [
  'produce',
  'dairy',
  'bakery',
  'meat',
  'pantry',
  'frozen',
  'drinks',
  'household',
  'other',
];
