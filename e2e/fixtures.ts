import { test as base, expect } from '@playwright/test';
import { createPhonePage } from '@pora/dev/browser/pages';
import { startSite } from '@pora/dev/browser/site';
import { createTeam } from '@pora/dev/scenarios/users';
import { createTemporaryDatabase } from '@pora/dev/server/databases';

// Chromium itself logs every refused request and dropped socket, which tests cause on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend({
  site: [
    async ({}, provide) => {
      const database = await createTemporaryDatabase();
      const site = await startSite(database.url);
      await provide(site);
      await site.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],

  team: async ({ site }, provide) => provide(await createTeam(site)),

  /** Opens `path` on a new device. The test fails if the app logs an error or a warning. */
  openApp: async ({ browser, site }, provide) => {
    const contexts = [];
    const consoleProblems = [];
    await provide(async (user, path = '/', options) => {
      const page = await createPhonePage(browser, site, user, options);
      contexts.push(page.context());
      page.on('pageerror', (error) => consoleProblems.push(error.message));
      page.on(
        'console',
        (message) =>
          ['error', 'warning'].includes(message.type()) && consoleProblems.push(message.text()),
      );
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems.filter((text) => !NETWORK_LOG_PATTERN.test(text))).toEqual([]);
  },
});
