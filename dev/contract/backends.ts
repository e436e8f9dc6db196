import { createApi } from '@pora/core/api';
import { afterEach, describe } from 'vitest';
import { setUpTestServer } from '../../backend/test/test-server.ts';
import { createMemoryServer } from '../memory-api/server.ts';
import { createManualClock, TEST_START } from '../stand-ins/clocks.ts';

function setUpMemoryServer() {
  const clock = createManualClock();
  const server = createMemoryServer(clock);
  afterEach(() => clock.setTime(TEST_START));
  // The in-memory API delivers within the request, so it has no jobs to run.
  return {
    ...server,
    clock,
    publicApi: createApi(server.createTransport(null)),
    runJobs: async () => {},
  };
}

/** Defines the same tests for the real server and for the in-memory API. */
export function describeContract(defineTests) {
  describe('real server', () => defineTests(setUpTestServer()));
  describe('in-memory API', () => defineTests(setUpMemoryServer()));
}
