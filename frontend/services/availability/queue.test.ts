import { ApiError } from '@pora/core/api';
import { createMemoryServer } from '@pora/dev/memory-api/server';
import { createSlots, parsePatch } from '@pora/dev/scenarios/marks';
import { paintWeek, signIn } from '@pora/dev/scenarios/users';
import { createManualClock, NEXT_WEEK } from '@pora/dev/stand-ins/clocks';
import { createMemoryStorage } from '@/test/memory-storage';
import { ConnectionError } from '../api/connection-error';
import { AvailabilityQueue } from './queue';
import { getSaveStatus } from './save-status';

let user, storage, saveWeek;
beforeEach(async () => {
  user = await signIn(createMemoryServer(createManualClock()));
  storage = createMemoryStorage();
  saveWeek = jest.fn(user.api.saveWeek);
});

async function startQueue() {
  const queue = new AvailabilityQueue({
    userId: user.id,
    api: { ...user.api, saveWeek },
    storage,
    clock: createManualClock(),
  });
  const remoteUpdates = [];
  queue.remoteUpdates.subscribe((update) => remoteUpdates.push(update));
  await queue.start();
  await jest.advanceTimersByTimeAsync(0);
  return {
    queue,
    remoteUpdates,
    paintRange: (range, weekStart = NEXT_WEEK) =>
      queue.addEdit({
        weekStart,
        timeZone: 'Europe/Warsaw',
        patch: parsePatch(range),
        isZoneChange: false,
      }),
    getStatus: () => getSaveStatus(queue.log.edits.getValue(), queue.failures.getValue(), true),
  };
}

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const readSlots = async (weekStart = NEXT_WEEK) =>
  (await user.api.getWeek({ params: { weekStart } })).slots;

test('strokes within 800 ms of each other are sent as one request', async () => {
  const { paintRange } = await startQueue();
  paintRange('Mon 09:00-10:00 P');
  await advanceTime(799);
  paintRange('Tue 09:00-10:00 O');
  await advanceTime(800);
  expect(saveWeek.mock.calls).toMatchObject([
    [{ body: { slots: createSlots('Mon 09:00-10:00 P', 'Tue 09:00-10:00 O') } }],
  ]);
});

test('a week has one request in flight at a time', async () => {
  saveWeek.mockReturnValue(new Promise(() => {}));
  const { paintRange } = await startQueue();
  paintRange('Mon 09:00-10:00 P');
  await advanceTime(800);
  paintRange('Tue 09:00-10:00 P');
  await advanceTime(5000);
  expect(saveWeek).toHaveBeenCalledTimes(1);
});

test('an edit survives a kill before its save is answered', async () => {
  saveWeek.mockReturnValueOnce(new Promise(() => {}));
  const firstRun = await startQueue();
  firstRun.paintRange('Mon 09:00-10:00 P');
  await advanceTime(800);
  firstRun.queue.stop();

  const secondRun = await startQueue();

  expect([await readSlots(), secondRun.getStatus()]).toEqual([
    createSlots('Mon 09:00-10:00 P'),
    'saved',
  ]);
});

test('an edit in storage format v1 is sent', async () => {
  const edit = `{"sequence":1,"weekStart":"2027-01-18","timeZone":"UTC","patch":"${'PP'.padEnd(672, '.')}","isZoneChange":false}`;
  storage.items.set(`pora.v1.account.${user.id}.edit.2027-01-18.1.nonce`, edit);
  await startQueue();
  expect(await readSlots()).toBe(createSlots('Mon 00:00-00:30 P'));
});

test.each([
  ['a timeout or a captive portal', new ConnectionError('No response'), 'offline'],
  ['a 429', new ApiError('rate_limited', ''), 'retrying'],
  ['a 5xx', new ApiError('internal_error', ''), 'retrying'],
])('%s is shown and then retried', async (_name, error, expectedStatus) => {
  saveWeek.mockRejectedValueOnce(error);
  const { paintRange, getStatus } = await startQueue();
  paintRange('Mon 09:00-10:00 P');
  await advanceTime(800);
  expect(getStatus()).toBe(expectedStatus);
  await advanceTime(1000);
  expect(getStatus()).toBe('saved');
});

