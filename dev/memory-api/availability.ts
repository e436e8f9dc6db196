import { ApiError, type availabilityEndpoints } from '@pora/core/api';
import { createEmptyWeek, hasSameContent, type VersionedWeek } from '@pora/core/availability';
import { publishChange } from './notifications.ts';
import type { Handlers, MemoryUser } from './state.ts';

function getWeek({ weeks, profile }: MemoryUser, weekStart: string): VersionedWeek {
  return weeks.get(weekStart) ?? createEmptyWeek({ weekStart, timeZone: profile.timeZone });
}

export const availabilityHandlers: Handlers<typeof availabilityEndpoints> = {
  getWeek: ({ user }, { params }) => getWeek(user, params.weekStart),

  saveWeek({ state, user, userId }, { params: { weekStart }, body }) {
    const current = getWeek(user, weekStart);
    const timeZone = body.timeZone ?? user.profile.timeZone;
    const week = { weekStart, timeZone, slots: body.slots, version: current.version + 1 };
    if (body.version !== current.version) {
      if (hasSameContent(current, week)) return current;
      throw new ApiError('version_conflict', `version ${body.version} is stale`, { week: current });
    }
    user.weeks.set(weekStart, week);
    publishChange(state, [userId], ['availability']);
    return week;
  },
};
