import { expect } from '@playwright/test';
import { createAddress } from '@pora/dev/scenarios/users';
import { allowGoogleAccess, chooseSegment, getButton, getText, signInByEmail } from './actions.ts';
import { test } from './fixtures.ts';

test('acceptance check 12: language and theme', async ({ openApp, team: { anna } }) => {
  const page = await openApp(anna, '/settings', { colorScheme: 'light' });
  async function expectPolishAndDark() {
    await expect(getText(page, 'Ustawienia')).toBeVisible();
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(14, 26, 30)');
  }

  await chooseSegment(page, 'Polski');
  await chooseSegment(page, 'Ciemny');
  await expectPolishAndDark();
  await page.reload();
  await expectPolishAndDark();
});

test('"Continue with Google" signs in through the popup', async ({ openApp }) => {
  const page = await openApp(null);
  await allowGoogleAccess(page, 'Continue with Google', createAddress());
  await expect(getButton(page, 'New meeting')).toBeVisible();
});

test('offline, Sign In says that it needs internet', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByLabel('Email').waitFor();
  await page.context().setOffline(true);
  await expect(getText(page, 'No connection. Sign-in needs internet.')).toBeVisible();
});

test('after a sign-out the next person starts on the Dashboard', async ({
  openApp,
  site,
  team: { anna, ben },
}) => {
  const page = await openApp(anna, '/settings');
  await getButton(page, 'Sign out').tap();
  await signInByEmail(page, site, ben.email);
  await expect(getButton(page, 'New meeting')).toBeVisible();
});
