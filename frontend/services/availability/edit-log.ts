import { weekStartSchema } from '@pora/core/api';
import { PATCH_PATTERN, type WeekEdit } from '@pora/core/availability';
import type { Clock, IsoDate } from '@pora/core/time';
import * as z from 'zod';
import {
  listKeys,
  readStored,
  removeKeys,
  writeStored,
  type DeviceStorage,
} from '../storage/storage';
import { createStore } from '../store';

const storedEditSchema = z.object({
  sequence: z.number(),
  weekStart: weekStartSchema,
  timeZone: z.string(),
  patch: z.string().regex(PATCH_PATTERN),
  isZoneChange: z.boolean(),
});

export interface LoggedEdit extends WeekEdit {
  key: string;
  sequence: number;
  storageState: 'writing' | 'stored' | 'failed';
}

/**
 * The unacknowledged edits of one account, in order. Each has its own storage key, so two browser
 * tabs never overwrite each other's.
 */
export class EditLog {
  readonly edits = createStore<readonly LoggedEdit[]>([]);
  // Keeps an acknowledged edit from being adopted again if deleting its key failed.
  private readonly removedKeys = new Set<string>();
  private lastOperation = Promise.resolve();

  constructor(
    private readonly storage: DeviceStorage,
    private readonly keyPrefix: string,
    private readonly clock: Clock,
  ) {}

  listEdits(weekStart: IsoDate): LoggedEdit[] {
    return this.edits.getValue().filter((edit) => edit.weekStart === weekStart);
  }

  appendEdit(weekEdit: WeekEdit): Promise<void> {
    const edits = this.edits.getValue();
    // Monotonic even if the device clock moves backwards.
    const sequence = Math.max(this.clock.now(), (edits.at(-1)?.sequence ?? 0) + 1);
    const nonce = Math.random().toString(36).slice(2);
    const key = `${this.keyPrefix}${weekEdit.weekStart}.${sequence}.${nonce}`;
    const edit: LoggedEdit = { ...weekEdit, key, sequence, storageState: 'writing' };
    this.edits.setValue([...edits, edit]);
    return this.runSerially(() => this.writeEdit(edit));
  }

  removeEdits(edits: readonly LoggedEdit[]): Promise<void> {
    const keys = edits.map(({ key }) => key);
    keys.forEach((key) => this.removedKeys.add(key));
    this.edits.setValue(this.edits.getValue().filter(({ key }) => !keys.includes(key)));
    return this.runSerially(() => removeKeys(this.storage, keys));
  }

  /** Adopts the edits that another tab or an earlier run stored, and drops those that it sent. */
  reloadEdits(weekStart: IsoDate = ''): Promise<void> {
    const prefix = this.keyPrefix + weekStart;
    return this.runSerially(async () => {
      for (const edit of this.edits.getValue()) {
        if (edit.storageState === 'failed') await this.writeEdit(edit);
      }
      const storedKeys = await listKeys(this.storage, prefix);
      if (!storedKeys) return;

      const knownKeys = new Set(this.edits.getValue().map(({ key }) => key));
      const adopted = await Promise.all(
        storedKeys.filter((key) => !knownKeys.has(key)).map((key) => this.readEdit(key)),
      );
      const wasSentElsewhere = ({ key, storageState }: LoggedEdit) =>
        storageState === 'stored' && key.startsWith(prefix) && !storedKeys.includes(key);
      this.edits.setValue(
        [...this.edits.getValue(), ...adopted.filter((edit) => edit !== null)]
          .filter((edit) => !this.removedKeys.has(edit.key) && !wasSentElsewhere(edit))
          .sort((a, b) => a.sequence - b.sequence),
      );
    });
  }

  private runSerially(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation.then(operation);
    return this.lastOperation;
  }

  private async readEdit(key: string): Promise<LoggedEdit | null> {
    const stored = await readStored(this.storage, key, storedEditSchema);
    return stored && { ...stored, key, storageState: 'stored' };
  }

  private async writeEdit({
    key,
    storageState: _storageState,
    ...stored
  }: LoggedEdit): Promise<void> {
    const storageState = (await writeStored(this.storage, key, stored)) ? 'stored' : 'failed';
    this.edits.setValue(
      this.edits.getValue().map((edit) => (edit.key === key ? { ...edit, storageState } : edit)),
    );
  }
}
