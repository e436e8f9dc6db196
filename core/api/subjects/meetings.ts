import * as z from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { LIMITS } from '../limits.ts';
import { createPageSchema, pageQuerySchema } from '../pagination.ts';
import {
  createDurationSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  minuteOfDaySchema,
} from '../primitives.ts';

export const MEETING_STATUSES = ['draft', 'pending', 'confirmed', 'declined', 'cancelled'] as const;
export const PARTICIPANT_RESPONSES = ['pending', 'confirmed', 'declined'] as const;

export const searchSchema = z.object({
  durationMin: createDurationSchema(LIMITS.meetingDurationMin),
  rangeStart: dateSchema,
  rangeEnd: dateSchema,
  dayStartMin: minuteOfDaySchema.nullable().default(null),
  dayEndMin: minuteOfDaySchema.nullable().default(null),
});

const participantSchema = z.object({
  userId: idSchema,
  displayName: z.string().nullable().describe('Null for a deleted user'),
  response: z.enum(PARTICIPANT_RESPONSES),
  respondedAt: instantSchema.nullable(),
});

const clashSchema = z.enum(['unavailable', 'busy', 'confirmedMeeting', 'pendingMeeting']);

export const meetingSchema = searchSchema.extend({
  id: idSchema,
  organizerId: idSchema,
  title: z.string().nullable().describe("Null once the organizer's account is deleted"),
  startAt: instantSchema.nullable(),
  status: z.enum(MEETING_STATUSES),
  replacesId: idSchema.nullable(),
  replacedById: idSchema.nullable(),
  remindedAt: instantSchema.nullable(),
  createdAt: instantSchema,
  participants: z.array(participantSchema),
  warnings: z
    .array(z.object({ userId: idSchema }))
    .optional()
    .describe('For the organizer only'),
  ownClashes: z.array(clashSchema).optional().describe("The caller's clashes; absent in lists"),
});

const meetingViewSchema = z.enum([
  'awaitingMe',
  'awaitingOthers',
  'declined',
  'confirmed',
  'history',
]);
const meetingListQuerySchema = pageQuerySchema.extend({
  view: meetingViewSchema,
  contactId: idSchema.optional(),
});

export type Search = z.output<typeof searchSchema>;
export type Participant = z.output<typeof participantSchema>;
export type Clash = z.output<typeof clashSchema>;
export type Meeting = z.output<typeof meetingSchema>;
export type MeetingView = z.output<typeof meetingViewSchema>;
export type MeetingListQuery = z.output<typeof meetingListQuerySchema>;

const meetingById = { params: idParamsSchema, response: meetingSchema };

export const meetingEndpoints = {
  listMeetings: {
    method: 'GET',
    path: '/meetings',
    summary: 'List my meetings: history newest first, other views soonest first',
    query: meetingListQuerySchema,
    response: createPageSchema(meetingSchema),
  },
  getMeeting: { ...meetingById, method: 'GET', path: '/meetings/:id', summary: 'Read a meeting' },
  proposeMeeting: {
    ...meetingById,
    method: 'POST',
    path: '/meetings/:id/propose',
    summary: "Propose one of a draft's suggestions",
    body: z.object({ startAt: instantInputSchema }),
  },
  respondToMeeting: {
    ...meetingById,
    method: 'POST',
    path: '/meetings/:id/respond',
    summary: 'Confirm or decline a proposal',
    body: z.object({ response: z.enum(['confirmed', 'declined']) }),
  },
  cancelMeeting: {
    ...meetingById,
    method: 'POST',
    path: '/meetings/:id/cancel',
    summary: 'Cancel a meeting that I organize',
  },
  remindParticipants: {
    ...meetingById,
    method: 'POST',
    path: '/meetings/:id/remind',
    summary: 'Remind the participants who have not responded, at most once a day',
  },
} as const satisfies EndpointTable;
