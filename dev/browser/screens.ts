interface ScreenIds {
  contactId: string;
  draftId: string;
  meetingId: string;
  invitationToken: string;
}

export interface ScreenLocation {
  name: string;
  path: string;
  /** True if the screen is the second segment of the one at `path`. */
  isSecondSegment?: boolean;
}

/** Every signed-in screen, for checks that visit them all. */
export function listScreens({
  contactId,
  draftId,
  meetingId,
  invitationToken,
}: ScreenIds): ScreenLocation[] {
  return [
    { name: 'Dashboard', path: '/' },
    { name: 'Calendar', path: '/calendar' },
    { name: 'Upcoming', path: '/calendar', isSecondSegment: true },
    { name: 'Event Editor', path: '/events' },
    { name: 'Availability', path: '/availability?week=2027-01-18' },
    { name: 'Meetings', path: '/meetings' },
    { name: 'History', path: '/meetings', isSecondSegment: true },
    { name: 'New Meeting', path: '/meetings/new' },
    { name: 'Suggestions', path: `/suggestions/${draftId}` },
    { name: 'Meeting Detail', path: `/meetings/${meetingId}` },
    { name: 'Contacts', path: '/contacts' },
    { name: 'Contact', path: `/contacts/${contactId}` },
    { name: 'Invite by email', path: '/contacts/invite' },
    { name: 'Invite by link', path: '/contacts/invite', isSecondSegment: true },
    { name: 'Accept Invite', path: `/invite/${invitationToken}` },
    { name: 'Notifications', path: '/notifications' },
    { name: 'Settings', path: '/settings' },
    { name: 'Privacy policy', path: '/privacy' },
    { name: 'Terms', path: '/terms' },
  ];
}
