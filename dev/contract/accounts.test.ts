import { expect, test } from 'vitest';
import {
  confirmMeeting,
  declineMeeting,
  proposeMeeting,
  readMeeting,
} from '../scenarios/meetings.ts';
import { createTeam, readLatestCode, signIn } from '../scenarios/users.ts';
import { describeContract } from './backends.ts';

describeContract((server) => {
  test("the first sign-in creates a profile from the device's zone and language", async () => {
    const { profile } = await signIn(server, {
      email: 'jan.kowalski+work@example.test',
      timeZone: 'Asia/Calcutta',
      locale: 'pl-PL',
    });
    expect(profile).toMatchObject({
      displayName: 'Jan Kowalski',
      hasCustomName: false,
      timeZone: 'Asia/Kolkata',
      locale: 'pl',
      workStart: 420,
      workEnd: 1260,
      blockFromBusy: true,
    });
  });

  test('letter case and spaces do not matter in the address or the code', async () => {
    const { id } = await signIn(server, { email: 'pat@example.test' });
    await server.publicApi.requestEmailCode({ body: { email: ' Pat@Example.test ' } });
    const code = readLatestCode(server, 'pat@example.test').replace(/^\d{3}/, '$& ');
    const body = { email: 'pat@example.test', code, timeZone: 'UTC', locale: 'en' };
    expect((await server.publicApi.verifyEmailCode({ body })).profile.id).toBe(id);
  });

  test('a code works once', async () => {
    const { email } = await signIn(server);
    const body = { email, code: readLatestCode(server, email), timeZone: 'UTC', locale: 'en' };
    await expect(server.publicApi.verifyEmailCode({ body })).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test('signing out revokes only that token', async () => {
    const phone = await signIn(server);
    const laptop = await signIn(server, { email: phone.email });
    await phone.api.signOut();
    await expect(phone.api.getProfile()).rejects.toMatchObject({ status: 401 });
    await expect(laptop.api.getProfile()).resolves.toMatchObject({ id: phone.id });
  });

  test('a profile update cannot change the address', async () => {
    const { api, email } = await signIn(server);
    expect(
      await api.updateProfile({ body: { email: 'other@example.test', theme: 'dark' } }),
    ).toMatchObject({ email, theme: 'dark' });
  });

  test('the working window must end after it starts', async () => {
    const { api } = await signIn(server);
    await expect(api.updateProfile({ body: { workEnd: 360 } })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('deletion ends the sign-in', async () => {
    const { api } = await signIn(server);
    await api.requestDeletion();
    await expect(api.getProfile()).rejects.toMatchObject({ status: 401 });
  });

  test('deletion removes the person from contact lists', async () => {
    const { anna, ben } = await createTeam(server);
    await anna.api.requestDeletion();
    expect((await ben.api.listContacts({ query: {} })).items).toEqual([]);
  });

  test('deletion cancels and anonymizes the meetings that the person organized', async () => {
    const { anna, ben } = await createTeam(server);
    const meeting = await proposeMeeting(anna, [ben]);
    await anna.api.requestDeletion();
    expect(await readMeeting(ben, meeting)).toMatchObject({
      status: 'cancelled',
      title: null,
      participants: [{ displayName: null }, {}],
    });
  });

  test('a meeting confirms when the only person yet to respond is deleted', async () => {
    const { anna, ben, cara } = await createTeam(server);
    const meeting = await confirmMeeting(ben, await proposeMeeting(anna, [ben, cara]));
    await cara.api.requestDeletion();
    expect(await readMeeting(anna, meeting)).toMatchObject({
      status: 'confirmed',
      participants: [{ userId: anna.id }, { userId: ben.id }],
    });
  });

  test("a participant's deletion leaves a meeting in progress as it is", async () => {
    const { anna, ben } = await createTeam(server);
    const meeting = await confirmMeeting(ben, await proposeMeeting(anna, [ben]));
    server.clock.setTime(meeting.startAt);
    await ben.api.requestDeletion();
    await server.runJobs();
    expect(await readMeeting(anna, meeting)).toMatchObject({
      status: 'confirmed',
      participants: [{}, { displayName: null }],
    });
  });

  test('a declined meeting is cancelled when only its organizer is left', async () => {
    const { anna, ben } = await createTeam(server);
    const meeting = await declineMeeting(ben, await proposeMeeting(anna, [ben]));
    await ben.api.requestDeletion();
    expect((await readMeeting(anna, meeting)).status).toBe('cancelled');
  });

  test('signing in after a deletion starts a new account', async () => {
    const { api, id, email } = await signIn(server);
    await api.requestDeletion();
    const returned = await signIn(server, { email });
    await server.runJobs();
    expect((await returned.api.getProfile()).id).not.toBe(id);
  });
});
