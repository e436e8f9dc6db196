import {
  createEmptyWeek,
  createRectangle,
  createRectanglePatch,
  EMPTY_SLOTS,
  invertPatch,
  replayEdits,
} from '@pora/core/availability';
import { createMemoryServer } from '@pora/dev/memory-api/server';
import { signIn } from '@pora/dev/scenarios/users';
import { createManualClock } from '@pora/dev/stand-ins/clocks';
import * as fc from 'fast-check';
import { createMemoryStorage } from '@/test/memory-storage';
import { ConnectionError } from '../api/connection-error';
import { AvailabilityQueue } from './queue';

const WEEKS = ['2027-01-18', '2027-01-25'];
const TIME_ZONE = 'Europe/Warsaw';

// Runs every pending promise callback; storage and the API have no real I/O to wait for.
const { setImmediate: setRealImmediate } = jest.requireActual('node:timers');
const flushPromises = () => new Promise(setRealImmediate);

/** A real queue whose requests wait until the model delivers, drops or answers them. */
class Device {
  storage = createMemoryStorage();
  isOnline = true;
  requests = [];
  undoStack = [];

  constructor(model) {
    this.model = model;
  }

  async restart() {
    this.queue?.stop();
    this.undoStack = [];
    const enqueueRequest = (name) => (request) =>
      new Promise((resolve, reject) => {
        if (this.isOnline) this.requests.push({ name, request, resolve, reject });
        else reject(new ConnectionError('Offline'));
      });
    const api = { getWeek: enqueueRequest('getWeek'), saveWeek: enqueueRequest('saveWeek') };
    this.queue = new AvailabilityQueue({
      userId: 'user',
      api,
      storage: this.storage,
      clock: this.model.clock,
    });
    await this.queue.start();
  }

  getShownSlots(weekStart) {
    const base =
      this.queue.cache.getWeek(weekStart) ?? createEmptyWeek({ weekStart, timeZone: TIME_ZONE });
    return replayEdits(base, this.queue.log.listEdits(weekStart)).slots;
  }

  applyEdit(weekStart, patch) {
    this.undoStack.push([weekStart, invertPatch(this.getShownSlots(weekStart), patch)]);
    this.model.edits.push({ device: this, weekStart, patch, step: this.model.step });
    this.queue.addEdit({ weekStart, patch, timeZone: TIME_ZONE, isZoneChange: false });
  }

  /** The server handles a request at most once; its response may come much later, or never. */
  deliverRequest(entry) {
    entry.response ??= this.model.api[entry.name](entry.request);
    return Promise.allSettled([entry.response]);
  }

  async answerRequest(index) {
    const [entry] = this.requests.splice(index % this.requests.length, 1);
    if (!entry) return;
    await this.deliverRequest(entry);
    entry.resolve(entry.response);
  }
}

const OPERATIONS = {
  paint: (device, { weekStart, anchor, corner, mark }) =>
    device.applyEdit(weekStart, createRectanglePatch(createRectangle(anchor, corner), mark)),
  copy: (device) => device.applyEdit(WEEKS[1], device.getShownSlots(WEEKS[0])),
  clear: (device, { weekStart }) => device.applyEdit(weekStart, EMPTY_SLOTS),
  undo: (device) => device.undoStack.length > 0 && device.applyEdit(...device.undoStack.pop()),
  refresh: (device, { weekStart }) =>
    void Promise.allSettled([device.queue.refreshWeek(weekStart)]),
  kill: (device) => device.restart(),
  toggleOffline: (device) => (device.isOnline = !device.isOnline),
  runTimers: () => jest.advanceTimersByTime(60_000),
  deliver: (device, { index }) =>
    device.requests.length > 0 &&
    device.deliverRequest(device.requests[index % device.requests.length]),
  answer: (device, { index }) => device.answerRequest(index),
  // The request stays listed, so it can still reach the server after the device has given up on it.
  timeOut: (device) => device.requests.at(-1)?.reject(new ConnectionError('Timeout')),
};

const cellArbitrary = fc.record({ dayIndex: fc.nat(2), rowIndex: fc.nat(5) });
const stepArbitrary = fc.record({
  operation: fc.constantFrom(
    ...Object.keys(OPERATIONS),
    'paint',
    'paint',
    'runTimers',
    'runTimers',
    'answer',
    'answer',
  ),
  deviceIndex: fc.nat(1),
  weekStart: fc.constantFrom(...WEEKS),
  anchor: cellArbitrary,
  corner: cellArbitrary,
  mark: fc.constantFrom('P', 'O', 'U'),
  index: fc.nat(3),
});

/** An edit counts as acknowledged at the first step after which its device has none left for that week. */
function recordAcknowledgements({ edits, step }) {
  for (const edit of edits) {
    if (edit.device.queue.log.listEdits(edit.weekStart).length === 0)
      edit.acknowledgedStep ??= step;
  }
}

/** A slot must hold the mark of an edit that no other one is known to have come after. */
function listLostSlots(edits, serverSlots) {
  const isSupersededBy = (edit, other) =>
    other.step > (other.device === edit.device ? edit.step : (edit.acknowledgedStep ?? Infinity));
  return [...serverSlots].flatMap((serverMark, slotIndex) => {
    const covering = edits.filter(({ patch }) => patch[slotIndex] !== '.');
    const validMarks = covering
      .filter((edit) => !covering.some((other) => isSupersededBy(edit, other)))
      .map(({ patch }) => patch[slotIndex]);
    return (covering.length === 0 ? serverMark === 'U' : validMarks.includes(serverMark))
      ? []
      : slotIndex;
  });
}

async function drainQueues(devices) {
  const isBusy = ({ requests, queue }) =>
    requests.length > 0 || queue.log.edits.getValue().length > 0;
  for (let round = 0; round < 100 && devices.some(isBusy); round++) {
    OPERATIONS.runTimers();
    for (const device of devices) await device.answerRequest(0);
    await flushPromises();
  }
  expect(devices.some(isBusy)).toBe(false);
}

async function checkInterleaving(steps) {
  const clock = createManualClock();
  const { api } = await signIn(createMemoryServer(clock));
  const model = { api, clock, edits: [], step: 0 };
  const devices = [new Device(model), new Device(model)];
  for (const device of devices) await device.restart();

  for (const step of steps) {
    model.step++;
    await OPERATIONS[step.operation](devices[step.deviceIndex], step);
    await flushPromises();
    recordAcknowledgements(model);
  }
  for (const device of devices) device.isOnline = true;
  await drainQueues(devices);
  for (const device of devices)
    WEEKS.forEach((weekStart) => OPERATIONS.refresh(device, { weekStart }));
  await drainQueues(devices);
  for (const device of devices) device.queue.stop();

  for (const weekStart of WEEKS) {
    const { slots } = await api.getWeek({ params: { weekStart } });
    expect(
      listLostSlots(
        model.edits.filter((edit) => edit.weekStart === weekStart),
        slots,
      ),
    ).toEqual([]);
    expect(devices.map((device) => device.getShownSlots(weekStart))).toEqual([slots, slots]);
  }
}

test('1,000 interleavings of two devices lose no edit and end in agreement', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 50 }),
    checkInterleaving,
  );
  await fc.assert(property, { seed: 672, numRuns: 1000 });
});
