import { SECOND_MS } from '@pora/core/time';

const MAX_DELAY_MS = 30 * SECOND_MS;

/** Exponential backoff from one second, with jitter so that clients do not retry in step. */
export function getRetryDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(SECOND_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}
