import { createStore } from 'zustand';
import type {
  PushMessage,
  PushPermission,
  PushService,
  Unsubscribe,
} from '../services/types';

interface FakePushState {
  permission: PushPermission;
  /** The notifications in the stand-in's tray. */
  displayedMessages: PushMessage[];
}

/** Stands in for the system's notification permission and tray. */
export class FakePushService implements PushService {
  readonly store = createStore<FakePushState>(() => ({
    permission: 'granted',
    displayedMessages: [],
  }));
  private readonly tapListeners = new Set<(message: PushMessage) => void>();

  async register(): Promise<string | null> {
    return (await this.permission()) === 'granted'
      ? 'fake-push-device-token'
      : null;
  }

  async permission(): Promise<PushPermission> {
    return this.store.getState().permission;
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    this.tapListeners.add(listener);
    return () => {
      this.tapListeners.delete(listener);
    };
  }

  async displayMessage(message: PushMessage): Promise<void> {
    this.store.setState(({ displayedMessages }) => ({
      displayedMessages: [...displayedMessages, message],
    }));
  }

  /** The sample belongs to no artist, so a tap only dismisses it. */
  emitSampleAlert(): Promise<void> {
    return this.displayMessage({
      id: `sample-${Date.now()}`,
      artistId: '',
      title: 'Low Tide Radio is gone from Deezer',
      body: 'Sample alert. Missing on two checks in a row.',
    });
  }

  tapMessage(message: PushMessage): void {
    this.store.setState(({ displayedMessages }) => ({
      displayedMessages: displayedMessages.filter(
        ({ id }) => id !== message.id,
      ),
    }));
    if (message.artistId) {
      this.tapListeners.forEach(listener => listener(message));
    }
  }
}
