import type { invitationEndpoints } from '@pora/core/api';
import type { Routes } from '../http/handlers.ts';
import { listReceivedInvitations } from './received.ts';
import { acceptInvitation, declineInvitation, previewInvitation } from './responses.ts';
import { createInvitation, listSentInvitations, revokeInvitation } from './sent.ts';

export const invitationRoutes: Routes<typeof invitationEndpoints> = {
  createInvitation: (context, { body }) => createInvitation(context, body),
  listSentInvitations: (context, { query }) => listSentInvitations(context, query),
  listReceivedInvitations: (context, { query }) => listReceivedInvitations(context, query),
  previewInvitation: (context, { params }) => previewInvitation(context, params.token),
  acceptInvitation: (context, { params }) => acceptInvitation(context, params.token),
  declineInvitation: (context, { params }) => declineInvitation(context, params.token),
  revokeInvitation: (context, { params }) => revokeInvitation(context, params.id),
};
