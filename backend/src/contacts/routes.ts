import type { contactEndpoints } from '@pora/core/api';
import type { Routes } from '../http/handlers.ts';
import { listContacts, removeContact } from './connections.ts';
import { getContactWeek, requestAvailability } from './shared-availability.ts';

export const contactRoutes: Routes<typeof contactEndpoints> = {
  listContacts: (context, { query }) => listContacts(context, query),
  removeContact: (context, { params }) => removeContact(context, params.id),
  getContactWeek: (context, { params }) => getContactWeek(context, params.id, params.weekStart),
  requestAvailability: async (context, { body }) => ({
    notifiedIds: await requestAvailability(context, body.contactIds),
  }),
};
