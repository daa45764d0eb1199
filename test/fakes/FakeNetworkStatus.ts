import type { NetworkStatus } from '../../services/types';

export class FakeNetworkStatus implements NetworkStatus {
  private hasNetwork = true;
  private readonly listeners = new Set<(hasNetwork: boolean) => void>();

  subscribe(listener: (hasNetwork: boolean) => void) {
    this.listeners.add(listener);
    listener(this.hasNetwork);
    return () => this.listeners.delete(listener);
  }

  setHasNetwork(hasNetwork: boolean) {
    this.hasNetwork = hasNetwork;
    this.listeners.forEach(listener => listener(hasNetwork));
  }
}
