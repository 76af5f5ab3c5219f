/** Each has a contrast of 5:1 or better under white text. */
export const MEMBER_COLORS = [
  { name: 'Red', hex: '#C2452D' },
  { name: 'Blue', hex: '#2563A8' },
  { name: 'Purple', hex: '#7A47B8' },
  { name: 'Teal', hex: '#17796B' },
  { name: 'Pink', hex: '#B02A6B' },
  { name: 'Amber', hex: '#9A5B00' },
  { name: 'Green', hex: '#4D7A1F' },
  { name: 'Slate', hex: '#4A5568' },
];

/** What a member can have in place of an initial. The shapes differ enough to tell apart when small. */
export const MEMBER_PICTURES = {
  Dinosaur: '🦖',
  Rabbit: '🐰',
  Fox: '🦊',
  Cat: '🐱',
  Dog: '🐶',
  Panda: '🐼',
  Lion: '🦁',
  Frog: '🐸',
  Unicorn: '🦄',
  Butterfly: '🦋',
  Whale: '🐳',
  Rocket: '🚀',
  Football: '⚽',
  Rainbow: '🌈',
  Sunflower: '🌻',
};

export const EVERYONE_COLOR = '#7A6A55';

/** Colours that are the same in both themes. A "fill" carries `onFill` text. */
export const FIXED_COLORS = {
  onFill: '#FFFFFF',
  accentFill: '#2E7D32',
  warningFill: '#B3261E',
  badge: '#FFD54A',
  onBadge: '#33291F',
};

export const LIGHT = {
  isDark: false,
  colors: {
    ...FIXED_COLORS,
    background: '#FAF4E8',
    card: '#FFFDF8',
    raised: '#FFFFFF',
    bar: 'rgba(255, 253, 248, 0.92)',
    sheet: 'rgba(250, 244, 232, 0.992)',
    scrim: 'rgba(51, 41, 31, 0.45)',
    line: '#EADFCB',
    dayLine: '#DCCBAB',
    hourLine: '#F0E7D5',
    track: 'rgba(190, 165, 120, 0.08)',
    outline: '#94846C',
    text: '#33291F',
    quiet: '#6E6152',
    accent: '#2B752F',
    accentSoft: '#E4F0DF',
    warning: '#B3261E',
    warningSoft: '#FBE5E0',
    today: 'rgba(234, 200, 130, 0.09)',
    now: '#E0442C',
  },
  shadow: '0px 1px 4px rgba(90, 66, 30, 0.14)',
  liftedShadow: '0px 10px 28px rgba(90, 66, 30, 0.28)',
};

export const DARK = {
  isDark: true,
  colors: {
    ...FIXED_COLORS,
    background: '#1A140F',
    card: '#261E17',
    raised: '#332920',
    bar: 'rgba(38, 30, 23, 0.92)',
    sheet: 'rgba(30, 23, 17, 0.992)',
    scrim: 'rgba(0, 0, 0, 0.6)',
    line: '#40342A',
    dayLine: '#57483A',
    hourLine: '#362B22',
    track: 'rgba(0, 0, 0, 0.14)',
    outline: '#8D7C68',
    text: '#F6ECDC',
    quiet: '#BFAF9A',
    accent: '#8FD393',
    accentSoft: '#26371F',
    warning: '#FFA89E',
    warningSoft: '#47211B',
    today: 'rgba(234, 200, 130, 0.06)',
    now: '#FF7A63',
  },
  shadow: '0px 1px 4px rgba(0, 0, 0, 0.5)',
  liftedShadow: '0px 10px 28px rgba(0, 0, 0, 0.6)',
};

export const NIGHT_COLORS = { background: '#000000', text: '#B8703A' };

export const FONTS = { regular: 'Nunito-Medium', bold: 'Nunito-Bold' };
export const TEXT_SIZES = { caption: 12, small: 14, body: 16, large: 18, title: 24, display: 64 };
export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = { small: 6, card: 12, sheet: 20, round: 999 };
export const OPACITY = { pressed: 0.6, disabled: 0.55 };

/** The least width and height of a control. */
export const TOUCH_SIZE = 44;
export const TABLET_WIDTH = 700;
export const READING_WIDTH = 640;
