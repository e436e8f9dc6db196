import { GOOGLE_RETURN_PATH } from '@pora/core/api';
import { createGoogleAuthorizer } from '../google-authorizer';
import type { PendingLink, Services } from '../services';
import { createCommonServices } from './common-services';

const addressBarLink: PendingLink = {
  getUrl: () => location.href,
  clearUrl: () => history.replaceState(null, '', '/'),
  subscribe(listener) {
    addEventListener('popstate', listener);
    return () => removeEventListener('popstate', listener);
  },
};

export function createBrowserServices(origin: string): Services {
  const common = createCommonServices(origin);
  const returnUrl = `${origin}/${GOOGLE_RETURN_PATH}`;
  return {
    ...common,
    tokenStorage: common.storage,
    pendingLink: addressBarLink,
    authorizeWithGoogle: createGoogleAuthorizer({ origin, client: 'web', returnUrl }),
    // navigator.share rejects when the user closes the share sheet, which is not a failure.
    shareText:
      'share' in navigator ? (text) => Promise.allSettled([navigator.share({ text })]) : null,
    createPushService: null,
    deviceCalendar: null,
    reminders: null,
  };
}
