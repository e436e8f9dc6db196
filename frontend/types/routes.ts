import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Dashboard: undefined;
  Calendar: undefined;
  Availability: { week?: string } | undefined;
  Meetings: undefined;
  Contacts: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `sourceId` is the meeting that prefills the form. */
  NewMeeting: { contactId?: string; sourceId?: string; mode?: 'reschedule' } | undefined;
  Suggestions: { draftId: string };
  MeetingDetail: { meetingId: string };
  EventEditor: { eventId?: string; date?: string } | undefined;
  ContactDetail: { contactId: string };
  Invite: undefined;
  AcceptInvite: { token: string };
  Notices: undefined;
  Settings: undefined;
  Privacy: undefined;
  Terms: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
