import { confirmMeeting, proposeMeeting } from '@pora/dev/scenarios/meetings';
import { createUser, paintWeek } from '@pora/dev/scenarios/users';
import { createMemoryPermission } from '@pora/dev/stand-ins/memory-push';
import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ConnectionError } from '@/services/api/connection-error';
import {
  enterText,
  pickDateTime,
  pressControl,
  runExternally,
  selectOption,
} from '@/test/interactions';
import { createPhone, createWorld, launchApp } from '@/test/phone';

let server, anna, ben;
beforeEach(async () => {
  ({ server, anna, ben } = await createWorld());
});

const createEvent = (title, startAt, fields) =>
  anna.api.createEvent({ body: { title, startAt, kind: 'block', durationMin: 60, ...fields } });
const listEvents = async () => (await anna.api.listEvents({ query: {} })).items;

describe('Calendar', () => {
  test('a swipe moves to the next day', async () => {
    await createEvent('Climbing', '2027-01-16T17:00:00Z');
    await launchApp(createPhone(server, anna), '/calendar');
    await runExternally(() =>
      fireGestureHandler(getByGestureTestId('day-swipe'), [{ translationX: -120 }]),
    );
    expect(screen.getByRole('button', { name: /Climbing/ })).toHaveTextContent(
      /18:00–19:00 · Personal/,
    );
  });

  test("the date picker opens a meeting's day", async () => {
    await confirmMeeting(ben, await proposeMeeting(anna, [ben]));
    await launchApp(createPhone(server, anna), '/calendar');
    await pressControl('Fri, 15 Jan');
    await pickDateTime('Date', '2027-01-19T23:30');
    await pressControl('Show day');
    expect(screen.getByRole('button', { name: /Planning/ })).toHaveTextContent(
      /10:00–11:00 · Pora/,
    );
  });

  test('Upcoming covers the next 30 days', async () => {
    await createEvent('Day 30', '2027-02-13T12:00:00Z');
    await createEvent('Day 31', '2027-02-14T12:00:00Z');
    await launchApp(createPhone(server, anna), '/calendar');
    await pressControl('Upcoming', 'radio');
    expect(screen.getByText(/^Day \d/)).toHaveTextContent('Day 30');
  });
});

describe('Event Editor', () => {
  test("saves the picked wall time in the profile's zone", async () => {
    await launchApp(createPhone(server, anna), '/events');
    await enterText('Title', 'Focus');
    await pickDateTime('Date', '2027-03-28T12:00');
    await pickDateTime('Start time', '2021-01-15T09:30');
    await selectOption('Duration', '45 min');
    await selectOption('Kind', 'Meeting');
    await pressControl('Save');
    expect(await listEvents()).toMatchObject([
      { title: 'Focus', kind: 'meeting', startAt: '2027-03-28T07:30:00.000Z', durationMin: 45 },
    ]);
  });

  test('a save that is retried after a lost response makes one event', async () => {
    const dropResponseOnce = jest.fn().mockRejectedValueOnce(new ConnectionError('Response lost'));
    const createTransport = (token) => async (name, request) => {
      const response = await server.createTransport(token)(name, request);
      if (name === 'createEvent') await dropResponseOnce();
      return response;
    };
    await launchApp(createPhone(server, anna, { createTransport }), '/events');
    await enterText('Title', 'Focus');
    await pressControl('Save');
    await pressControl('Save');
    expect(await listEvents()).toMatchObject([{ title: 'Focus' }]);
  });

  describe('a reminder', () => {
    let phone;
    const listFireTimes = () =>
      phone.reminders.replaceReminders.mock.lastCall[0].map(({ fireAt }) =>
        new Date(fireAt).toISOString(),
      );
    beforeEach(async () => {
      const { id } = await createEvent('Dentist', '2027-01-20T09:00:00Z', { reminderMin: 10 });
      phone = await launchApp(
        createPhone(server, anna, { pushPermission: createMemoryPermission('granted', 'granted') }),
        `/events/${id}`,
      );
    });

    test('is scheduled before the event', () => {
      expect(listFireTimes()).toEqual(['2027-01-20T08:50:00.000Z']);
    });

    test('follows an edit', async () => {
      await selectOption('Remind me', '1 h before');
      await pressControl('Save');
      expect(listFireTimes()).toEqual(['2027-01-20T08:00:00.000Z']);
    });

    test('does not fire after the event is deleted', async () => {
      await pressControl('Delete event');
      await pressControl('Delete');
      expect(listFireTimes()).toEqual([]);
    });
  });
});

describe('Dashboard', () => {
  test('shows the next three items', async () => {
    for (const day of [14, 16, 17, 18, 19])
      await createEvent(`Item ${day}`, `2027-01-${day}T12:00:00Z`);
    await launchApp(createPhone(server, anna));
    expect(screen.getAllByText(/^Item/).map(({ props }) => props.children)).toEqual([
      'Item 16',
      'Item 17',
      'Item 18',
    ]);
  });

  test('has an empty state', async () => {
    await launchApp(createPhone(server, anna));
    expect(screen.getByText('No meetings yet. Set your availability to begin.')).toBeVisible();
  });

  test('shows a proposal as soon as it arrives', async () => {
    await launchApp(createPhone(server, anna));
    await runExternally(() => proposeMeeting(ben, [anna]));
    expect(screen.getByText('Awaiting your response')).toBeVisible();
  });

  test('counts pending invitations', async () => {
    await (
      await createUser(server, 'Dan Fox')
    ).api.createInvitation({ body: { channel: 'email', email: anna.email } });
    await launchApp(createPhone(server, anna));
    expect(screen.getByText('1 pending invitation')).toBeVisible();
  });

  test('the nudge opens next week when it is empty', async () => {
    await paintWeek(anna, []);
    await launchApp(createPhone(server, anna));
    await pressControl('Plan next week');
    expect(screen.getByText('18 – 24 Jan')).toBeVisible();
  });

  test("offers to switch to the device's zone", async () => {
    await launchApp(createPhone(server, anna, { getDeviceTimeZone: () => 'Asia/Tokyo' }));
    await pressControl('Switch time zone');
    expect((await anna.api.getProfile()).timeZone).toBe('Asia/Tokyo');
  });
});
