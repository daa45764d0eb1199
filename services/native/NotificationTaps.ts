import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { StoreApi } from 'zustand';
import { createPersistedStore } from '../../stores/createPersistedStore';
import type { KeyValueStorage, PushMessage, Unsubscribe } from '../types';

const MAX_STORED_ID_COUNT = 100;

interface TapHistory {
  messageIds: string[];
}

/**
 * Delivers each tap on a notification once. Android reports a launching tap both as an
 * event and as the initial notification, and again when it restores the app from Recents.
 */
export class NotificationTaps {
  private readonly history: Promise<StoreApi<TapHistory>>;
  private readonly listeners = new Set<(message: PushMessage) => void>();
  /** A tap that arrived before navigation was ready. */
  private pendingMessage?: PushMessage;

  constructor(storage: KeyValueStorage) {
    this.history = createPersistedStore<TapHistory>(storage, 'push/taps', {
      messageIds: [],
    });
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(event => this.handleEvent(event));
  }

  subscribe(listener: (message: PushMessage) => void): Unsubscribe {
    this.listeners.add(listener);
    this.deliverPendingMessage();
    // iOS always reports a launching tap as an event.
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(initial => this.handleTap(initial?.notification));
    }
    return () => {
      this.listeners.delete(listener);
    };
  }

  private async handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      await this.handleTap(detail.notification);
    }
  }

  private async handleTap(notification?: Notification): Promise<void> {
    const message = notification?.data as PushMessage | undefined;
    if (!message?.artistId) {
      return;
    }
    const history = await this.history;
    const { messageIds } = history.getState();
    if (messageIds.includes(message.id)) {
      return;
    }
    history.setState({
      messageIds: [...messageIds, message.id].slice(-MAX_STORED_ID_COUNT),
    });
    this.pendingMessage = message;
    this.deliverPendingMessage();
  }

  private deliverPendingMessage(): void {
    const message = this.pendingMessage;
    if (message && this.listeners.size > 0) {
      this.pendingMessage = undefined;
      this.listeners.forEach(listener => listener(message));
    }
  }
}
