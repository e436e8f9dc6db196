import { APP_SCHEME } from '@pora/core/api';
import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '@/types/routes';

export const linking: LinkingOptions<StackRoutes> = {
  // The system delivers https links only for the host that the build was associated with.
  prefixes: [`${APP_SCHEME}://`, 'https://*'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Dashboard: '',
          Calendar: 'calendar',
          Availability: 'availability',
          Meetings: 'meetings',
          Contacts: 'contacts',
        },
      },
      NewMeeting: 'meetings/new',
      Suggestions: 'suggestions/:draftId',
      MeetingDetail: 'meetings/:meetingId',
      EventEditor: 'events/:eventId?',
      ContactDetail: 'contacts/:contactId',
      Invite: 'contacts/invite',
      AcceptInvite: 'invite/:token',
      Notices: 'notifications',
      Settings: 'settings',
      Privacy: 'privacy',
      Terms: 'terms',
    },
  },
};
