import { test as base, expect } from '@playwright/test';
import { createPhonePage } from '@pora/dev/browser/pages';
import { paintSlots } from '@pora/dev/browser/touch';
import { createTemporaryDatabase } from '@pora/dev/server/databases';
import { runNpmStart } from '@pora/dev/server/production';
import { createCertificate } from '@pora/dev/stand-ins/certificate';
import { findFreePort } from '@pora/dev/stand-ins/loopback';
import { startSmtpInbox } from '@pora/dev/stand-ins/smtp-inbox';
import {
  chooseSegment,
  confirmSheet,
  findTimes,
  getButton,
  getSummary,
  getText,
  openTab,
  signInByEmail,
} from './actions.ts';

const test = base.extend({
  /** The compiled server under `npm start`, with its own TLS and the system clock. */
  production: async ({}, provide) => {
    const [database, inbox, certificate, port] = await Promise.all([
      createTemporaryDatabase(),
      startSmtpInbox(),
      createCertificate(),
      findFreePort(),
    ]);
    const origin = `https://127.0.0.1:${port}`;
    const server = await runNpmStart({
      DATABASE_URL: database.url,
      PUBLIC_URL: origin,
      PORT: String(port),
      SMTP_URL: `smtp://127.0.0.1:${inbox.port}`,
      TLS_CERT_FILE: certificate.certFile,
      TLS_KEY_FILE: certificate.keyFile,
    });
    await provide({ origin, emails: inbox.emails, clock: { now: Date.now } });
    await server.stop();
    await Promise.all([database.drop(), inbox.stop(), certificate.deleteFiles()]);
  },
});

async function signUp(browser, production, email, name) {
  const page = await createPhonePage(browser, production, null);
  await page.goto('/');
  await signInByEmail(page, production, email);
  await page.getByLabel('Your name').fill(name);
  await getButton(page, 'Save').tap();
  await expect(page.getByLabel('Your name')).toBeHidden();
  return page;
}

// Next week is ahead and inside the default search range on whichever day this runs.
async function paintNextWeek(page) {
  await getButton(page, 'Today').tap();
  await getButton(page, 'Next week').tap();
  await paintSlots(page, 'Tue 10:00', 'Tue 10:45');
  await chooseSegment(page, 'Possible');
  await paintSlots(page, 'Wed 10:00', 'Wed 10:45');
  await expect(getText(page, 'Saved')).toBeVisible();
}

test('two new people sign in, connect, paint, find a time and confirm it over TLS', async ({
  browser,
  production,
}) => {
  const anna = await signUp(browser, production, 'anna@example.test', 'Anna Nowak');
  const ben = await signUp(browser, production, 'ben@example.test', 'Ben Carter');

  await openTab(anna, 'Contacts');
  await getButton(anna, 'Invite').tap();
  await chooseSegment(anna, 'Link');
  await getButton(anna, 'Create link').tap();
  await ben.goto(await anna.getByText(/\/invite\//).textContent());
  await getButton(ben, 'Accept').tap();
  await paintNextWeek(ben);

  await getButton(anna, 'Back').tap();
  await openTab(anna, 'Availability');
  await paintNextWeek(anna);

  await openTab(anna, 'Home');
  await findTimes(anna, 'Kickoff', 'Ben Carter');
  const bestSuggestion = anna.getByTestId('suggestion').first();
  await expect(bestSuggestion).toHaveText(/^Tuesday.*10:00–11:00.*16 of 16/);
  await bestSuggestion.tap();
  await confirmSheet(anna, 'Send proposal');

  await openTab(ben, 'Home');
  await ben.getByRole('button', { name: /Next up.*Kickoff/ }).tap();
  await getButton(ben, 'Confirm').tap();
  for (const page of [anna, ben]) {
    await expect(getSummary(page)).toHaveText(/^Confirmed2 of 2 confirmed/);
    await getButton(page, 'Back').tap();
    await expect(page.getByRole('button', { name: /Next up · Pora Kickoff/ })).toBeVisible();
    await page.context().close();
  }
});
