const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** `points` requests per `duration` seconds. Scopes are per user unless the name says otherwise. */
export const DEFAULT_RATE_LIMITS = {
  request: { points: 1200, duration: MINUTE_SECONDS },
  codeByEmail: { points: 10, duration: HOUR_SECONDS },
  // The two IP limits allow a 50-person office behind one address.
  codeByIp: { points: 300, duration: HOUR_SECONDS },
  signInByIp: { points: 1000, duration: HOUR_SECONDS },
  invitationEmail: { points: 60, duration: DAY_SECONDS },
  invitationLink: { points: 200, duration: DAY_SECONDS },
  invitationLookup: { points: 120, duration: MINUTE_SECONDS },
  search: { points: 60, duration: MINUTE_SECONDS },
  calendarSync: { points: 30, duration: MINUTE_SECONDS },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
