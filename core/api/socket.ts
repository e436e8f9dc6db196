import * as z from 'zod';
import { SECOND_MS } from '../time/index.ts';
import { API_BASE_PATH } from './endpoints.ts';
import { pushMessageSchema } from './subjects/notifications.ts';

export const SOCKET_PATH = `${API_BASE_PATH}/socket`;
export const SOCKET_UNAUTHORIZED_CODE = 4401;
export const SOCKET_HEARTBEAT_MS = 25 * SECOND_MS;

const topicSchema = z.enum([
  'profile',
  'availability',
  'events',
  'calendars',
  'contacts',
  'meetings',
  'notices',
]);

/** The token travels in the first message because URLs end up in proxy logs. */
export const socketClientMessageSchema = z.object({
  type: z.literal('authenticate'),
  token: z.string(),
});

export const socketServerMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('changed'), topics: z.array(topicSchema) }),
  z.object({ type: z.literal('notice'), message: pushMessageSchema }),
]);

export const TOPICS = topicSchema.options;

export type Topic = z.output<typeof topicSchema>;
export type SocketServerMessage = z.output<typeof socketServerMessageSchema>;
