import * as z from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { LIMITS } from '../limits.ts';
import { createPageSchema, pageQuerySchema } from '../pagination.ts';
import { idParamsSchema, idSchema, instantSchema, weekStartSchema } from '../primitives.ts';
import { markedWeekSchema } from './availability.ts';

export const personSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  timeZone: z.string(),
});
export const contactSchema = personSchema.extend({ connectedAt: instantSchema });

export const contactIdsSchema = z
  .array(idSchema)
  .overwrite((ids) => [...new Set(ids)])
  .min(1)
  .max(LIMITS.participantCount);

export type Person = z.output<typeof personSchema>;
export type Contact = z.output<typeof contactSchema>;

export const contactEndpoints = {
  listContacts: {
    method: 'GET',
    path: '/contacts',
    summary: 'List my contacts, oldest connection first',
    query: pageQuerySchema,
    response: createPageSchema(contactSchema),
  },
  removeContact: {
    method: 'DELETE',
    path: '/contacts/:id',
    summary: 'End a connection in both directions',
    params: idParamsSchema,
  },
  getContactWeek: {
    method: 'GET',
    path: '/contacts/:id/availability/:weekStart',
    summary: "Read a contact's effective availability in my time zone",
    params: idParamsSchema.extend({ weekStart: weekStartSchema }),
    response: markedWeekSchema,
  },
  requestAvailability: {
    method: 'POST',
    path: '/contacts/availability-requests',
    summary: 'Ask contacts to update their availability, at most once a day each',
    body: z.object({ contactIds: contactIdsSchema }),
    response: z.object({ notifiedIds: z.array(idSchema) }),
  },
} as const satisfies EndpointTable;
