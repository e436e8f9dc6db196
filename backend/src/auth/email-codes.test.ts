import { MINUTE_MS } from '@pora/core/time';
import { createAddress, readLatestCode } from '@pora/dev/scenarios/users';
import { expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../test/test-server.ts';

const server = setUpTestServer();

async function requestCode() {
  const email = createAddress();
  await server.publicApi.requestEmailCode({ body: { email } });
  const code = readLatestCode(server, email);
  return {
    email,
    code,
    wrongCode: code === '000000' ? '111111' : '000000',
    submitCode: (guess) =>
      server.publicApi.verifyEmailCode({
        body: { email, code: guess, timeZone: 'UTC', locale: 'en' },
      }),
  };
}

const submitInParallel = (count, submit) =>
  Promise.allSettled(Array.from({ length: count }, submit));

test('the fifth attempt can still succeed', async () => {
  const { code, wrongCode, submitCode } = await requestCode();
  await submitInParallel(4, () => submitCode(wrongCode));
  await expect(submitCode(code)).resolves.toHaveProperty('token');
});

test('parallel guesses get no more than five attempts', async () => {
  const { code, wrongCode, submitCode } = await requestCode();
  await submitInParallel(40, () => submitCode(wrongCode));
  expect(await server.runQuery('select max(attempt_count) from email_codes')).toEqual([{ max: 5 }]);
  await expect(submitCode(code)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('parallel uses of the right code sign in once', async () => {
  const { code, submitCode } = await requestCode();
  const results = await submitInParallel(5, () => submitCode(code));
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a code expires after ten minutes', async () => {
  const { code, submitCode } = await requestCode();
  server.clock.advanceBy(10 * MINUTE_MS);
  await expect(submitCode(code)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('neither the code nor its address is stored in the clear', async () => {
  const { email, code } = await requestCode();
  expect(await server.dumpTables()).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
});

test('a mail outage is reported to the caller', async () => {
  vi.spyOn(server.context.mailer, 'sendEmail').mockRejectedValue(new Error('Connection refused'));
  await expect(requestCode()).rejects.toMatchObject({ code: 'mail_unavailable' });
});

test('a failed resend leaves the previous code valid', async () => {
  const { email, code, submitCode } = await requestCode();
  vi.spyOn(server.context.mailer, 'sendEmail').mockRejectedValue(new Error('Connection refused'));
  await Promise.allSettled([server.publicApi.requestEmailCode({ body: { email } })]);
  await expect(submitCode(code)).resolves.toHaveProperty('token');
});
