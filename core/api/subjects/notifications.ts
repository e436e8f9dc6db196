import * as z from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { LIMITS } from '../limits.ts';
import { createPageSchema, pageQuerySchema } from '../pagination.ts';
import { idSchema, instantSchema } from '../primitives.ts';

export const DEVICE_PLATFORMS = ['ios', 'android'] as const;
export const NOTICE_KINDS = [
  'proposed',
  'moved',
  'confirmed',
  'declined',
  'cancelled',
  'participantLeft',
  'clash',
  'responseReminder',
  'availabilityRequest',
  'invitationReceived',
  'invitationAccepted',
] as const;

const noticeSchema = z.object({
  id: idSchema,
  kind: z.enum(NOTICE_KINDS),
  subjectId: idSchema.describe('The person whom the notice is about'),
  subjectName: z.string().nullable(),
  meetingId: idSchema.nullable(),
  meetingTitle: z.string().nullable(),
  meetingStartAt: instantSchema.nullable(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});

const badgesSchema = z.object({
  unreadNoticeCount: z.int(),
  awaitingResponseCount: z.int(),
  pendingInvitationCount: z.int(),
});

const deviceSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/, 'must be 1 to 1024 printable ASCII characters'),
  platform: z.enum(DEVICE_PLATFORMS),
});

/** A rendered notice, as pushes and the socket carry it. `path` is the app route to open. */
export const pushMessageSchema = z.object({
  noticeId: idSchema,
  title: z.string(),
  body: z.string(),
  path: z.string(),
});

export type Notice = z.output<typeof noticeSchema>;
export type NoticeKind = Notice['kind'];
export type Badges = z.output<typeof badgesSchema>;
export type Device = z.output<typeof deviceSchema>;
export type PushMessage = z.output<typeof pushMessageSchema>;

export const notificationEndpoints = {
  listNotices: {
    method: 'GET',
    path: '/notices',
    summary: 'List my notices, newest first',
    query: pageQuerySchema,
    response: createPageSchema(noticeSchema),
  },
  markNoticesRead: {
    method: 'POST',
    path: '/notices/read',
    summary: 'Mark notices as read: all of them, unless `ids` or `meetingId` narrows the set',
    body: z.object({
      ids: z.array(idSchema).max(LIMITS.pageSize).optional(),
      meetingId: idSchema.optional(),
    }),
  },
  getBadges: {
    method: 'GET',
    path: '/me/badges',
    summary: 'Count what needs my attention',
    response: badgesSchema,
  },
  registerDevice: {
    method: 'PUT',
    path: '/me/device',
    summary: 'Bind a push token to this sign-in',
    body: deviceSchema,
  },
  unregisterDevice: {
    method: 'DELETE',
    path: '/me/device',
    summary: "Remove this sign-in's push token",
  },
} as const satisfies EndpointTable;
