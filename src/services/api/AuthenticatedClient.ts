import type { AxiosRequestConfig } from 'axios';
import type { Session } from '../../types';
import type { ApiClient } from './client';
import { refreshSession } from './endpoints/auth.api';
import { hasErrorCode, type RequestError } from './RequestError';

export type Tokens = Pick<Session, 'access_token' | 'refresh_token'>;

interface SessionListener {
  /** Stores rotated tokens. They are used only after it resolves. */
  onRefresh(tokens: Tokens): Promise<void>;
  /** The server refused the refresh token. */
  onRefusal(error: RequestError): void;
}

/** Sends one session's bearer token, and refreshes it once for all the requests that find it expired. */
export class AuthenticatedClient implements ApiClient {
  private activeRefresh: Promise<void> | null = null;
  private readonly abortController = new AbortController();

  constructor(
    private readonly client: ApiClient,
    public tokens: Tokens,
    private readonly listener: SessionListener,
  ) {}

  async request<Body>(config: AxiosRequestConfig): Promise<Body> {
    const sentTokens = this.tokens;
    try {
      return await this.sendWithToken<Body>(config);
    } catch (error) {
      if (!isSessionRefusal(error)) {
        throw error;
      }
      if (this.tokens === sentTokens) {
        this.activeRefresh ??= this.refreshTokens();
        await this.activeRefresh;
      }
      return this.sendWithToken<Body>(config);
    }
  }

  /** Fails the requests in flight and all later ones. */
  close(): void {
    this.abortController.abort();
  }

  private send<Body>(config: AxiosRequestConfig): Promise<Body> {
    return this.client.request<Body>({
      ...config,
      signal: this.abortController.signal,
    });
  }

  private sendWithToken<Body>(config: AxiosRequestConfig): Promise<Body> {
    return this.send<Body>({
      ...config,
      headers: {
        ...config.headers,
        Authorization: `Bearer ${this.tokens.access_token}`,
      },
    });
  }

  private async refreshTokens(): Promise<void> {
    try {
      const { access_token, refresh_token } = await refreshSession(
        { request: config => this.send(config) },
        this.tokens.refresh_token,
      );
      await this.listener.onRefresh({ access_token, refresh_token });
      this.tokens = { access_token, refresh_token };
    } catch (error) {
      if (isSessionRefusal(error)) {
        this.listener.onRefusal(error);
      }
      throw error;
    } finally {
      this.activeRefresh = null;
    }
  }
}

function isSessionRefusal(error: unknown): error is RequestError {
  return hasErrorCode(error, 'unauthorized', 'account_deactivated');
}
