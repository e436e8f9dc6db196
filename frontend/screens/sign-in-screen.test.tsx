import { createLink, readLatestCode } from '@pora/dev/scenarios/users';
import { screen } from '@testing-library/react-native';
import { enterText, pressControl, runExternally } from '@/test/interactions';
import { createPhone, createWorld, launchApp } from '@/test/phone';

let server, anna;
beforeEach(async () => {
  ({ server, anna } = await createWorld());
});

const findProfile = (email) =>
  [...server.state.users.values()].find(({ profile }) => profile.email === email)?.profile;

async function signInByEmail() {
  await enterText('Email', ' Pat@Example.test ');
  await pressControl('Email me a code');
  await enterText('Code', readLatestCode(server, 'pat@example.test').replace(/^\d{3}/, '$& '));
}

test('a pasted code opens the Dashboard, which asks for a name', async () => {
  await launchApp(createPhone(server));
  await signInByEmail();
  expect(screen.getByText('What should people call you?')).toBeVisible();
});

test('a wrong code is reported', async () => {
  await launchApp(createPhone(server));
  await enterText('Email', 'pat@example.test');
  await pressControl('Email me a code');
  await enterText('Code', '000000');
  expect(screen.getByText(/That code is wrong/)).toBeVisible();
});

test('offline, it says that sign-in needs internet', async () => {
  const phone = await launchApp(createPhone(server));
  await runExternally(() => phone.isOnline.setValue(false));
  expect(screen.getByText('No connection. Sign-in needs internet.')).toBeVisible();
});

test('an unusable device zone is asked for', async () => {
  await launchApp(createPhone(server, null, { getDeviceTimeZone: () => null }));
  await enterText('Search by city', 'são paulo');
  await pressControl('Sao Paulo');
  await signInByEmail();
  expect(findProfile('pat@example.test').timeZone).toBe('America/Sao_Paulo');
});

test('a server without Google settings offers no Google button', async () => {
  await launchApp(createPhone(server));
  expect(screen.queryByText('Continue with Google')).toBeNull();
});

test('"Continue with Google" signs in', async () => {
  server.state.googleAccounts.set('google-code', { email: 'pat@gmail.com', isAuthoritative: true });
  await launchApp(createPhone(server));
  await pressControl('Continue with Google');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('an address that Google does not host is confirmed with a code', async () => {
  server.state.googleAccounts.set('google-code', {
    email: 'pat@example.test',
    isAuthoritative: false,
  });
  await launchApp(createPhone(server));
  await pressControl('Continue with Google');
  await enterText('Code', readLatestCode(server, 'pat@example.test'));
  expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('an invitation opened while signed out opens after sign-up', async () => {
  await launchApp(createPhone(server), `/invite/${(await createLink(anna)).token}`);
  await signInByEmail();
  expect(screen.getByText('Anna Nowak invites you to connect')).toBeVisible();
});

test.each([
  ['Privacy policy', 'What the server stores'],
  ['Terms of service', 'Fair use'],
])('%s can be read before sign-in', async (linkName, heading) => {
  await launchApp(createPhone(server));
  await pressControl(linkName);
  expect(screen.getByText(heading)).toBeVisible();
});
