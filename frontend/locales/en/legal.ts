export const legal = {
  Privacy: {
    summary: {
      heading: 'In short',
      text: 'Pora uses your data only to schedule your meetings. It shows no ads, contains no trackers and sells nothing. The organization that runs your Pora server (the operator) is responsible for this data; you can reach it at the address that sends your sign-in codes.',
    },
    stored: {
      heading: 'What the server stores',
      text: 'Your email address, name, time zone and settings; your availability, personal events, contacts, invitations, meetings and notifications; and a record of each sign-in, with its push token if you allow notifications. If you sign in with Google, it also stores your Google account identifier. To limit abuse, it briefly keeps scrambled forms of email and IP addresses.',
    },
    shared: {
      heading: 'What other people see',
      text: 'Your contacts see your name, your time zone, and which times are preferred, possible or unavailable. Busy time looks the same as unavailable time, and nobody else sees the titles of your events. People in a meeting see its title and time and each other’s names and responses. The organizer is told that you may have a clash, but never what it is. Anyone who holds one of your invitations can see your name.',
    },
    calendars: {
      heading: 'Linked calendars',
      text: 'If you connect Google Calendar, Pora gets read-only access to the calendars you own. It stores an encrypted access key and the titles and times of events from 7 days back to 60 days ahead. Events from your phone’s calendar stay on the phone; while blocking is on, only the start and end of busy times are uploaded. Disconnecting a calendar deletes what came from it.',
    },
    delivery: {
      heading: 'Email and notifications',
      text: 'Emails pass through the operator’s mail server. Push notifications pass through the operator’s gateway and then Apple or Google, which deliver them to your phone. Both can include names, meeting titles and times. Everything between the app and the server is encrypted in transit.',
    },
    device: {
      heading: 'On your device',
      text: 'Pora keeps your sign-in, a copy of recent data and unsent changes so that it works offline. Signing out removes them. It sets no cookies.',
    },
    deletion: {
      heading: 'Deleting your data',
      text: 'Choose “Request data deletion” in Settings. Your sign-ins, invitations and Google access end at once, and meetings you organized are cancelled. The rest is erased within 30 days, usually within minutes. In other people’s history you appear as “Deleted user”, without any title you wrote. For a copy of your data, or any other request about it, write to the operator.',
    },
  },
  Terms: {
    service: {
      heading: 'The service',
      text: 'Pora helps people share availability and agree on meeting times. It is provided by the organization that runs your Pora server (the operator). By signing in you accept these terms.',
    },
    account: {
      heading: 'Your account',
      text: 'Use an email address that you control, and keep it secure: anyone who can read your mail can sign in as you.',
    },
    conduct: {
      heading: 'Fair use',
      text: 'Invite only people who would expect to hear from you. Do not use Pora to harass or impersonate anyone, to break the law or to disrupt the service. The operator may limit or close accounts that do.',
    },
    content: {
      heading: 'Your content',
      text: 'What you enter remains yours. You allow the operator to store it and to show it to other people as the privacy policy describes.',
    },
    liability: {
      heading: 'No guarantee',
      text: 'Suggestions are only as current as people’s availability and calendars, and notifications can be delayed. As far as the law allows, Pora is provided as is, without liability for missed meetings. Your statutory rights are not affected.',
    },
    ending: {
      heading: 'Ending',
      text: 'You can stop using Pora and delete your account in Settings at any time.',
    },
  },
};
