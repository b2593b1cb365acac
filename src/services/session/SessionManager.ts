import { Mutex } from 'async-mutex';
import type { Session } from '../../types';
import { AuthenticatedClient, type Tokens } from '../api/AuthenticatedClient';
import { createApiClient, type ApiClient } from '../api/client';
import { signOut } from '../api/endpoints/auth.api';
import type { SyncServices } from '../device';
import type { Account } from '../sync/account';
import { SyncClient } from '../sync/SyncClient';
import { eraseStaleReplicas } from './staleReplicas';

const SERVER_URL_KEY = 'serverUrl';
/** The signed-in user's email. It outlasts an expired session, to fill in Sign in. */
const EMAIL_KEY = 'email';

export type SignOutReason = 'requested' | 'expired' | 'deactivated';

export type SessionState =
  | { status: 'restoring' }
  /** The keychain or the queue could not be read. Nothing has been overwritten. */
  | { status: 'unreadable' }
  | {
      status: 'signedOut';
      serverUrl: string;
      reason?: SignOutReason;
      email?: string | null;
    }
  | { status: 'signedIn'; client: SyncClient };

interface StoredSession {
  account: Account;
  tokens: Tokens;
}

/** Starts and ends sessions, and keeps the current one in the keychain. */
export class SessionManager {
  private state: SessionState = { status: 'restoring' };
  private email: string | null = null;
  private readonly listeners = new Set<() => void>();
  private readonly mutex = new Mutex();

  constructor(
    private readonly services: SyncServices,
    private readonly defaultServerUrl: string,
    readonly createClient: (serverUrl: string) => ApiClient = createApiClient,
  ) {}

  readonly getState = (): SessionState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resumes the stored session, if any. It needs no network. */
  restoreSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        const { [SERVER_URL_KEY]: serverUrl, [EMAIL_KEY]: email } =
          await this.services.storage.getMany([SERVER_URL_KEY, EMAIL_KEY]);
        this.email = email;
        // The iOS keychain outlives an uninstall. With no stored address, its session is an earlier install's.
        const secret = serverUrl
          ? await this.services.keychain.readSecret()
          : null;
        if (secret) {
          await this.openClient(JSON.parse(secret));
        } else {
          this.setState({
            status: 'signedOut',
            serverUrl: serverUrl ?? this.defaultServerUrl,
            email,
          });
          await eraseStaleReplicas(this.services.storage);
        }
      } catch {
        this.setState({ status: 'unreadable' });
      }
    });
  }

  /** Stops syncing and leaves the session stored, as when the app unmounts. */
  suspendSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { state } = this;
      this.setState({ status: 'restoring' });
      if (state.status === 'signedIn') {
        await state.client.stop({ erasesReplica: false });
      }
    });
  }

  async setServerUrl(serverUrl: string): Promise<void> {
    await this.services.storage.setMany({ [SERVER_URL_KEY]: serverUrl });
    this.setState({ status: 'signedOut', serverUrl });
  }

  /** Continues with the session that serverUrl returned for a sign-in, a setup or a code. */
  startSession(
    serverUrl: string,
    { access_token, refresh_token, user, company }: Session,
  ): Promise<void> {
    const session = {
      account: { serverUrl, companyId: company.id, userId: user.id },
      tokens: { access_token, refresh_token },
    };
    return this.mutex.runExclusive(async () => {
      await this.services.keychain.writeSecret(JSON.stringify(session));
      await this.services.storage.setMany({
        [SERVER_URL_KEY]: serverUrl,
        [EMAIL_KEY]: user.email,
      });
      this.email = user.email;
      await eraseStaleReplicas(this.services.storage, session.account);
      await this.openClient(session).catch(() =>
        this.setState({ status: 'unreadable' }),
      );
    });
  }

  /** Ends client's session. Its queue is kept; its replica and email are erased unless the session only expired. */
  endSession(client: SyncClient, reason: SignOutReason): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.state.status !== 'signedIn' || this.state.client !== client) {
        return;
      }
      const { serverUrl } = client.account;
      await this.services.keychain.deleteSecret();
      const isExpired = reason === 'expired';
      const email = isExpired ? this.email : null;
      this.setState({ status: 'signedOut', serverUrl, reason, email });
      if (reason === 'requested') {
        // Offline, the server's session is left to expire; its tokens are gone from this phone.
        signOut(
          this.createClient(serverUrl),
          client.api.tokens.refresh_token,
        ).catch(() => undefined);
      }
      try {
        await client.stop({ erasesReplica: !isExpired });
        if (!isExpired) {
          await this.services.storage.removeMany([EMAIL_KEY]);
        }
      } finally {
        // A token refresh that was in flight may have stored the session again.
        await this.services.keychain.deleteSecret();
      }
    });
  }

  private async openClient({ account, tokens }: StoredSession): Promise<void> {
    const api = new AuthenticatedClient(
      this.createClient(account.serverUrl),
      tokens,
      {
        onRefresh: newTokens =>
          this.services.keychain.writeSecret(
            JSON.stringify({ account, tokens: newTokens }),
          ),
        onRefusal: error => {
          // If the keychain fails here, the next refused request ends the session.
          this.endSession(
            client,
            error.code === 'account_deactivated' ? 'deactivated' : 'expired',
          ).catch(() => undefined);
        },
      },
    );
    const client: SyncClient = new SyncClient(account, api, this.services);
    await client.start();
    this.setState({ status: 'signedIn', client });
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
