import { parseJson } from '@pora/core/api';
import type * as z from 'zod';

export interface ItemStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface DeviceStorage extends ItemStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

/** Missing, unreadable and corrupt values all resolve to null, so none can stop the app's start. */
export async function readStored<Value>(
  storage: ItemStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  return parseJson(schema, await storage.getItem(key).catch(() => null));
}

/** Resolves to false if the write failed. */
export function writeStored(storage: ItemStorage, key: string, value: unknown): Promise<boolean> {
  return storage.setItem(key, JSON.stringify(value)).then(
    () => true,
    () => false,
  );
}

/** Resolves to null if the keys cannot be read. */
export async function listKeys(storage: DeviceStorage, prefix: string): Promise<string[] | null> {
  const keys = await storage.getAllKeys().catch(() => null);
  return keys?.filter((key) => key.startsWith(prefix)) ?? null;
}

export async function removeKeys(storage: DeviceStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) await Promise.allSettled([storage.multiRemove(keys)]);
}
