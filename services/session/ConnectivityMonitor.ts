import { onlineManager } from '@tanstack/react-query';
import { createApiClient } from '../api/client';
import type { Services, Unsubscribe } from '../types';

const PROBE_INTERVAL_MS = 5_000;

/** Tells `onlineManager` whether the phone has a network and the server answers. */
export class ConnectivityMonitor {
  private hasNetwork = true;
  private isServerReachable = true;
  private isStarted = false;
  private isProbing = false;
  private probeTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly services: Services) {}

  start(): Unsubscribe {
    this.isStarted = true;
    const unsubscribe = this.services.networkStatus.subscribe(hasNetwork => {
      this.hasNetwork = hasNetwork;
      this.publishStatus();
      if (!this.isServerReachable) {
        this.probeServer();
      }
    });
    return () => {
      this.isStarted = false;
      clearTimeout(this.probeTimer);
      unsubscribe();
    };
  }

  /** Requests `/healthz` after an unanswered request, and repeats that until the server responds. */
  async probeServer(): Promise<void> {
    if (!this.isStarted || !this.hasNetwork || this.isProbing) {
      return;
    }
    clearTimeout(this.probeTimer);
    this.isProbing = true;
    try {
      await createApiClient(this.services).get('/healthz');
      this.isServerReachable = true;
    } catch {
      this.isServerReachable = false;
      this.probeTimer = setTimeout(() => this.probeServer(), PROBE_INTERVAL_MS);
    }
    this.isProbing = false;
    this.publishStatus();
  }

  private publishStatus(): void {
    // `onlineManager` is global, and Android starts a new monitor with each activity.
    if (this.isStarted) {
      onlineManager.setOnline(this.hasNetwork && this.isServerReachable);
    }
  }
}
