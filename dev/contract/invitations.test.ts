import { DAY_MS, MINUTE_MS } from '@pora/core/time';
import { beforeEach, expect, test } from 'vitest';
import { connectUsers, createLink, createUser, listEmailsTo, signIn } from '../scenarios/users.ts';
import { NEXT_WEEK } from '../stand-ins/clocks.ts';
import { describeContract } from './backends.ts';

const acceptInvitation = ({ api }, { token }) => api.acceptInvitation({ params: { token } });
const getAcceptanceError = (user, invitation) =>
  acceptInvitation(user, invitation).catch(({ code }) => code);

describeContract((server) => {
  let anna, ben, cara;
  const inviteByEmail = ({ email }) =>
    anna.api.createInvitation({ body: { channel: 'email', email } });

  beforeEach(async () => {
    [anna, ben, cara] = await Promise.all([
      createUser(server, 'Anna Nowak'),
      signIn(server),
      signIn(server),
    ]);
  });

  test('a link has a 32-character token under the public URL', async () => {
    expect((await createLink(anna)).url).toMatch(/^https:\/\/pora\.test\/invite\/[\w-]{32}$/);
  });

  test('accepting connects both people', async () => {
    await acceptInvitation(ben, await createLink(anna));
    expect((await anna.api.listContacts({ query: {} })).items).toMatchObject([{ id: ben.id }]);
    expect((await ben.api.listContacts({ query: {} })).items).toMatchObject([
      { id: anna.id, displayName: 'Anna Nowak' },
    ]);
  });

  test('"own_invite" takes precedence over "revoked"', async () => {
    const link = await createLink(anna);
    await anna.api.revokeInvitation({ params: { id: link.id } });
    expect(await getAcceptanceError(anna, link)).toBe('own_invite');
  });

  test('"revoked" takes precedence over "exhausted"', async () => {
    const link = await createLink(anna, 1);
    await acceptInvitation(ben, link);
    await anna.api.revokeInvitation({ params: { id: link.id } });
    expect(await getAcceptanceError(cara, link)).toBe('revoked');
  });

  test('"exhausted" takes precedence over "expired"', async () => {
    const link = await createLink(anna, 1);
    await acceptInvitation(ben, link);
    server.clock.advanceBy(7 * DAY_MS);
    expect(await getAcceptanceError(cara, link)).toBe('exhausted');
  });

  test('a link expires at expiresAt', async () => {
    const link = await createLink(anna);
    server.clock.setTime(link.expiresAt);
    expect(await getAcceptanceError(ben, link)).toBe('expired');
  });

  test('only a new connection spends a use', async () => {
    const link = await createLink(anna, 5);
    const params = { token: link.token };
    await cara.api.previewInvitation({ params });
    await cara.api.declineInvitation({ params });
    await acceptInvitation(ben, link);
    expect(await getAcceptanceError(ben, link)).toBe('already_connected');
    expect((await anna.api.listSentInvitations({ query: {} })).items).toMatchObject([{ uses: 1 }]);
  });

  test('an email invitation is mailed with its link', async () => {
    const { url } = await inviteByEmail({ email: ' New.Person@Example.test' });
    await server.runJobs();
    expect(listEmailsTo(server, 'new.person@example.test')).toMatchObject([
      { subject: 'Anna Nowak invites you to Pora', text: expect.stringContaining(url) },
    ]);
  });

  test('an email invitation works once, for whoever holds it', async () => {
    const invitation = await inviteByEmail(ben);
    await acceptInvitation(cara, invitation);
    expect(await getAcceptanceError(ben, invitation)).toBe('exhausted');
  });

  test('an addressee sees an email invitation in their list and badge', async () => {
    const { token } = await inviteByEmail(ben);
    expect((await ben.api.listReceivedInvitations({ query: {} })).items).toMatchObject([
      { token, inviterName: 'Anna Nowak' },
    ]);
    expect(await ben.api.getBadges()).toMatchObject({ pendingInvitationCount: 1 });
  });

  test("declining removes an email invitation from the addressee's list", async () => {
    const { token } = await inviteByEmail(ben);
    await ben.api.declineInvitation({ params: { token } });
    expect((await ben.api.listReceivedInvitations({ query: {} })).items).toEqual([]);
  });

  test('inviting an address twice keeps one invitation', async () => {
    await inviteByEmail(ben);
    await inviteByEmail(ben);
    expect(await ben.api.getBadges()).toMatchObject({ pendingInvitationCount: 1 });
  });

  test('removing a contact ends visibility in both directions', async () => {
    await connectUsers(anna, ben);
    await ben.api.removeContact({ params: { id: anna.id } });
    for (const [viewer, { id }] of [
      [anna, ben],
      [ben, anna],
    ]) {
      await expect(
        viewer.api.getContactWeek({ params: { id, weekStart: NEXT_WEEK } }),
      ).rejects.toMatchObject({ status: 404 });
    }
  });

  test('after a removal only a newer invitation reconnects the pair', async () => {
    const olderLink = await createLink(anna);
    await acceptInvitation(ben, olderLink);
    await anna.api.removeContact({ params: { id: ben.id } });
    expect(await getAcceptanceError(ben, olderLink)).toBe('revoked');

    server.clock.advanceBy(MINUTE_MS);
    expect(await acceptInvitation(ben, await createLink(anna))).toMatchObject({ id: anna.id });
  });

  test('the contact list is paged without gaps or repeats', async () => {
    await connectUsers(anna, ben, cara);
    const first = await anna.api.listContacts({ query: { limit: 1 } });
    const second = await anna.api.listContacts({ query: { limit: 1, cursor: first.nextCursor } });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([ben.id, cara.id].sort());
    expect(second.nextCursor).toBeUndefined();
  });
});
