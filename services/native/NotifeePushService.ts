import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { lightPalette } from '../../theme/palettes';
import type {
  KeyValueStorage,
  PushMessage,
  PushPermission,
  PushService,
  Unsubscribe,
} from '../types';
import { NotificationTaps } from './NotificationTaps';

const DEVICE_TOKEN_KEY = 'push/deviceToken';
const PERMISSION_REQUESTED_KEY = 'push/permissionRequested';

const ALERT_CHANNEL = {
  id: 'alerts',
  name: 'Release alerts',
  description: 'When a release goes missing, changes or goes live.',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

export class NotifeePushService implements PushService {
  private readonly taps: NotificationTaps;

  constructor(private readonly storage: KeyValueStorage) {
    this.taps = new NotificationTaps(storage);
  }

  async register(): Promise<string | null> {
    if ((await this.permission()) !== 'granted') {
      await notifee.requestPermission();
    }
    await this.storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return (await this.permission()) === 'granted'
      ? this.loadDeviceToken()
      : null;
  }

  async permission(): Promise<PushPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      // Android also reports DENIED before the first request.
      const wasRequested = await this.storage.getItem(PERMISSION_REQUESTED_KEY);
      return wasRequested ? 'denied' : 'undetermined';
    }
    const isBlocked = await notifee.isChannelBlocked(ALERT_CHANNEL.id);
    return isBlocked ? 'denied' : 'granted';
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    return this.taps.subscribe(listener);
  }

  async displayMessage(message: PushMessage): Promise<void> {
    const body = escapeText(message.body);
    await notifee.createChannel(ALERT_CHANNEL);
    await notifee.displayNotification({
      // A message that is delivered again replaces its notification.
      id: message.id,
      title: escapeText(message.title),
      body,
      data: message,
      android: {
        channelId: ALERT_CHANNEL.id,
        smallIcon: 'ic_notification',
        color: lightPalette.accent,
        onlyAlertOnce: true,
        showTimestamp: true,
        pressAction: { id: 'default' },
        // Notifee rejects this style without text.
        ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      },
      ios: { sound: 'default', threadId: message.artistId },
    });
  }

  removeDisplayedMessages(): Promise<void> {
    return notifee.cancelDisplayedNotifications();
  }

  private async loadDeviceToken(): Promise<string> {
    const storedToken = await this.storage.getItem(DEVICE_TOKEN_KEY);
    if (storedToken) {
      return storedToken;
    }
    const token = createUuid();
    await this.storage.setItem(DEVICE_TOKEN_KEY, token);
    return token;
  }
}

/** On Android, Notifee parses notification text as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/\n/g, '<br>');
}
