import { DAY_MS } from '@pora/core/time';
import { createLink, createUser, listEmailsTo } from '@pora/dev/scenarios/users';
import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { enterText, pressControl } from '@/test/interactions';
import { createPhone, createWorld, launchApp } from '@/test/phone';

let server, anna, ben, dan;
beforeEach(async () => {
  ({ server, anna, ben } = await createWorld());
  dan = await createUser(server, 'Dan Fox');
});

const listSentInvitations = async () => (await anna.api.listSentInvitations({ query: {} })).items;

describe('Contacts', () => {
  test('lists contacts with received and sent invitations', async () => {
    await dan.api.createInvitation({ body: { channel: 'email', email: anna.email } });
    await anna.api.createInvitation({ body: { channel: 'email', email: 'eve@example.test' } });
    await launchApp(createPhone(server, anna), '/contacts');
    for (const text of ['Dan Fox', 'Ben Carter', 'eve@example.test'])
      expect(screen.getByText(text)).toBeVisible();
  });

  test("shows a contact's week in my zone", async () => {
    await anna.api.updateProfile({ body: { timeZone: 'Europe/London' } });
    await launchApp(createPhone(server, anna), `/contacts/${ben.id}`);
    await pressControl('Next week');
    fireEvent(screen.getByTestId('week-grid'), 'layout', {
      nativeEvent: { layout: { width: 350, height: 340 } },
    });
    expect(screen.getByLabelText('Tuesday 09:00–11:00, Preferred')).toBeVisible();
  });

  test('removes a contact after a confirmation', async () => {
    await launchApp(createPhone(server, anna), `/contacts/${ben.id}`);
    await pressControl('Remove contact');
    await pressControl('Remove contact');
    expect(screen.getByText(/Carter|Diaz/)).toHaveTextContent('Cara Diaz');
  });
});

describe('Invite', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchApp(createPhone(server, anna), '/contacts/invite');
  });

  test('sends an email invitation', async () => {
    await enterText('Email address', 'Eve@Example.test');
    await pressControl('Send invitation');
    expect(listEmailsTo(server, 'eve@example.test')).toHaveLength(1);
  });

  test('refuses a use limit above 100', async () => {
    await pressControl('Link', 'radio');
    await enterText('Use limit', '101');
    await pressControl('Create link');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 100, or leave it empty.');
  });

  describe('a created link', () => {
    beforeEach(async () => {
      await pressControl('Link', 'radio');
      await enterText('Use limit', ' 2 ');
      await enterText('Days valid', '3');
      await pressControl('Create link');
    });

    test('has the chosen limit and expiry', () => {
      expect(screen.getByText('Uses: 0 of 2 · Expires 18 Jan')).toBeVisible();
    });

    test('can be copied', async () => {
      await pressControl('Copy');
      expect(setStringAsync).toHaveBeenCalledWith((await listSentInvitations())[0].url);
    });

    test('can be shared', async () => {
      await pressControl('Share');
      expect(phone.shareText).toHaveBeenCalledWith(
        expect.stringContaining((await listSentInvitations())[0].url),
      );
    });

    test('can be revoked', async () => {
      await pressControl('Revoke');
      await pressControl('Revoke');
      expect(await listSentInvitations()).toEqual([]);
    });
  });
});

describe('Accept Invite', () => {
  const openInvitation = (user, { token }) =>
    launchApp(createPhone(server, user), `/invite/${token}`);

  test('leads someone with no availability to the grid', async () => {
    await openInvitation(dan, await createLink(anna));
    await pressControl('Accept');
    expect(screen.getByRole('tab', { name: 'Availability' })).toBeSelected();
  });

  test('declining makes no contact', async () => {
    await openInvitation(dan, await createLink(anna));
    await pressControl('Decline');
    expect((await dan.api.listContacts({ query: {} })).items).toEqual([]);
  });

  test.each([
    ['This invite has expired', () => server.clock.advanceBy(8 * DAY_MS)],
    ['This invite has been revoked', ({ id }) => anna.api.revokeInvitation({ params: { id } })],
    [
      'This invite is used up',
      async ({ token }) =>
        (await createUser(server, 'Eve')).api.acceptInvitation({ params: { token } }),
    ],
    ['Already connected', ({ token }) => dan.api.acceptInvitation({ params: { token } })],
  ])('shows "%s"', async (message, invalidateLink) => {
    const link = await createLink(anna, 1);
    await invalidateLink(link);
    await openInvitation(dan, link);
    expect(screen.getByText(message)).toBeVisible();
  });
});
