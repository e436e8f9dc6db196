import {
  addDays,
  addWeeks,
  getLocalDate,
  getWeekStart,
  toInstant,
  toIsoInstant,
  type Instant,
} from '@pora/core/time';
import { DEMO_PEOPLE } from '../scenarios/demo-people.ts';
import { confirmMeeting, proposeMeeting } from '../scenarios/meetings.ts';
import {
  connectUsers,
  createUser,
  paintWeek,
  type Backend,
  type User,
} from '../scenarios/users.ts';

const WEEK_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6];

const EVENTS = [
  { title: 'Deep work', kind: 'block', dayOffset: 0, hour: 10, durationMin: 90 },
  { title: 'Send invoices', kind: 'reminder', dayOffset: 0, hour: 17, durationMin: 15 },
  { title: 'Climbing', kind: 'block', dayOffset: 1, hour: 18, durationMin: 120 },
  { title: 'Accountant', kind: 'meeting', dayOffset: 4, hour: 11, durationMin: 45 },
] as const;

async function createPerson(
  backend: Backend,
  person: typeof DEMO_PEOPLE.Anna,
  now: Instant,
): Promise<User> {
  const user = await createUser(backend, person.displayName, person);
  const today = getLocalDate(now, person.timeZone);
  for (const offset of WEEK_OFFSETS)
    await paintWeek(user, person.ranges, addWeeks(getWeekStart(today), offset));
  for (const { dayOffset, hour, ...fields } of EVENTS) {
    const startAt = toIsoInstant(toInstant(addDays(today, dayOffset), hour * 60, person.timeZone));
    await user.api.createEvent({ body: { ...fields, startAt } });
  }
  return user;
}

/** Creates a small team around `now`, through the API alone. */
export async function seedDemoData(backend: Backend, now: Instant): Promise<void> {
  const [anna, marek, ben, priya] = await Promise.all([
    createPerson(backend, DEMO_PEOPLE.Anna, now),
    createPerson(backend, DEMO_PEOPLE.Marek, now),
    createPerson(backend, DEMO_PEOPLE.Ben, now),
    createPerson(backend, DEMO_PEOPLE.Priya, now),
  ]);
  await connectUsers(anna, marek, ben, priya);
  await connectUsers(marek, ben, priya);

  function proposeSoon(title: string, organizer: User, ...participants: User[]) {
    const rangeStart = addDays(getLocalDate(now, organizer.profile.timeZone), 1);
    return proposeMeeting(organizer, participants, {
      title,
      rangeStart,
      rangeEnd: addDays(rangeStart, 13),
    });
  }

  await confirmMeeting(marek, await proposeSoon('Design review', anna, marek));
  const { id } = await proposeSoon('Budget check', anna, priya);
  await anna.api.cancelMeeting({ params: { id } });
  await proposeSoon('Contract call', priya, anna);
  await confirmMeeting(marek, await proposeSoon('Launch planning', anna, marek, ben, priya));
}
