import type { eventEndpoints } from '@pora/core/api';
import type { Routes } from '../http/handlers.ts';
import { createEvent, deleteEvent, getEvent, listEvents, updateEvent } from './events.ts';

export const eventRoutes: Routes<typeof eventEndpoints> = {
  listEvents: (context, { query }) => listEvents(context, query),
  createEvent: (context, { body }) => createEvent(context, body),
  getEvent: (context, { params }) => getEvent(context, params.id),
  updateEvent: (context, { params, body }) => updateEvent(context, params.id, body),
  deleteEvent: (context, { params }) => deleteEvent(context, params.id),
};
