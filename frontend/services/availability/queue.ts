import { ApiError, type Api } from '@pora/core/api';
import {
  createEmptyWeek,
  isOwnWrite,
  replayEdits,
  type VersionedWeek,
  type WeekEdit,
} from '@pora/core/availability';
import { SECOND_MS, type Clock, type IsoDate } from '@pora/core/time';
import { getRetryDelayMs } from '../backoff';
import { getAccountKeys } from '../storage/keys';
import type { DeviceStorage } from '../storage/storage';
import { createEmitter, createStore } from '../store';
import { EditLog } from './edit-log';
import { classifyFailure, type SaveFailure } from './save-status';
import { WeekCache } from './week-cache';

const DEBOUNCE_MS = 800;

interface QueueOptions {
  userId: string;
  api: Pick<Api, 'getWeek' | 'saveWeek'>;
  storage: DeviceStorage;
  clock: Clock;
}

interface RemoteUpdate {
  /** Set if the week is in another zone than the one in which it was painted. */
  newTimeZone: string | null;
}

/** Autosaves one account's edits. An edit leaves the log only when the server acknowledges it. */
export class AvailabilityQueue {
  readonly cache: WeekCache;
  readonly log: EditLog;
  readonly failures = createStore<Readonly<Record<IsoDate, SaveFailure | undefined>>>({});
  readonly remoteUpdates = createEmitter<RemoteUpdate>();
  private readonly timers = new Map<IsoDate, ReturnType<typeof setTimeout>>();
  private readonly savesInFlight = new Map<IsoDate, Promise<void>>();
  private isStopped = false;

  constructor(private readonly options: QueueOptions) {
    const keys = getAccountKeys(options.userId);
    this.cache = new WeekCache(options.storage, keys.weekPrefix);
    this.log = new EditLog(options.storage, keys.editPrefix, options.clock);
  }

  async start(): Promise<void> {
    await this.cache.restoreWeeks(this.options.clock.now());
    await this.log.reloadEdits();
    void this.flushEdits();
  }

  stop(): void {
    this.isStopped = true;
    this.timers.forEach((timer) => clearTimeout(timer));
  }

  addEdit(edit: WeekEdit): void {
    void this.log.appendEdit(edit);
    this.scheduleSave(edit.weekStart, DEBOUNCE_MS);
  }

  /** Sends every week now, and resolves once each is acknowledged or has failed. */
  async flushEdits(): Promise<void> {
    await this.log.reloadEdits();
    const weekStarts = new Set(this.log.edits.getValue().map(({ weekStart }) => weekStart));
    await Promise.all([...weekStarts].map((weekStart) => this.saveWeek(weekStart, 0)));
  }

  discardEdits(weekStart: IsoDate): void {
    void this.log.removeEdits(this.log.listEdits(weekStart));
    this.setFailure(weekStart, undefined);
  }

  async refreshWeek(weekStart: IsoDate): Promise<void> {
    const cachedBefore = this.cache.getWeek(weekStart);
    const week = await this.options.api.getWeek({ params: { weekStart } });
    if (cachedBefore) this.reportRemoteUpdate(week);
    await this.acceptWeek(week, cachedBefore);
  }

  private setFailure(weekStart: IsoDate, failure: SaveFailure | undefined): void {
    this.failures.setValue({ ...this.failures.getValue(), [weekStart]: failure });
  }

  private scheduleSave(weekStart: IsoDate, delayMs: number, failureCount = 0): void {
    if (this.isStopped) return;
    clearTimeout(this.timers.get(weekStart));
    this.timers.set(
      weekStart,
      setTimeout(() => void this.saveWeek(weekStart, failureCount), delayMs),
    );
  }

  private saveWeek(weekStart: IsoDate, failureCount: number): Promise<void> {
    clearTimeout(this.timers.get(weekStart));
    this.timers.delete(weekStart);
    const save =
      this.savesInFlight.get(weekStart) ??
      this.drainEdits(weekStart)
        .catch((error: unknown) => this.handleFailure(weekStart, error, failureCount + 1))
        .finally(() => this.savesInFlight.delete(weekStart));
    this.savesInFlight.set(weekStart, save);
    return save;
  }

  /** Repeats after a conflict or a new edit, unless that edit is still in its debounce. */
  private async drainEdits(weekStart: IsoDate): Promise<void> {
    const hasDueEdits = () =>
      this.log.listEdits(weekStart).length > 0 && !this.timers.has(weekStart);
    do {
      await this.sendEdits(weekStart);
      this.setFailure(weekStart, undefined);
    } while (!this.isStopped && hasDueEdits());
  }

  private handleFailure(weekStart: IsoDate, error: unknown, failureCount: number): void {
    const failure = classifyFailure(error);
    this.setFailure(weekStart, failure);
    if (failure === 'refused') return;
    const retryAfterSeconds =
      error instanceof ApiError ? (error.details.retryAfterSeconds ?? 0) : 0;
    this.scheduleSave(
      weekStart,
      retryAfterSeconds * SECOND_MS + getRetryDelayMs(failureCount),
      failureCount,
    );
  }

  private async sendEdits(weekStart: IsoDate): Promise<void> {
    // Reading the base before the log means that an edit which another tab has already sent can
    // only be sent again with a stale version, which the server refuses.
    const cachedBefore = this.cache.getWeek(weekStart);
    await this.log.reloadEdits(weekStart);
    if (this.isStopped) return;
    const edits = this.log.listEdits(weekStart);
    if (!edits[0]) return this.refreshWeek(weekStart);

    const { slots, version, timeZone } = replayEdits(
      cachedBefore ?? createEmptyWeek(edits[0]),
      edits,
    );
    try {
      const saved = await this.options.api.saveWeek({
        params: { weekStart },
        body: { slots, version, timeZone },
      });
      await this.acceptWeek(saved, cachedBefore);
      if (!this.isStopped) await this.log.removeEdits(edits);
    } catch (error) {
      const newerWeek = error instanceof ApiError && error.details.week;
      if (!newerWeek) throw error;
      this.reportRemoteUpdate(newerWeek);
      await this.acceptWeek(newerWeek, cachedBefore);
    }
  }

  /** Ignores a late response that a newer week has overtaken since the request was sent. */
  private async acceptWeek(
    week: VersionedWeek,
    cachedBefore: VersionedWeek | undefined,
  ): Promise<void> {
    const cached = this.cache.getWeek(week.weekStart);
    const isOvertaken = cached && cached !== cachedBefore && cached.version > week.version;
    if (!isOvertaken && !this.isStopped) await this.cache.storeWeek(week);
  }

  private reportRemoteUpdate(week: VersionedWeek): void {
    const edits = this.log.listEdits(week.weekStart);
    if (!edits[0]) return;
    const base = this.cache.getWeek(week.weekStart) ?? createEmptyWeek(edits[0]);
    if (week.version <= base.version || isOwnWrite(week, base, edits)) return;
    const { timeZone } = replayEdits(week, edits);
    const isSameZone = timeZone === replayEdits(base, edits).timeZone;
    this.remoteUpdates.emit({ newTimeZone: isSameZone ? null : timeZone });
  }
}
