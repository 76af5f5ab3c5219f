export const SECTIONS = [
  { id: 'morning', label: 'Morning', icon: 'sunny' },
  { id: 'evening', label: 'Evening', icon: 'moon' },
];

/** In minutes past midnight. */
export const EVENING_STARTS = 14 * 60;

/** The pictures that a task can have, by name. A title that holds a name suggests its picture. */
export const TASK_ICONS = {
  Star: '⭐',
  Teeth: '🪥',
  Wash: '🧼',
  Bath: '🛁',
  Shower: '🚿',
  Toilet: '🚽',
  Hair: '💇',
  Medicine: '💊',
  Dressed: '👕',
  Pyjamas: '🌙',
  Socks: '🧦',
  Shoes: '👟',
  Coat: '🧥',
  Glasses: '👓',
  Breakfast: '🥣',
  Lunch: '🥪',
  Snack: '🍎',
  Drink: '🥛',
  Table: '🍽️',
  Dishes: '🧽',
  Bag: '🎒',
  Homework: '✏️',
  Story: '📖',
  Read: '📚',
  Piano: '🎹',
  Music: '🎵',
  Sport: '⚽',
  Bike: '🚲',
  Bus: '🚌',
  Toys: '🧸',
  Bed: '🛏️',
  Laundry: '🧺',
  Sweep: '🧹',
  Bins: '🗑️',
  Plants: '🪴',
  Cat: '🐱',
  Dog: '🐶',
  Pet: '🐾',
  Screens: '📱',
  Lights: '💡',
  Hug: '🤗',
  Sleep: '😴',
};

/** Each title holds the name of its picture. */
export const STARTER_CHECKLISTS = [
  {
    name: 'School morning',
    section: 'morning',
    titles: ['Get dressed', 'Eat breakfast', 'Brush teeth', 'Pack bag', 'Shoes on'],
  },
  {
    name: 'Slow morning',
    section: 'morning',
    titles: ['Wash face', 'Eat breakfast', 'Brush teeth', 'Get dressed', 'Make the bed'],
  },
  {
    name: 'Bedtime',
    section: 'evening',
    titles: ['Tidy toys', 'Bath time', 'Pyjamas on', 'Brush teeth', 'Story time'],
  },
  {
    name: 'School night',
    section: 'evening',
    titles: ['Do homework', 'Clear the table', 'Pack bag', 'Shower', 'Screens off'],
  },
];
