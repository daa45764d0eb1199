import { Linking } from 'react-native';
import type { Unsubscribe } from '../services/types';

type UrlListener = (url: string) => void;

/** Keeps a link that arrives before the account's navigation container mounts, as during sign-in. */
export class LinkReceiver {
  private pendingUrl: Promise<string | null> | string | null =
    Linking.getInitialURL();
  private listener: UrlListener | undefined;

  start(): Unsubscribe {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (this.listener) {
        this.listener(url);
      } else {
        this.pendingUrl = url;
      }
    });
    return () => subscription.remove();
  }

  /** Returns each URL once, so that the next account's container does not open it again. */
  async takePendingUrl(): Promise<string | null> {
    const url = this.pendingUrl;
    this.pendingUrl = null;
    return url;
  }

  subscribe(listener: UrlListener): Unsubscribe {
    this.listener = listener;
    return () => {
      this.listener = undefined;
    };
  }
}
