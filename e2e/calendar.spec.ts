import { expect } from '@playwright/test';
import { dragFinger } from '@pora/dev/browser/touch';
import { paintWeek } from '@pora/dev/scenarios/users';
import {
  allowGoogleAccess,
  chooseSegment,
  confirmSheet,
  findTimes,
  getButton,
  getText,
} from './actions.ts';
import { test } from './fixtures.ts';

test('acceptance check 10: personal event', async ({ openApp, team: { anna } }) => {
  const page = await openApp(anna, '/calendar');
  const focusItem = page.getByRole('button', { name: 'Focus 15:00–15:45' });
  await getButton(page, 'New event').tap();
  await page.getByLabel('Title').fill('Focus');
  await page.getByLabel('Start time').fill('15:00');
  await page.getByLabel('Duration').selectOption('45 min');
  await page.getByLabel('Kind').selectOption('Time block');
  await getButton(page, 'Save').tap();

  await expect(focusItem).toBeVisible();
  await chooseSegment(page, 'Upcoming');
  await focusItem.tap();
  await getButton(page, 'Delete event').tap();
  await confirmSheet(page, 'Delete');

  await expect(getText(page, 'Nothing scheduled.')).toBeVisible();
  await chooseSegment(page, 'Day');
  await expect(getText(page, 'Nothing scheduled.')).toBeVisible();
});

test('acceptance check 11: busy external event', async ({ openApp, site, team: { anna, ben } }) => {
  const events = [
    {
      id: 'dentist',
      start: { dateTime: '2027-01-21T14:00:00+01:00' },
      end: { dateTime: '2027-01-21T15:00:00+01:00' },
    },
  ];
  site.google.state.listCalendars = () => [
    { id: 'primary', accessRole: 'owner', timeZone: 'Europe/Warsaw', events },
  ];
  for (const user of [anna, ben]) await paintWeek(user, ['Thu 13:00-16:00 P']);
  const page = await openApp(anna, '/settings');

  await allowGoogleAccess(page, 'Connect Google', anna.email);
  await expect(getButton(page, 'Disconnect')).toBeVisible();
  await getButton(page, 'Back').tap();
  await findTimes(page, 'Kickoff', 'Ben Carter');

  await expect(page.getByTestId('suggestion')).toHaveText([/13:00–14:00/, /15:00–16:00/]);
});

test('a swipe moves to the next day', async ({ openApp, team: { anna } }) => {
  const page = await openApp(anna, '/calendar');
  await getText(page, 'Nothing scheduled.').waitFor();
  await dragFinger(page, { x: 300, y: 450 }, { x: 100, y: 455 });
  await expect(getButton(page, 'Sat, 16 Jan')).toBeVisible();
});
