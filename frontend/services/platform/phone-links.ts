import { GOOGLE_RETURN_PATH } from '@pora/core/api';
import { addEventListener, getLinkingURL } from 'expo-linking';
import type { PendingLink } from '../services';
import { createStore } from '../store';

/** `getLinkingURL` alone is not enough: Google's redirect replaces it on Android, and iOS keeps the first. */
export function trackPendingLink(): PendingLink {
  const { getValue, setValue, subscribe } = createStore(getLinkingURL());
  addEventListener('url', ({ url }) => {
    if (!url.includes(GOOGLE_RETURN_PATH)) setValue(url);
  });
  return { getUrl: getValue, clearUrl: () => setValue(null), subscribe };
}
