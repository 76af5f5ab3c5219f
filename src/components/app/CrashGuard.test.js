import { screen } from '@testing-library/react-native';
import { openApp, pass, press } from '../../../test/app';
import { MINUTE } from '../../utils/days';
import * as dayPlan from '../today/DayPlan';
import * as memberList from '../family/MemberList';

/** Makes a component throw until the returned function is called. */
function breakComponent(module) {
  const spy = jest.spyOn(module, 'default').mockImplementation(() => {
    throw new Error('Broken on purpose');
  });
  return () => {
    spy.mockRestore();
    console.error.mockClear();
  };
}

test('a screen that throws shows a message, leaves the other tabs working, and recovers by itself', async () => {
  const repair = breakComponent(dayPlan);
  await openApp();
  expect(screen.getByText(/Broken on purpose/)).toBeOnTheScreen();
  await press('Settings', 'tab');
  expect(screen.getByRole('heading', { name: 'Display' })).toBeOnTheScreen();
  await press('Today', 'tab');
  await pass(MINUTE);
  expect(screen.getByText(/Broken on purpose/)).toBeOnTheScreen();

  repair();
  await pass(MINUTE);
  expect(screen.getByText('Nothing planned today')).toBeOnTheScreen();
});

test('a sheet that throws can be closed', async () => {
  const repair = breakComponent(memberList);
  await openApp();
  await press('Settings', 'tab');
  await press(/^Family/);
  await press('Close');
  await pass(1000);
  repair();
  expect(screen.getByRole('heading', { name: 'Display' })).toBeOnTheScreen();
});
