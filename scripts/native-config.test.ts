import { execSync } from 'node:child_process';
import { beforeAll, expect, test } from 'vitest';

let ios, android;
beforeAll(() => {
  const env = { ...process.env, EXPO_PUBLIC_API_URL: 'https://pora.test' };
  const output = execSync(
    'npm run --silent --workspace frontend expo -- config --type introspect --json',
    { env },
  );
  const { modResults } = JSON.parse(output)._internal;
  ios = modResults.ios;
  android = modResults.android.manifest.manifest;
});

test('iOS forbids cleartext', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
});

test('iOS asks only for calendar access', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys.sort()).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
  ]);
});

test("iOS is associated with the server's host", () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:pora.test',
  ]);
});

test('Android forbids cleartext', () => {
  expect(android.application[0].$['android:usesCleartextTraffic']).toBe('false');
});

test('Android asks only for the network, vibration, exact reminders and the calendar', () => {
  const requested = android['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  const names = requested.map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(names.sort()).toEqual([
    'INTERNET',
    'READ_CALENDAR',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});
