import { execFileSync } from 'node:child_process';
import { OFFLINE } from '../scripts/expo';

/** What Expo would write into the native projects, with every library's plugin applied. */
const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, ...OFFLINE },
    },
  ),
)._internal.modResults;

const { manifest } = android.manifest;

test('Android asks only for the calendar, and the network that a development build loads from', () => {
  const granted = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(granted.map(({ $ }) => $['android:name']).sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.READ_CALENDAR',
    'android.permission.WRITE_CALENDAR',
  ]);
});

test('iOS asks only for calendars and reminders, in the app’s own words', () => {
  const calendars = expect.stringMatching(/^Shows the calendars that you choose/);
  const reminders = expect.stringMatching(/^Shows the Reminders lists that you choose/);
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(reasons)).toEqual({
    NSCalendarsUsageDescription: calendars,
    NSCalendarsFullAccessUsageDescription: calendars,
    NSRemindersUsageDescription: reminders,
    NSRemindersFullAccessUsageDescription: reminders,
  });
  expect(ios.entitlements).toEqual({});
});

test('the family’s data is included in device backups', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(manifest.application[0].$['android:allowBackup']).toBe('true');
});

test('Android’s storage has room for a large family and its snapshot', () => {
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '64' }),
  );
});

test('iOS has a scene manifest, without which a build with Xcode 27 crashes at launch', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
});

test('Android does not mirror the app in a right-to-left locale', () => {
  expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
});
