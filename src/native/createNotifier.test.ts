import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { createNotifier } from './createNotifier';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

it.each([
  ['authorized', AuthorizationStatus.AUTHORIZED, false, true],
  ['denied', AuthorizationStatus.DENIED, false, false],
  ['not determined', AuthorizationStatus.NOT_DETERMINED, false, false],
  [
    'authorized with a blocked channel',
    AuthorizationStatus.AUTHORIZED,
    true,
    false,
  ],
])(
  'reads the permission when %s',
  async (_name, authorizationStatus, isChannelBlocked, expectedPermission) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);

    expect(await createNotifier().hasPermission()).toBe(expectedPermission);
  },
);

it('displays on its own channel, with the small icon and a press action', async () => {
  await createNotifier().showNotification({
    title: 'Title',
    body: 'Body',
    channelName: 'Yield alert',
  });

  expect(notifee.createChannel).toHaveBeenCalledWith({
    id: 'yield-alert',
    name: 'Yield alert',
  });
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'Title',
    body: 'Body',
    android: {
      channelId: 'yield-alert',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
});

it.each([
  ['a press', EventType.PRESS, 1],
  ['a dismissal', EventType.DISMISSED, 0],
])(
  'after %s that precedes the subscription, reports only a press',
  async (_name, type, expectedCount) => {
    const notifier = createNotifier();
    const listener = jest.fn();
    await notifee.onBackgroundEvent.mock.lastCall[0]({ type });
    notifier.subscribeToPress(listener);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);

it('reports the press that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: {} });
  const listener = jest.fn();
  createNotifier().subscribeToPress(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledTimes(1);
});
