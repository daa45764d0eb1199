import { createStore } from 'zustand';
import { hasErrorCode, isUnconfirmed } from '../api/ApiError';
import { createApiClient, type ApiClient } from '../api/client';
import type { ConnectivityMonitor } from './ConnectivityMonitor';
import type { Credentials, Services } from '../types';
import { eraseAccountData } from './accountStorage';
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
    await eraseAccountData(
      this.services.keyValueStorage,
      credentials.accountId,
    );
    await this.services.tokenStorage.save(credentials);
    await this.startSession(credentials);
  }

  /** An expired session keeps its cache and queued writes for the account's next sign-in. */
  async signOut(reason: SignOutReason): Promise<void> {
    this.closeSession();
    this.store.setState({ session: undefined, signOutReason: reason });
    await this.services.tokenStorage.clear();
    if (reason !== 'expired') {
      await eraseAccountData(this.services.keyValueStorage);
    }
    await this.services.push.removeDisplayedMessages();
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
          this.signOut('expired').catch(
            this.services.crashReporter.reportError,
          );
        } else if (isUnconfirmed(error)) {
          this.connectivity.probeServer();
        }
      },
    });
  }
}
