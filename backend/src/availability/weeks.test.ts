import { signIn } from '@pora/dev/scenarios/users';
import { NEXT_WEEK } from '@pora/dev/stand-ins/clocks';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../test/test-server.ts';

const server = setUpTestServer();

test.each([0, 1])(
  'of ten simultaneous saves on version %d exactly one succeeds',
  async (version) => {
    const { api } = await signIn(server);
    const saveMarks = (markCount, baseVersion) =>
      api.saveWeek({
        params: { weekStart: NEXT_WEEK },
        body: { slots: 'P'.repeat(markCount).padEnd(672, 'U'), version: baseVersion },
      });
    if (version > 0) await saveMarks(0, 0);

    const results = await Promise.allSettled(
      Array.from({ length: 10 }, (_, index) => saveMarks(index + 1, version)),
    );

    const outcomes = results.map(({ reason }) => reason?.code ?? 'saved');
    expect(outcomes.sort()).toEqual(['saved', ...Array(9).fill('version_conflict')]);
  },
);
