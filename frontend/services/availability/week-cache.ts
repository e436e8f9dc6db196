import { weekSchema } from '@pora/core/api';
import type { VersionedWeek } from '@pora/core/availability';
import { DAY_MS, toUtcDate, type Instant, type IsoDate } from '@pora/core/time';
import {
  listKeys,
  readStored,
  removeKeys,
  writeStored,
  type DeviceStorage,
} from '../storage/storage';
import { createStore } from '../store';

const RETENTION_MS = 70 * DAY_MS;

/** The weeks that the server has acknowledged, kept on the device for offline starts. */
export class WeekCache {
  readonly weeks = createStore<Readonly<Record<IsoDate, VersionedWeek>>>({});

  constructor(
    private readonly storage: DeviceStorage,
    private readonly keyPrefix: string,
  ) {}

  getWeek(weekStart: IsoDate): VersionedWeek | undefined {
    return this.weeks.getValue()[weekStart];
  }

  async storeWeek(week: VersionedWeek): Promise<void> {
    this.weeks.setValue({ ...this.weeks.getValue(), [week.weekStart]: week });
    await writeStored(this.storage, this.keyPrefix + week.weekStart, week);
  }

  async restoreWeeks(now: Instant): Promise<void> {
    const keys = (await listKeys(this.storage, this.keyPrefix)) ?? [];
    const oldestKey = this.keyPrefix + toUtcDate(now - RETENTION_MS);
    await removeKeys(
      this.storage,
      keys.filter((key) => key < oldestKey),
    );
    const weeks = await Promise.all(keys.map((key) => readStored(this.storage, key, weekSchema)));
    const entries = weeks
      .filter((week) => week !== null)
      .map((week) => [week.weekStart, week] as const);
    this.weeks.setValue(Object.fromEntries(entries));
  }
}
