export const DEMO_PEOPLE = {
  Anna: {
    displayName: 'Anna Nowak',
    email: 'anna@pora.test',
    timeZone: 'Europe/Warsaw',
    locale: 'en',
    ranges: [
      'Mon-Fri 08:30-18:00 O',
      'Mon-Fri 09:30-12:00 P',
      'Mon-Thu 14:00-16:30 P',
      'Mon-Fri 12:30-13:30 U',
    ],
  },
  Marek: {
    displayName: 'Marek Wiśniewski',
    email: 'marek@pora.test',
    timeZone: 'Europe/Warsaw',
    locale: 'pl',
    ranges: ['Mon-Fri 10:00-18:00 O', 'Tue-Thu 13:00-17:00 P'],
  },
  Ben: {
    displayName: 'Ben Carter',
    email: 'ben@pora.test',
    timeZone: 'America/New_York',
    locale: 'en',
    ranges: ['Mon-Fri 08:00-17:00 O', 'Mon-Fri 09:00-12:00 P'],
  },
  Priya: {
    displayName: 'Priya Nair',
    email: 'priya@pora.test',
    timeZone: 'Asia/Kolkata',
    locale: 'en',
    ranges: ['Mon-Fri 11:00-21:00 O', 'Mon-Fri 13:00-19:00 P'],
  },
};
