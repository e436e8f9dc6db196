import { confirmMeeting, proposeMeeting } from '@pora/dev/scenarios/meetings';
import { createMemoryPermission } from '@pora/dev/stand-ins/memory-push';
import { screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { advanceTime, pressControl, runExternally } from '@/test/interactions';
import { createPhone, createWorld, launchApp } from '@/test/phone';

let server, anna, ben;
beforeEach(async () => {
  ({ server, anna, ben } = await createWorld());
});

const createGrantedPhone = (user, overrides) =>
  createPhone(server, user, {
    pushPermission: createMemoryPermission('granted', 'granted'),
    ...overrides,
  });
const getRegisteredToken = ({ token }) => server.state.sessions.get(token).device?.token;

test('permission is not requested at launch', async () => {
  await launchApp(createPhone(server, ben));
  expect(getRegisteredToken(ben)).toBeUndefined();
});

test('a pending meeting offers notifications and then registers the device', async () => {
  const { pushDevice } = await launchApp(
    createPhone(server, anna),
    `/meetings/${(await proposeMeeting(anna, [ben])).id}`,
  );
  await pressControl('Turn on notifications');
  expect(getRegisteredToken(anna)).toBe(pushDevice.currentDevice.getValue().token);
});

test('a changed token is registered', async () => {
  const { pushDevice } = await launchApp(createGrantedPhone(ben));
  await runExternally(() =>
    pushDevice.currentDevice.setValue({ token: 'rotated', platform: 'ios' }),
  );
  expect(getRegisteredToken(ben)).toBe('rotated');
});

test("the organizer's push shows as a toast while the socket is down", async () => {
  const meeting = await proposeMeeting(anna, [ben]);
  await launchApp(createGrantedPhone(anna, { openSocket: () => () => {} }));
  await runExternally(() => confirmMeeting(ben, meeting));
  expect(screen.getByText('Meeting confirmed')).toBeOnTheScreen();
});

test('a repeated delivery shows no second toast', async () => {
  await launchApp(createGrantedPhone(ben));
  await runExternally(() => proposeMeeting(anna, [ben]));
  await advanceTime(6000);
  await runExternally(() => server.pushSender.sendPush(server.pushSender.pushes.at(-1)));
  expect(screen.queryByText('New meeting proposal')).toBeNull();
});

test('tapping a push opens its meeting', async () => {
  const { pushDevice } = await launchApp(createGrantedPhone(ben), '/settings');
  await runExternally(() => proposeMeeting(anna, [ben]));
  await runExternally(() =>
    pushDevice.incoming.emit({ message: server.pushSender.pushes.at(-1).message, wasTapped: true }),
  );
  expect(screen.getByTestId('meeting-summary')).toHaveTextContent(/Planning/);
});

test('the tap that launched the app opens its meeting', async () => {
  const { id } = await proposeMeeting(anna, [ben]);
  const phone = createGrantedPhone(ben);
  const onNotification = (handler) =>
    void handler({ message: { noticeId: id, path: `/meetings/${id}` }, wasTapped: true });
  await launchApp({
    ...phone,
    createPushService: (api) => ({ ...phone.createPushService(api), onNotification }),
  });
  expect(screen.getByTestId('meeting-summary')).toHaveTextContent(/Planning/);
});

describe('with permission denied', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchApp(
      createPhone(server, ben, { pushPermission: createMemoryPermission('denied', 'denied') }),
    );
    await runExternally(() => proposeMeeting(anna, [ben]));
  });

  test('the tab, bell and app icon badges still count', () => {
    expect(screen.getByLabelText('Meetings, 1 new')).toBeVisible();
    expect(screen.getByLabelText('Notifications, 1 new')).toBeVisible();
    expect(phone.pushDevice.badgeCount.getValue()).toBe(1);
  });

  test('opening a notice from the bell marks it read', async () => {
    await advanceTime(6000);
    await pressControl('Notifications, 1 new');
    await pressControl(/New meeting proposal/);
    expect(phone.pushDevice.badgeCount.getValue()).toBe(0);
  });

  test('Settings leads to the system settings', async () => {
    await pressControl('Settings');
    await pressControl('Open settings');
    expect(openSettings).toHaveBeenCalled();
  });
});
