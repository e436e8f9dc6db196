import { createLink, signIn } from '@pora/dev/scenarios/users';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../test/test-server.ts';

const server = setUpTestServer();
const acceptLink = ({ api }, { token }) =>
  api.acceptInvitation({ params: { token } }).then(
    () => 'accepted',
    ({ code }) => code,
  );

test('ten simultaneous accepts of a two-use link make exactly two contacts', async () => {
  const [inviter, ...invitees] = await Promise.all(
    Array.from({ length: 11 }, () => signIn(server)),
  );
  const link = await createLink(inviter, 2);

  const outcomes = await Promise.all(invitees.map((invitee) => acceptLink(invitee, link)));

  expect(outcomes.sort()).toEqual(['accepted', 'accepted', ...Array(8).fill('exhausted')]);
  expect((await inviter.api.listContacts({ query: {} })).items).toHaveLength(2);
});

test("two people accepting each other's links at once make one connection", async () => {
  const [anna, ben] = await Promise.all([signIn(server), signIn(server)]);
  const [annasLink, bensLink] = await Promise.all([createLink(anna), createLink(ben)]);

  const outcomes = await Promise.all([acceptLink(anna, bensLink), acceptLink(ben, annasLink)]);

  expect(outcomes.sort()).toEqual(['accepted', 'already_connected']);
  expect((await anna.api.listContacts({ query: {} })).items).toHaveLength(1);
});
