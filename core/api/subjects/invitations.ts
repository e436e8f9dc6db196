import * as z from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { LIMITS } from '../limits.ts';
import { createPageSchema, pageQuerySchema } from '../pagination.ts';
import { emailSchema, idParamsSchema, idSchema, instantSchema } from '../primitives.ts';
import { contactSchema } from './contacts.ts';

const invitationSchema = z.object({
  id: idSchema,
  inviterId: idSchema,
  channel: z.enum(['email', 'link']),
  email: z.string().nullable(),
  token: z.string(),
  url: z.string(),
  maxUses: z.int().nullable(),
  uses: z.int(),
  expiresAt: instantSchema,
  status: z.enum(['active', 'revoked', 'expired', 'exhausted']),
  createdAt: instantSchema,
});

const receivedInvitationSchema = invitationSchema
  .pick({ id: true, token: true, createdAt: true })
  .extend({ inviterName: z.string() });

export const linkOptionsSchema = z.object({
  maxUses: z.int().min(1).max(LIMITS.linkUses).nullable().default(null),
  expiresInDays: z.int().min(1).max(LIMITS.linkDays),
});

const invitationRequestSchema = z.discriminatedUnion('channel', [
  linkOptionsSchema.extend({ channel: z.literal('link') }),
  z.object({ channel: z.literal('email'), email: emailSchema }),
]);

const tokenParamsSchema = z.object({ token: z.string().regex(/^[\w-]{1,64}$/) });

export type Invitation = z.output<typeof invitationSchema>;
export type ReceivedInvitation = z.output<typeof receivedInvitationSchema>;
export type InvitationRequest = z.output<typeof invitationRequestSchema>;

export const invitationEndpoints = {
  createInvitation: {
    method: 'POST',
    path: '/invitations',
    summary: 'Create a reusable link or email a single-use invitation',
    status: 201,
    body: invitationRequestSchema,
    response: invitationSchema,
  },
  listSentInvitations: {
    method: 'GET',
    path: '/invitations',
    summary: 'List my active invitations, newest first',
    query: pageQuerySchema.extend({ channel: invitationSchema.shape.channel.optional() }),
    response: createPageSchema(invitationSchema),
  },
  listReceivedInvitations: {
    method: 'GET',
    path: '/me/invitations',
    summary: 'List the open invitations sent to my address, newest first',
    query: pageQuerySchema,
    response: createPageSchema(receivedInvitationSchema),
  },
  previewInvitation: {
    method: 'GET',
    path: '/invitations/:token',
    summary: 'Read an invitation; fails as accepting it would',
    params: tokenParamsSchema,
    response: z.object({ inviterName: z.string() }),
  },
  acceptInvitation: {
    method: 'POST',
    path: '/invitations/:token/accept',
    summary: 'Connect with the inviter',
    params: tokenParamsSchema,
    response: contactSchema,
  },
  declineInvitation: {
    method: 'POST',
    path: '/invitations/:token/decline',
    summary: 'Dismiss an invitation without spending a use',
    params: tokenParamsSchema,
  },
  revokeInvitation: {
    method: 'DELETE',
    path: '/invitations/:id',
    summary: 'Revoke one of my invitations',
    params: idParamsSchema,
  },
} as const satisfies EndpointTable;
