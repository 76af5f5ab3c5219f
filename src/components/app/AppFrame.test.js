import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet, TextInput } from 'react-native';
import { openApp, openKitchen, PHONE, press } from '../../../test/app';
import { isIos } from '../../../test/device';
import { reminder } from '../../../test/kitchen';

const KEYBOARD_HEIGHT = 336;

/** Buttons to press in turn, from each tab. */
const WAYS_TO_FIELDS = {
  Week: ['Add event'],
  Shopping: ['Paste note', 'Close', 'Lists', 'Close', 'Edit Milk'],
  Meals: [/^Dinner, Monday/, 'Close', 'Recipes', 'New recipe'],
  Routines: ['Add task for Shared'],
  Settings: [/^Calendars/, 'Close', /^Family/, /^Cleo/],
};

function isKeptClear(field) {
  let view = field;
  while (view && !view.props.automaticallyAdjustKeyboardInsets) view = view.parent;
  return view !== null;
}

test.each(Object.entries(WAYS_TO_FIELDS))(
  'each field of %s lies in a view that scrolls it clear of the keyboard',
  async (tab, buttons) => {
    const fields = new Map();
    function noteFields() {
      for (const field of screen.UNSAFE_queryAllByType(TextInput)) {
        fields.set(field.props['aria-label'], isKeptClear(field));
      }
    }

    await openKitchen(tab, { reminders: [reminder('Milk')] });
    noteFields();
    for (const name of buttons) {
      await press(name);
      noteFields();
    }
    expect(fields.size).toBeGreaterThan(0);
    expect([...fields].filter(([, isClear]) => !isClear)).toEqual([]);
  },
);

test('on Android the whole app ends above the keyboard, while iOS leaves that to the scrolling', async () => {
  await openApp({ size: PHONE });
  const frame = () =>
    screen.root.find(({ type, props }) => type === 'View' && props.role === 'main');
  const endCoordinates = { screenY: PHONE.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  await act(async () => {
    fireEvent(frame(), 'layout', {
      persist() {},
      nativeEvent: { layout: { x: 0, y: 0, ...PHONE } },
    });
    DeviceEventEmitter.emit(isIos ? 'keyboardWillShow' : 'keyboardDidShow', { endCoordinates });
  });
  expect(StyleSheet.flatten(frame().props.style).paddingBottom).toBe(isIos ? 0 : KEYBOARD_HEIGHT);
});
