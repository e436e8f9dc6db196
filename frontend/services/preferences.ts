import { localeSchema, themeSchema } from '@pora/core/api';
import * as z from 'zod';
import type { Services } from './services';
import { STORAGE_KEYS } from './storage/keys';
import { readStored, writeStored } from './storage/storage';
import { createStore, type Store } from './store';

const preferencesSchema = z.object({
  theme: themeSchema,
  locale: localeSchema,
  /** True while the profile on the server lacks a change of `theme` or `locale`. */
  isUnsynced: z.boolean(),
  dismissedPrompts: z.array(z.string()),
});

export type Preferences = z.output<typeof preferencesSchema>;

/** Preferences live on the device so that they apply at once, offline and before sign-in. */
export async function restorePreferences({
  storage,
  getDeviceLocale,
}: Services): Promise<Store<Preferences>> {
  const stored = await readStored(storage, STORAGE_KEYS.preferences, preferencesSchema);
  const store = createStore<Preferences>(
    stored ?? {
      theme: 'system',
      locale: getDeviceLocale(),
      isUnsynced: false,
      dismissedPrompts: [],
    },
  );
  store.subscribe(
    (preferences) => void writeStored(storage, STORAGE_KEYS.preferences, preferences),
  );
  return store;
}

export function updatePreferences(store: Store<Preferences>, changes: Partial<Preferences>): void {
  store.setValue({ ...store.getValue(), ...changes });
}
