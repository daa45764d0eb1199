import { createStore } from 'zustand';
import type {
  PushMessage,
  PushPermission,
  PushService,
  Unsubscribe,
} from '../services/types';
import { createSampleAlert } from './sampleAlert';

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

  async removeDisplayedMessages(): Promise<void> {
    this.store.setState({ displayedMessages: [] });
  }

  async displayMessage(message: PushMessage): Promise<void> {
    this.store.setState(({ displayedMessages }) => ({
      displayedMessages: [...displayedMessages, message],
    }));
  }

  emitSampleAlert(): Promise<void> {
    return this.displayMessage(createSampleAlert());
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
