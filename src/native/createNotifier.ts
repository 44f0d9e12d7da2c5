import notifee, {
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import type { Notifier } from '@src/services/device';
import { LIGHT_PALETTE } from '@src/theme/palettes';
import { createBufferedEmitter } from './createBufferedEmitter';

/** Also the notification's id, so that a new alert replaces an unread one. */
const CHANNEL_ID = 'yield-alert';

async function isAllowed({
  authorizationStatus,
}: NotificationSettings): Promise<boolean> {
  // On Android the user can block the channel alone. iOS has no channels and reports false.
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

/** Call it from the entry file, where notifee needs its background handler to be registered. */
export function createNotifier(): Notifier {
  const presses = createBufferedEmitter<void>();

  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      presses.emit();
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasPermission: async () =>
      isAllowed(await notifee.getNotificationSettings()),
    requestPermission: async () => isAllowed(await notifee.requestPermission()),
    async showNotification({ title, body, channelName }) {
      // Creating the channel again updates its name to the current language.
      await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
      await notifee.displayNotification({
        id: CHANNEL_ID,
        title,
        body,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          color: LIGHT_PALETTE.primary,
          // Without it, a tap does not open the app.
          pressAction: { id: 'default' },
          // The collapsed form would cut the threshold off.
          style: { type: AndroidStyle.BIGTEXT, text: body },
        },
      });
    },
    subscribeToPress(listener) {
      notifee
        .getInitialNotification()
        .then(notification => notification && presses.emit());
      return presses.subscribe(listener);
    },
  };
}
