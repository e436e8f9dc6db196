import * as z from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { timeZoneInputSchema, weekStartSchema } from '../primitives.ts';

const MAX_VERSION = 2 ** 31 - 2;

const slotsSchema = z.string().regex(/^[POU]{672}$/, 'must be 672 characters, each P, O or U');
const versionSchema = z.int().min(0).max(MAX_VERSION);
const weekParamsSchema = z.object({ weekStart: weekStartSchema });

export const markedWeekSchema = weekParamsSchema.extend({
  slots: slotsSchema,
  timeZone: z.string(),
});
export const weekSchema = markedWeekSchema.extend({ version: versionSchema });

export const availabilityEndpoints = {
  getWeek: {
    method: 'GET',
    path: '/availability/:weekStart',
    summary: 'Read one of my weeks',
    params: weekParamsSchema,
    response: weekSchema,
  },
  saveWeek: {
    method: 'PUT',
    path: '/availability/:weekStart',
    summary: 'Replace one of my weeks if `version` is current',
    params: weekParamsSchema,
    body: z.object({
      slots: slotsSchema,
      version: versionSchema,
      timeZone: timeZoneInputSchema.nullish(),
    }),
    response: weekSchema,
  },
} as const satisfies EndpointTable;
