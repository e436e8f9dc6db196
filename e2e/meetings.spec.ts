import { expect } from '@playwright/test';
import { proposeMeeting } from '@pora/dev/scenarios/meetings';
import { listEmailsTo, paintWeek } from '@pora/dev/scenarios/users';
import {
  confirmSheet,
  findTimes,
  getButton,
  getSummary,
  getText,
  signInByEmail,
} from './actions.ts';
import { test } from './fixtures.ts';

async function openTuesday(page) {
  await page.goto('/calendar');
  await getButton(page, 'Fri, 15 Jan').tap();
  await page.getByLabel('Date', { exact: true }).fill('2027-01-19');
  await confirmSheet(page, 'Show day');
}

/** Opens the app and waits until its socket is authenticated, so that no notice can be missed. */
async function openLiveApp(openApp, user, path) {
  const page = await openApp(user, 'about:blank');
  const isReady = new Promise((resolve) =>
    page.on('websocket', (socket) => socket.on('framereceived', resolve)),
  );
  await page.goto(path);
  await isReady;
  return page;
}

test('acceptance check 6: scheduling ranks preferred slots', async ({
  openApp,
  team: { anna, ben },
}) => {
  for (const user of [anna, ben]) await paintWeek(user, ['Tue 10:00-11:00 P', 'Wed 10:00-11:00 O']);
  const page = await openApp(anna);
  await findTimes(page, 'Kickoff', 'Ben Carter');
  await expect(page.getByTestId('suggestion')).toHaveText([
    /^Tuesday, 19 January10:00–11:00.*16 of 16/,
    /^Wednesday, 20 January10:00–11:00.*8 of 16/,
  ]);
});

test('acceptance check 7: no common time', async ({ openApp, team: { anna, ben } }) => {
  await paintWeek(ben, []);
  const page = await openApp(anna);
  await findTimes(page, 'Kickoff', 'Ben Carter');
  await expect(
    getText(page, 'No common time. Widen the range or ask contacts to update availability.'),
  ).toBeVisible();
  await expect(getText(page, 'No available time in this range: Ben Carter.')).toBeVisible();
});

test('acceptance check 8: confirmation flow', async ({ openApp, team: { anna, ben, cara } }) => {
  const path = `/meetings/${(await proposeMeeting(anna, [ben, cara])).id}`;
  const organizerPage = await openLiveApp(openApp, anna, path);
  const participantPages = [await openApp(ben, path), await openApp(cara, path)];

  for (const page of participantPages) await getButton(page, 'Confirm').tap();

  await expect(organizerPage.getByRole('alert')).toContainText('Meeting confirmed');
  await expect(getSummary(organizerPage)).toHaveText(/^Confirmed3 of 3 confirmed/);
  for (const page of [organizerPage, ...participantPages]) {
    await openTuesday(page);
    await expect(getButton(page, 'Planning 10:00–11:00 · Pora')).toBeInViewport();
  }
});

test('acceptance check 9: decline', async ({ openApp, team: { anna, ben, cara } }) => {
  const path = `/meetings/${(await proposeMeeting(anna, [ben, cara])).id}`;
  const organizerPage = await openLiveApp(openApp, anna, path);
  const page = await openApp(ben, path);

  await getButton(page, 'Decline').tap();
  await confirmSheet(page, 'Decline');

  await expect(organizerPage.getByRole('alert')).toContainText('Ben Carter declined');
  await expect(getSummary(organizerPage)).toHaveText(/^Declined/);
});

test('the toast and badges appear while the push gateway is failing', async ({
  openApp,
  site,
  team: { anna, ben },
}) => {
  await ben.api.registerDevice({ body: { token: 'unreachable', platform: 'ios' } });
  const stopFailing = site.pushSender.subscribe(() => {
    throw new Error('Gateway down');
  });
  const page = await openLiveApp(openApp, ben, '/');

  await proposeMeeting(anna, [ben]);

  await expect(page.getByRole('alert')).toContainText('New meeting proposal');
  await expect(page.getByRole('tab', { name: 'Meetings, 1 new' })).toBeVisible();
  await expect(getButton(page, 'Notifications, 1 new')).toBeVisible();
  stopFailing();
});

test('an app that was offline catches up when it reconnects', async ({
  openApp,
  team: { anna, ben },
}) => {
  const page = await openLiveApp(openApp, ben, '/');
  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await proposeMeeting(anna, [ben]);
  await page.context().setOffline(false);
  await expect(getText(page, 'Awaiting your response')).toBeVisible();
});

test('a browser-only client reaches a proposal from its email', async ({
  openApp,
  site,
  team: { anna, ben },
}) => {
  await proposeMeeting(anna, [ben], { title: '<img src=x onerror=alert(1)>' });
  const findLink = () => /https:\S+/.exec(listEmailsTo(site, ben.email).at(-1).text)?.[0];
  await expect.poll(findLink).toBeDefined();
  const page = await openApp(null, findLink());
  await signInByEmail(page, site, ben.email);
  await expect(getSummary(page)).toContainText('<img src=x onerror=alert(1)>');
});
