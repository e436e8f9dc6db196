import * as z from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { LIMITS } from '../limits.ts';
import { createPageSchema, pageQuerySchema } from '../pagination.ts';
import {
  createDurationSchema,
  idParamsSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  titleSchema,
} from '../primitives.ts';

export const EVENT_KINDS = ['meeting', 'reminder', 'block'] as const;

const reminderMinSchema = z.int().min(0).max(LIMITS.reminderMin).nullable();

export const eventFieldsSchema = z.object({
  title: titleSchema,
  kind: z.enum(EVENT_KINDS),
  startAt: instantInputSchema,
  durationMin: createDurationSchema(LIMITS.eventDurationMin),
  reminderMin: reminderMinSchema,
});

export const personalEventSchema = eventFieldsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  title: z.string(),
  startAt: instantSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
});

export type EventFields = z.output<typeof eventFieldsSchema>;
export type PersonalEvent = z.output<typeof personalEventSchema>;

export const eventEndpoints = {
  listEvents: {
    method: 'GET',
    path: '/events',
    summary: 'List my personal events by start time',
    query: pageQuerySchema.extend({
      from: instantInputSchema.optional(),
      filter: z.literal('withReminder').optional(),
    }),
    response: createPageSchema(personalEventSchema),
  },
  createEvent: {
    method: 'POST',
    path: '/events',
    summary: 'Create a personal event; repeating the call with the same `id` creates no second one',
    status: 201,
    body: eventFieldsSchema.extend({
      id: idSchema.optional(),
      reminderMin: reminderMinSchema.default(null),
    }),
    response: personalEventSchema,
  },
  getEvent: {
    method: 'GET',
    path: '/events/:id',
    summary: 'Read a personal event',
    params: idParamsSchema,
    response: personalEventSchema,
  },
  updateEvent: {
    method: 'PATCH',
    path: '/events/:id',
    summary: 'Change fields of a personal event',
    params: idParamsSchema,
    body: eventFieldsSchema.partial(),
    response: personalEventSchema,
  },
  deleteEvent: {
    method: 'DELETE',
    path: '/events/:id',
    summary: 'Delete a personal event',
    params: idParamsSchema,
  },
} as const satisfies EndpointTable;