test('a flush resolves only after a conflict has been replayed and saved', async () => {
  await paintWeek(user, ['Fri 09:00-10:00 O']);
  const { queue, paintRange, getStatus } = await startQueue();
  paintRange('Mon 09:00-10:00 P');
  await queue.flushEdits();
  expect(getStatus()).toBe('saved');
});

test('a retry waits for Retry-After', async () => {
  saveWeek.mockRejectedValueOnce(new ApiError('rate_limited', '', { retryAfterSeconds: 30 }));
  (await startQueue()).paintRange('Mon 09:00-10:00 P');
  await advanceTime(30_000);
  expect(saveWeek).toHaveBeenCalledTimes(1);
});

test('a failed device write is shown until the server has the edit', async () => {
  storage.setItem = () => Promise.reject(new Error('Quota exceeded'));
  const { paintRange, getStatus } = await startQueue();
  paintRange('Mon 09:00-10:00 P');
  await advanceTime(0);
  expect(getStatus()).toBe('notStored');
  await advanceTime(800);
  expect([await readSlots(), getStatus()]).toEqual([createSlots('Mon 09:00-10:00 P'), 'saved']);
});

test('a refused week is reported and holds up no other', async () => {
  saveWeek.mockRejectedValueOnce(new ApiError('invalid_input', ''));
  const { paintRange, getStatus } = await startQueue();
  paintRange('Mon 09:00-10:00 P', '2027-01-25');
  paintRange('Mon 09:00-10:00 P');
  await advanceTime(60_000);
  expect([await readSlots(), getStatus()]).toEqual([createSlots('Mon 09:00-10:00 P'), 'refused']);
});

test("painting a week that was never loaded keeps the server's other marks", async () => {
  await paintWeek(user, ['Fri 09:00-10:00 O']);
  (await startQueue()).paintRange('Mon 09:00-10:00 P');
  await advanceTime(1000);
  expect(await readSlots()).toBe(createSlots('Mon 09:00-10:00 P', 'Fri 09:00-10:00 O'));
});

test('a week that turns out to be in another zone is reported with that zone', async () => {
  await user.api.updateProfile({ body: { timeZone: 'Asia/Tokyo' } });
  await paintWeek(user, []);
  const { paintRange, remoteUpdates } = await startQueue();
  paintRange('Mon 09:00-10:00 P');
  await advanceTime(1000);
  expect(remoteUpdates).toEqual([{ newTimeZone: 'Asia/Tokyo' }]);
});

test('finding its own write after a lost response reports no remote update', async () => {
  saveWeek.mockImplementationOnce((request) =>
    user.api.saveWeek(request).then(() => Promise.reject(new ConnectionError('Response lost'))),
  );
  const { paintRange, remoteUpdates, getStatus } = await startQueue();
  paintRange('Mon 09:00-10:00 P');
  await advanceTime(800);
  paintRange('Tue 09:00-10:00 P');
  await advanceTime(5000);
  expect([remoteUpdates, getStatus()]).toEqual([[], 'saved']);
});

describe('two tabs on one storage', () => {
  test("do not overwrite each other's unsent edits", async () => {
    const tabs = [await startQueue(), await startQueue()];
    tabs[0].paintRange('Mon 09:00-10:00 P');
    tabs[1].paintRange('Tue 09:00-10:00 O');
    tabs.forEach(({ queue }) => queue.stop());
    await startQueue();
    expect(await readSlots()).toBe(createSlots('Mon 09:00-10:00 P', 'Tue 09:00-10:00 O'));
  });

  test('do not replay an edit that the other tab has sent and since painted over', async () => {
    const firstTab = await startQueue();
    firstTab.paintRange('Mon 09:00-10:00 P');
    saveWeek.mockRejectedValueOnce(new ApiError('rate_limited', '', { retryAfterSeconds: 30 }));
    await startQueue();
    await advanceTime(800);
    firstTab.paintRange('Mon 09:00-10:00 O');
    await advanceTime(60_000);
    expect(await readSlots()).toBe(createSlots('Mon 09:00-10:00 O'));
  });
});
