import * as z from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { idSchema, instantSchema, titleSchema } from '../primitives.ts';
import { contactIdsSchema, personSchema } from './contacts.ts';
import { meetingSchema, searchSchema } from './meetings.ts';

export const searchRequestSchema = searchSchema.extend({
  title: titleSchema,
  participantIds: contactIdsSchema,
  draftId: idSchema.nullable().default(null),
  replacesId: idSchema.nullable().default(null),
});

const suggestionSchema = z.object({
  meetingId: idSchema,
  startAt: instantSchema,
  score: z.int(),
  preferredCount: z.int(),
  possibleCount: z.int(),
  preferredIds: z.array(idSchema),
  hasPendingClash: z.boolean().describe("True if it overlaps one of the caller's pending meetings"),
});

const explanationSchema = z.object({
  unmarkedIds: z.array(idSchema).describe('People with no available slot in the range'),
  excludableIds: z.array(idSchema).describe('Participants whose removal alone gives a result'),
  shorterDurationMin: z.int().nullable().describe('The longest duration that gives a result'),
  widerRange: searchSchema.pick({ rangeStart: true, rangeEnd: true }).nullable(),
  fitsWithoutDayBounds: z.boolean(),
});

const searchResultSchema = z.object({
  meeting: meetingSchema,
  suggestions: z.array(suggestionSchema),
  maxScore: z.int(),
  people: z.array(personSchema),
  explanation: explanationSchema.nullable().describe('Set when `suggestions` is empty'),
});

export type SearchRequest = z.output<typeof searchRequestSchema>;
export type Suggestion = z.output<typeof suggestionSchema>;
export type Explanation = z.output<typeof explanationSchema>;
export type SearchResult = z.output<typeof searchResultSchema>;

export const schedulingEndpoints = {
  suggestTimes: {
    method: 'POST',
    path: '/meetings/suggest',
    summary: 'Rank common times, and create or update the draft that holds them',
    body: searchRequestSchema,
    response: searchResultSchema,
  },
} as const satisfies EndpointTable;
