import { createStore } from 'zustand';
import { hasErrorCode, isUnconfirmed } from '../api/ApiError';
import { createApiClient, type ApiClient } from '../api/client';
import { EMPTY_QUEUE_STATE } from '../queue/WriteQueue';
import type { Credentials, Services } from '../types';
import { eraseAccountData } from './accountStorage';
import type { ConnectivityMonitor } from './ConnectivityMonitor';
import { openSession, type Session } from './openSession';

export type SignOutReason = 'user' | 'expired' | 'deleted';

interface SessionState {
  session?: Session;
  /** Why the last session ended, for the sign-in screen. */
  signOutReason?: SignOutReason;
}

/** Starts and ends sessions, and decides what stays on the phone afterwards. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({}));
  /** For the routes that need no token. */
  readonly publicApi: ApiClient;

  constructor(
    private readonly services: Services,
    private readonly connectivity: ConnectivityMonitor,
  ) {
    this.publicApi = this.createClient();
  }

  async restoreSession(): Promise<void> {
    const credentials = await this.services.tokenStorage.load();
    if (credentials) {
      await this.startSession(credentials);
    }
  }

  async signIn(credentials: Credentials): Promise<void> {
    const { keyValueStorage, tokenStorage, crashReporter } = this.services;
    // A session reads only its own account's keys, so a failed erase exposes nothing.
    await eraseAccountData(keyValueStorage, credentials.accountId).catch(
      crashReporter.reportError,
    );
    await tokenStorage.save(credentials);
    await this.startSession(credentials);
  }

  /** An expired session keeps its cache and queued writes for the account's next sign-in. */
  async signOut(reason: SignOutReason): Promise<void> {
    const { keyValueStorage, tokenStorage, push, crashReporter } =
      this.services;
    this.closeSession();
    this.store.setState({ session: undefined, signOutReason: reason });
    // A failed step must skip neither the later steps nor the caller's revocation of the token.
    await tokenStorage.clear().catch(crashReporter.reportError);
    if (reason !== 'expired') {
      await eraseAccountData(keyValueStorage).catch(crashReporter.reportError);
    }
    await push.removeDisplayedMessages().catch(crashReporter.reportError);
  }

  discardUnreadableWrites(): void {
    const { session } = this.store.getState();
    if (session?.hasUnreadableWrites) {
      session.writeQueue.store.setState(EMPTY_QUEUE_STATE);
      this.store.setState({
        session: { ...session, hasUnreadableWrites: false },
      });
    }
  }

  closeSession(): void {
    this.store.getState().session?.close();
  }

  private async startSession(credentials: Credentials): Promise<void> {
    const session = await openSession(
      this.services,
      credentials,
      this.createClient(credentials.token),
    );
    this.closeSession();
    this.store.setState({ session, signOutReason: undefined });
  }

  private createClient(token?: string): ApiClient {
    return createApiClient(this.services, {
      token,
      onError: error => {
        // A late response to an earlier session must not end the current one.
        const isCurrentSession =
          token !== undefined && token === this.store.getState().session?.token;
        if (isCurrentSession && hasErrorCode(error, 'unauthorized')) {
          this.signOut('expired');
        } else if (isUnconfirmed(error)) {
          this.connectivity.probeServer();
        }
      },
    });
  }
}
