import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { listScreens } from '@pora/dev/browser/screens';
import { declineMeeting, proposeMeeting, searchTimes } from '@pora/dev/scenarios/meetings';
import { createLink, signIn } from '@pora/dev/scenarios/users';
import { getButton } from './actions.ts';
import { test } from './fixtures.ts';

async function listSeriousFaults(page) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function createScreenData(site, { anna, ben, cara }) {
  await anna.api.createEvent({
    body: { title: 'Focus', kind: 'block', startAt: '2027-01-15T14:00:00Z', durationMin: 60 },
  });
  await declineMeeting(cara, await proposeMeeting(anna, [cara]));
  await createLink(anna);
  return {
    contactId: ben.id,
    meetingId: (await proposeMeeting(ben, [anna])).id,
    draftId: (await searchTimes(anna, [ben])).meeting.id,
    invitationToken: (await createLink(await signIn(site))).token,
  };
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in the ${colorScheme} theme axe finds no serious fault`, () => {
    test('on any signed-in screen', async ({ openApp, site, team }) => {
      test.slow();
      const screens = listScreens(await createScreenData(site, team));
      const page = await openApp(team.anna, '/', { colorScheme });
      for (const { name, path, isSecondSegment } of screens) {
        await page.goto(path);
        if (isSecondSegment) await page.getByRole('radio').nth(1).click();
        expect.soft(await listSeriousFaults(page), name).toEqual([]);
      }
    });

    test('on Sign In', async ({ openApp }) => {
      expect(await listSeriousFaults(await openApp(null, '/', { colorScheme }))).toEqual([]);
    });

    test('in a sheet', async ({ openApp, team }) => {
      const page = await openApp(team.anna, '/availability', { colorScheme });
      await getButton(page, 'Mark a time range').click();
      await page.getByRole('dialog').waitFor();
      expect(await listSeriousFaults(page)).toEqual([]);
    });
  });
}
