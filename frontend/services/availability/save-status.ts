import { ApiError } from '@pora/core/api';
import type { LoggedEdit } from './edit-log';

export type SaveFailure = 'offline' | 'retrying' | 'refused';
export type SaveStatus = 'saved' | 'saving' | 'notStored' | SaveFailure;

export function classifyFailure(error: unknown): SaveFailure {
  if (!(error instanceof ApiError)) return 'offline';
  return error.status >= 500 || error.status === 429 || error.status === 401
    ? 'retrying'
    : 'refused';
}

/** "saved" only when the server has acknowledged every edit. */
export function getSaveStatus(
  edits: readonly LoggedEdit[],
  failuresByWeek: Readonly<Record<string, SaveFailure | undefined>>,
  isOnline: boolean,
): SaveStatus {
  const hasFailure = (failure: SaveFailure) =>
    edits.some(({ weekStart }) => failuresByWeek[weekStart] === failure);
  if (edits.length === 0) return 'saved';
  if (edits.some(({ storageState }) => storageState === 'failed')) return 'notStored';
  if (hasFailure('refused')) return 'refused';
  if (!isOnline || hasFailure('offline')) return 'offline';
  return hasFailure('retrying') ? 'retrying' : 'saving';
}
