import type { DataChange } from '../../services/cache/invalidation';
import type { EventSocketListeners } from '../../services/types';

/** The server's end of the live update socket. */
export class FakeEventSocket {
  /** Undefined while the app holds no socket. */
  listeners?: EventSocketListeners;

  readonly open = jest.fn(
    (_url: string, _token: string, listeners: EventSocketListeners) => {
      this.listeners = listeners;
      return () => {
        if (this.listeners === listeners) {
          this.listeners = undefined;
        }
      };
    },
  );

  sendEvent(change: DataChange) {
    this.listeners?.onMessage(JSON.stringify(change));
  }
}
