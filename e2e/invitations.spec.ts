import { expect } from '@playwright/test';
import { createAddress, createLink, createUser, listEmailsTo } from '@pora/dev/scenarios/users';
import { getButton, getText, openTab, signInByEmail } from './actions.ts';
import { test } from './fixtures.ts';

let anna;
test.beforeEach(async ({ site }) => {
  anna = await createUser(site, 'Anna Nowak');
});

test('acceptance check 4: invite link use limit', async ({ openApp, site }) => {
  const { url } = await createLink(anna, 2);
  for (const name of ['Guest One', 'Guest Two']) {
    const page = await openApp(await createUser(site, name), url);
    await getButton(page, 'Accept').tap();
    await expect(page.getByRole('application')).toBeVisible();
  }

  const thirdPage = await openApp(await createUser(site, 'Guest Three'), url);
  await expect(getText(thirdPage, 'This invite is used up')).toBeVisible();
  await expect(getText(await openApp(anna, '/contacts'), /^Guest \w+$/)).toHaveText([
    'Guest One',
    'Guest Two',
  ]);
});

test('acceptance check 5: own invite', async ({ openApp }) => {
  const page = await openApp(anna, (await createLink(anna)).url);
  await expect(getText(page, "You can't accept your own invite")).toBeVisible();
});

test('a cached invitation that has since been revoked says so', async ({ openApp, site }) => {
  const { id, url } = await createLink(anna);
  const page = await openApp(await createUser(site, 'Guest'), url);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('previewInvitation'));
  await anna.api.revokeInvitation({ params: { id } });

  await page.reload();

  await expect(getText(page, 'This invite has been revoked')).toBeVisible();
});

test('an emailed invitation that a mail scanner has loaded leads through sign-up to a contact', async ({
  openApp,
  site,
}) => {
  const email = createAddress();
  const inviterPage = await openApp(anna, '/contacts/invite');
  await inviterPage.getByLabel('Email address').fill(email);
  await getButton(inviterPage, 'Send invitation').tap();
  await expect.poll(() => listEmailsTo(site, email)).toHaveLength(1);
  const [url] = /https:\S+/.exec(listEmailsTo(site, email)[0].text);
  await (await openApp(null, url)).reload();

  const page = await openApp(null, url);
  await signInByEmail(page, site, email);
  await getButton(page, 'Accept').tap();
  await openTab(page, 'Contacts');

  await expect(getText(page, 'Anna Nowak')).toBeVisible();
});
