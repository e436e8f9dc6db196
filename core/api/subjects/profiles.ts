import * as z from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { LIMITS } from '../limits.ts';
import {
  createLineSchema,
  idSchema,
  instantSchema,
  localeSchema,
  minuteOfDaySchema,
  timeZoneInputSchema,
} from '../primitives.ts';

export const themeSchema = z.enum(['system', 'light', 'dark']);
export const displayNameSchema = createLineSchema(LIMITS.displayNameLength);

const settingFields = {
  locale: localeSchema,
  theme: themeSchema,
  workStart: minuteOfDaySchema,
  workEnd: minuteOfDaySchema,
  blockFromBusy: z.boolean(),
  notifyProposals: z.boolean(),
  notifyOutcomes: z.boolean(),
  notifyInvitations: z.boolean(),
  notifyReminders: z.boolean(),
};

export const profileSchema = z.object({
  id: idSchema,
  authUserId: z.string(),
  email: z.string(),
  displayName: z.string(),
  hasCustomName: z.boolean(),
  timeZone: z.string(),
  ...settingFields,
  createdAt: instantSchema,
  deletionRequestedAt: instantSchema.nullable(),
});

const profileUpdateSchema = z
  .object({ displayName: displayNameSchema, timeZone: timeZoneInputSchema, ...settingFields })
  .partial();

export type Profile = z.output<typeof profileSchema>;
export type ProfileUpdate = z.output<typeof profileUpdateSchema>;

export const profileEndpoints = {
  getProfile: { method: 'GET', path: '/me', summary: 'Read my profile', response: profileSchema },
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change fields of my profile',
    body: profileUpdateSchema,
    response: profileSchema,
  },
  requestDeletion: {
    method: 'POST',
    path: '/me/deletion',
    summary: 'Close my account and schedule the erasure of its data',
    status: 202,
  },
} as const satisfies EndpointTable;
