import { DAY_MS } from '@pora/core/time';
import {
  confirmMeeting,
  declineMeeting,
  proposeMeeting,
  readMeeting,
} from '@pora/dev/scenarios/meetings';
import { connectUsers, createUser, paintWeek } from '@pora/dev/scenarios/users';
import { screen, within } from '@testing-library/react-native';
import { enterText, pickDateTime, pressControl, runExternally } from '@/test/interactions';
import { createPhone, createWorld, launchApp } from '@/test/phone';

let server, anna, ben, cara;
beforeEach(async () => {
  ({ server, anna, ben, cara } = await createWorld());
});

const getSummary = () => screen.getByTestId('meeting-summary');

async function fillSearchForm(...participantNames) {
  const phone = await launchApp(createPhone(server, anna), '/meetings/new');
  await enterText('Title', 'Kickoff');
  for (const name of participantNames) await pressControl(name, 'checkbox');
  return phone;
}

describe('New Meeting', () => {
  test('shows field errors in place', async () => {
    await launchApp(createPhone(server, anna), '/meetings/new');
    await pressControl('Find times');
    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Enter a title of 1 to 120 characters.',
      'Choose 1 to 20 people.',
    ]);
  });

  test('refuses a range that ends before it starts', async () => {
    await fillSearchForm('Ben Carter');
    await pickDateTime('From', '2027-02-05T12:00');
    await pressControl('Find times');
    expect(screen.getByRole('alert')).toHaveTextContent(/end on or after the start/);
  });

  test('keeps the input when offline', async () => {
    const phone = await fillSearchForm('Ben Carter');
    await runExternally(() => phone.isOnline.setValue(false));
    await pressControl('Find times');
    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kickoff');
  });

  test('finds a contact regardless of case and accents', async () => {
    await connectUsers(
      anna,
      await createUser(server, 'Łukasz Żak'),
      await createUser(server, 'Dan Fox'),
    );
    await fillSearchForm();
    await enterText('Search contacts', ' ZAK lukasz');
    expect(screen.getByRole('checkbox')).toHaveTextContent(/Łukasz Żak/);
  });

  test('asks before a typed title is discarded', async () => {
    await fillSearchForm();
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('Suggestions', () => {
  test("shows the score and a participant's local time", async () => {
    await ben.api.updateProfile({ body: { timeZone: 'Asia/Kolkata' } });
    await fillSearchForm('Ben Carter');
    await pressControl('Find times');
    expect(screen.getAllByTestId('suggestion')[0]).toHaveTextContent(
      /10:00–11:00.*16 of 16.*Tue 14:30, Kolkata · Ben Carter/,
    );
  });

  test('proposes the chosen time after one confirmation', async () => {
    await fillSearchForm('Ben Carter');
    await pressControl('Find times');
    await pressControl(/11:00–12:00/);
    await pressControl('Send proposal');
    expect(getSummary()).toHaveTextContent(
      /Pending1 of 2 confirmedKickoffTuesday, 19 January11:00–12:00/,
    );
  });

  test('offers to search without the person who has no marks', async () => {
    await paintWeek(cara, []);
    await fillSearchForm('Ben Carter', 'Cara Diaz');
    await pressControl('Find times');
    await pressControl('Without Cara Diaz');
    expect(screen.getAllByTestId('suggestion')).toHaveLength(2);
  });

  test('refreshes when the chosen time no longer fits', async () => {
    await fillSearchForm('Ben Carter');
    await pressControl('Find times');
    await paintWeek(ben, ['Tue 11:00-12:00 P']);
    await pressControl(/10:00–11:00/);
    await pressControl('Send proposal');
    expect(screen.getByTestId('suggestion')).toHaveTextContent(/11:00–12:00/);
  });
});

describe('Meeting Detail', () => {
  const openMeeting = (user, { id }, overrides) =>
    launchApp(createPhone(server, user, overrides), `/meetings/${id}`);

  test('confirms', async () => {
    await openMeeting(ben, await proposeMeeting(anna, [ben]));
    await pressControl('Confirm');
    expect(getSummary()).toHaveTextContent(/Confirmed2 of 2 confirmed/);
  });

  test('asks before confirming over a clash', async () => {
    const meeting = await proposeMeeting(anna, [ben]);
    await paintWeek(ben, []);
    await openMeeting(ben, meeting);
    await pressControl('Confirm');
    expect((await readMeeting(anna, meeting)).status).toBe('pending');
    await pressControl('Confirm anyway');
    expect((await readMeeting(anna, meeting)).status).toBe('confirmed');
  });

  test('warns the organizer by name', async () => {
    const meeting = await proposeMeeting(anna, [ben]);
    await paintWeek(ben, []);
    await openMeeting(anna, meeting);
    expect(screen.getByText('May no longer be free at this time: Ben Carter.')).toBeVisible();
  });

  test('shows the present state after an answer to a meeting that has changed', async () => {
    const meeting = await proposeMeeting(anna, [ben]);
    await openMeeting(ben, meeting, { openSocket: () => () => {} });
    await anna.api.cancelMeeting({ params: { id: meeting.id } });
    await pressControl('Confirm');
    expect(within(getSummary()).getByText('Cancelled')).toBeVisible();
  });

  test('labels the declined time among the new suggestions', async () => {
    await openMeeting(anna, await declineMeeting(ben, await proposeMeeting(anna, [ben])));
    await pressControl('Reschedule');
    await pressControl('Find times');
    expect(screen.getAllByTestId('suggestion')[0]).toHaveTextContent(/the time that was declined/);
  });

  test('reschedules through the prefilled form', async () => {
    const meeting = await declineMeeting(ben, await proposeMeeting(anna, [ben]));
    await openMeeting(anna, meeting);
    await pressControl('Reschedule');
    await pressControl('Find times');
    await pressControl(/11:00–12:00/);
    await pressControl('Send proposal');
    expect((await readMeeting(ben, meeting)).replacedById).not.toBeNull();
  });

  test("shows the profile's zone, not the device's", async () => {
    const meeting = await proposeMeeting(anna, [ben]);
    await ben.api.updateProfile({ body: { timeZone: 'Asia/Tokyo' } });
    await openMeeting(ben, meeting, { getDeviceTimeZone: () => 'Europe/Berlin' });
    expect(getSummary()).toHaveTextContent(/18:00–19:00/);
  });
});

describe('Meetings tab', () => {
  test('groups active meetings by what they wait for', async () => {
    await proposeMeeting(ben, [anna]);
    await proposeMeeting(anna, [cara]);
    await declineMeeting(ben, await proposeMeeting(anna, [ben]));
    await confirmMeeting(cara, await proposeMeeting(anna, [cara]));
    await launchApp(createPhone(server, anna), '/meetings');
    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
    expect(headings).toEqual(
      expect.arrayContaining([
        'Awaiting your response',
        'Awaiting others',
        'Declined',
        'Confirmed',
      ]),
    );
  });

  describe('History', () => {
    beforeEach(async () => {
      await proposeMeeting(anna, [ben], { title: 'With Ben' });
      await confirmMeeting(cara, await proposeMeeting(anna, [cara], { title: 'With Cara' }));
      server.clock.advanceBy(7 * DAY_MS);
      await launchApp(createPhone(server, anna), '/meetings');
      await pressControl('History', 'radio');
    });

    test('labels a meeting that ended while pending', () => {
      expect(screen.getByRole('button', { name: /With Ben/ })).toHaveTextContent(/Not confirmed/);
    });

    test('filters by contact', async () => {
      await pressControl(/^Filter by contact/);
      await pressControl('Cara Diaz');
      expect(screen.getByText(/^With /)).toHaveTextContent('With Cara');
    });

    test('schedules a finished meeting again with the same people', async () => {
      await pressControl(/With Cara/);
      await pressControl('Schedule again');
      expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Cara Diaz/);
    });
  });
});
