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

/** Days of the week count from 1 for Monday. */
export const EVERY_DAY = { label: 'Every day', weekdays: [1, 2, 3, 4, 5, 6, 7] };
export const SCHOOL_DAYS = { label: 'School days', weekdays: [1, 2, 3, 4, 5] };
export const SCHOOL_NIGHTS = { label: 'School nights', weekdays: [1, 2, 3, 4, 7] };
export const WEEKEND = { label: 'Weekend', weekdays: [6, 7] };

/** Each title holds the name of its picture. */
export const STARTER_CHECKLISTS = [
  {
    name: 'School morning',
    section: 'morning',
    tasks: [
      { title: 'Get dressed' },
      { title: 'Eat breakfast' },
      { title: 'Brush teeth' },
      { title: 'Pack bag', weekdays: SCHOOL_DAYS.weekdays },
      { title: 'Shoes on', weekdays: SCHOOL_DAYS.weekdays },
    ],
  },
  {
    name: 'Slow morning',
    section: 'morning',
    tasks: [
      { title: 'Wash face' },
      { title: 'Eat breakfast' },
      { title: 'Brush teeth' },
      { title: 'Get dressed' },
      { title: 'Make the bed' },
    ],
  },
  {
    name: 'Bedtime',
    section: 'evening',
    tasks: [
      { title: 'Tidy toys' },
      { title: 'Bath time' },
      { title: 'Pyjamas on' },
      { title: 'Brush teeth' },
      { title: 'Story time' },
    ],
  },
  {
    name: 'School night',
    section: 'evening',
    tasks: [
      { title: 'Do homework', weekdays: SCHOOL_NIGHTS.weekdays },
      { title: 'Clear the table' },
      { title: 'Pack bag', weekdays: SCHOOL_NIGHTS.weekdays },
      { title: 'Shower' },
      { title: 'Screens off' },
    ],
  },
];
