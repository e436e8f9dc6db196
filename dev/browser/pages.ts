import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { Credentials } from '@pora/core/api';
import type { Clock } from '@pora/core/time';
import { getAccountKeys, STORAGE_KEYS } from '@pora/frontend/services/storage/keys';

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Warsaw',
  ignoreHTTPSErrors: true,
};

interface Site {
  origin: string;
  clock: Clock;
}

function createStorageState(origin: string, { token, profile }: Credentials) {
  const localStorage = [
    { name: STORAGE_KEYS.session, value: JSON.stringify({ token, userId: profile.id }) },
    { name: getAccountKeys(profile.id).profile, value: JSON.stringify(profile) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** Opens a phone-sized page on the site's clock, signed in if `credentials` is given. */
export async function createPhonePage(
  browser: Browser,
  { origin, clock }: Site,
  credentials: Credentials | null,
  options?: BrowserContextOptions,
): Promise<Page> {
  const storageState = credentials ? createStorageState(origin, credentials) : undefined;
  const context = await browser.newContext({ ...PHONE, baseURL: origin, storageState, ...options });
  // Playwright's clock would also replace requestAnimationFrame and distort frame timing.
  await context.addInitScript(
    `{ const getSystemTime = Date.now; Date.now = () => getSystemTime() + ${clock.now() - Date.now()}; }`,
  );
  return context.newPage();
}
