import { DAY_MS } from '@pora/core/time';
import { proposeMeeting, readMeeting, searchTimes } from '@pora/dev/scenarios/meetings';
import { createTeam } from '@pora/dev/scenarios/users';
import { expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../test/test-server.ts';

const server = setUpTestServer();

test('the query count of a search does not grow with the participants', async () => {
  const { anna, ben, cara } = await createTeam(server);
  await server.context.availabilityChanges.flushUsers();
  const querySpy = vi.spyOn(server.context.pool, 'query');
  await searchTimes(anna, [ben]);
  const queryCountForOne = querySpy.mock.calls.length;

  querySpy.mockClear();
  await searchTimes(anna, [ben, cara]);

  expect(queryCountForOne).toBeGreaterThan(0);
  expect(querySpy).toHaveBeenCalledTimes(queryCountForOne);
});

test('the sweep deletes old drafts and keeps proposals', async () => {
  const { anna, ben } = await createTeam(server);
  const { meeting: draft } = await searchTimes(anna, [ben]);
  const proposal = await proposeMeeting(anna, [ben]);
  server.clock.advanceBy(3 * DAY_MS);

  await server.tasks.deleteExpiredRows();

  await expect(readMeeting(anna, draft)).rejects.toMatchObject({ status: 404 });
  await expect(readMeeting(anna, proposal)).resolves.toMatchObject({ status: 'pending' });
});
