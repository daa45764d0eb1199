import {
  focusManager,
  onlineManager,
  type QueryClient,
} from '@tanstack/react-query';
import {
  invalidateChangedQueries,
  type DataChange,
} from '../cache/invalidation';
import { getRetryDelayMs } from '../retryDelay';
import type { Services, Unsubscribe } from '../types';

/** Anything can have changed while the socket was closed. */
const CHANGES_AFTER_CONNECT: DataChange[] = [
  { topic: 'check' },
  { topic: 'push' },
];

/** A large roster is being checked at all times, and each event would refetch all of its artists. */
const OTHER_ARTIST_CHECK_DELAY_MS = 5_000;

/** Holds a WebSocket while the app is online and in the foreground, and refetches what its events name. */
export class LiveUpdates {
  private readonly listeners = new Set<(change: DataChange) => void>();
  private closeSocket?: Unsubscribe;
  private failureCount = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private pendingChanges: DataChange[] = [];
  private isRefetching = false;
  private deferredChanges: DataChange[] = [];
  private deferralTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly services: Pick<Services, 'apiUrl' | 'openEventSocket'>,
    private readonly token: string,
    private readonly queryClient: QueryClient,
    private readonly getCurrentArtistId: () => string | null,
  ) {}

  start(): Unsubscribe {
    const unsubscribeOnline = onlineManager.subscribe(() => this.reconnect());
    const unsubscribeFocus = focusManager.subscribe(() => this.reconnect());
    this.reconnect();
    return () => {
      unsubscribeOnline();
      unsubscribeFocus();
      this.disconnect();
      clearTimeout(this.deferralTimer);
    };
  }

  subscribe(listener: (change: DataChange) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  private reconnect(): void {
    this.disconnect();
    if (!onlineManager.isOnline() || !focusManager.isFocused()) {
      return;
    }
    const url = `${this.services.apiUrl.replace(/^http/, 'ws')}/events`;
    this.closeSocket = this.services.openEventSocket(url, this.token, {
      onOpen: () => {
        this.failureCount = 0;
        this.handleChanges(CHANGES_AFTER_CONNECT);
      },
      onMessage: text => this.handleEvent(JSON.parse(text)),
      onClose: () => this.handleClose(),
    });
  }

  private disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.closeSocket?.();
    this.closeSocket = undefined;
  }

  private handleClose(): void {
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(
      () => this.reconnect(),
      getRetryDelayMs(this.failureCount),
    );
    // A socket does not say why it closed. A request detects a revoked token or an unreachable server.
    this.queryClient.invalidateQueries(
      { queryKey: ['workspace'] },
      { cancelRefetch: false },
    );
  }

  private handleEvent(change: DataChange): void {
    const isOtherArtistCheck =
      change.topic === 'check' &&
      change.artistId !== undefined &&
      change.artistId !== this.getCurrentArtistId();
    if (isOtherArtistCheck) {
      this.deferChange(change);
    } else {
      this.handleChanges([change]);
    }
  }

  private deferChange(change: DataChange): void {
    if (this.deferredChanges.length === 0) {
      this.deferralTimer = setTimeout(
        () => this.handleChanges(this.deferredChanges.splice(0)),
        OTHER_ARTIST_CHECK_DELAY_MS,
      );
    }
    this.deferredChanges.push(change);
  }

  private handleChanges(changes: DataChange[]): void {
    this.listeners.forEach(listener =>
      changes.forEach(change => listener(change)),
    );
    this.pendingChanges.push(...changes);
    this.refetchChangedQueries();
  }

  /** Changes that arrive during a refetch share the next one. */
  private async refetchChangedQueries(): Promise<void> {
    if (this.isRefetching) {
      return;
    }
    this.isRefetching = true;
    while (this.pendingChanges.length > 0) {
      await invalidateChangedQueries(
        this.queryClient,
        this.pendingChanges.splice(0),
      );
    }
    this.isRefetching = false;
  }
}
