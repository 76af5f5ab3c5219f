import { rendersDuring } from '../../test/renders';
import { screen } from '@testing-library/react-native';
import { openApp, openWeek, pass, pick, press } from '../../test/app';
import { device } from '../../test/device';
import { openEditor, openEvent } from '../../test/editor';
import { storedEvent } from '../../test/household';

const events = [storedEvent('Dentist', '2027-06-15T10:00', '2027-06-15T11:00')];

test('the title and the times are drawn before the other fields', async () => {
  await openApp({ events });
  await openWeek();
  const fields = ['Title', 'Start time', 'End time', 'Notes'];
  const stages = new Set();
  const noteStage = () => stages.add(fields.filter((name) => screen.queryByLabelText(name)).join());
  await rendersDuring(() => openEvent(/^Dentist/), noteStage);
  expect([...stages].filter(Boolean)).toEqual([fields.slice(0, 3).join(), fields.join()]);
});

// Drawing the fields again would add about 150 components.
test.each([
  ['quick', 0, 190],
  ['slow', 150, 330],
])('a %s save draws no field again, and lists only its own event', async (name, delay, most) => {
  await openEditor(/^Dentist/, { events });
  await pick('Start time', '2027-06-15T14:00');
  await pass(1000);
  device.delay = (call) => (call === 'event.update' ? delay : 0);
  device.calls = [];
  const { components } = await rendersDuring(async () => {
    await press('Save');
    await pass(delay);
    await pass();
  });
  expect(screen.queryAllByLabelText('Title', { includeHiddenElements: true })).toHaveLength(0);
  expect(device.calls.filter(([call]) => call === 'listEvents')).toHaveLength(1);
  expect(components).toBeLessThan(most);
});

test('a save’s message is drawn after the editor has left', async () => {
  await openEditor(/^Dentist/, { events });
  await pick('Start time', '2027-06-15T14:00');
  const stages = new Set();
  const noteStage = () =>
    stages.add(['Save', 'Undo'].filter((name) => screen.queryByRole('button', { name })).join());
  await rendersDuring(() => press('Save'), noteStage);
  expect([...stages]).toEqual(['', 'Undo']);
});
