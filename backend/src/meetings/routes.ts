import type { meetingEndpoints, schedulingEndpoints } from '@pora/core/api';
import type { Routes } from '../http/handlers.ts';
import { getMeeting } from './detail.ts';
import { suggestTimes } from './drafts.ts';
import { listMeetings } from './lists.ts';
import { applyMeetingAction, proposeMeeting } from './transitions.ts';

export const meetingRoutes: Routes<typeof schedulingEndpoints & typeof meetingEndpoints> = {
  suggestTimes: (context, { body }) => suggestTimes(context, body),
  listMeetings: (context, { query }) => listMeetings(context, query),
  getMeeting: (context, { params }) => getMeeting(context, params.id),
  proposeMeeting: (context, { params, body }) => proposeMeeting(context, params.id, body.startAt),
  respondToMeeting: (context, { params, body }) =>
    applyMeetingAction(context, params.id, { type: 'respond', ...body }),
  cancelMeeting: (context, { params }) =>
    applyMeetingAction(context, params.id, { type: 'cancel' }),
  remindParticipants: (context, { params }) =>
    applyMeetingAction(context, params.id, { type: 'remind' }),
};
