import { defineConfig } from 'vitest/config';

const HOST_ZONES = ['UTC', 'Europe/Warsaw', 'America/Los_Angeles'];

export default defineConfig({
  test: {
    projects: [
      ...HOST_ZONES.map((zone) => ({
        test: { name: `core (${zone})`, include: ['core/**/*.test.ts'], env: { TZ: zone } },
      })),
      {
        test: {
          name: 'server',
          include: ['{backend,dev,scripts}/**/*.test.ts'],
          testTimeout: 30_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 10_000 } },
        },
      },
    ],
    // Each server test file holds its own connection pool; PostgreSQL allows 100 by default.
    maxWorkers: 3,
  },
});
