import type { AxiosRequestConfig } from 'axios';
import { createApiClient, type ApiClient } from '../../src/services/api/client';
import {
  hasErrorCode,
  RequestError,
} from '../../src/services/api/RequestError';
import type { NetworkService } from '../../src/services/device';
import type { PushResponse } from '../../src/types';
import type { History } from './History';
import type { Random } from './Random';

const FAULT_PROBABILITY = 0.16;
const FAULTS = [
  'lostRequest',
  'lostResponse',
  'concurrentDuplicate',
  'delayedDuplicate',
] as const;
/** Small pages let writes and faults fall between the pages of one pull. */
const PAGE_LIMITS = [100, 1000, 5000, 5000];

/** One device's connection to the real server. It records every push result in history. */
export class FaultyNetwork implements ApiClient, NetworkService {
  isOnline = true;
  isReliable = true;
  /** While true, the server refuses the access token. A refresh resets it. */
  isAccessTokenExpired = false;
  private readonly client: ApiClient;
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private readonly delayedRequests: AxiosRequestConfig[] = [];

  constructor(
    serverUrl: string,
    private readonly random: Random,
    private readonly history: History,
  ) {
    this.client = createApiClient(serverUrl);
  }

  subscribe(_serverUrl: string, listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }

  async request<Body>(config: AxiosRequestConfig): Promise<Body> {
    if (!this.isOnline) {
      throw new RequestError('unavailable');
    }
    switch (this.drawFault()) {
      case 'lostRequest':
        throw new RequestError('unavailable');
      case 'lostResponse':
        await this.sendAndDropResponse(config);
        throw new RequestError('unavailable');
      case 'concurrentDuplicate': {
        const duplicate = this.sendAndDropResponse(config);
        return this.sendRequest<Body>(config).finally(() => duplicate);
      }
      case 'delayedDuplicate':
        this.delayedRequests.push(config);
        return this.sendRequest(config);
      default:
        return this.sendRequest(config);
    }
  }

  /** Delivers the copies of earlier requests, after the requests that followed them. */
  async deliverDelayedRequests(): Promise<void> {
    for (const config of this.delayedRequests.splice(0)) {
      await this.sendAndDropResponse(config);
    }
  }

  private drawFault(): (typeof FAULTS)[number] | null {
    if (this.isReliable || !this.random.drawBoolean(FAULT_PROBABILITY)) {
      return null;
    }
    const fault = this.random.pickItem(FAULTS);
    this.history.counters.increment('faults', fault);
    return fault;
  }

  private async sendAndDropResponse(config: AxiosRequestConfig): Promise<void> {
    await Promise.allSettled([
      this.sendRequest({ ...config, signal: undefined }),
    ]);
  }

  private async sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const route = `${config.method ?? 'GET'} ${config.url}`;
    const headers = this.isAccessTokenExpired
      ? { ...config.headers, Authorization: 'Bearer expired' }
      : config.headers;
    const params =
      route === 'GET /sync'
        ? { ...config.params, limit: this.random.pickItem(PAGE_LIMITS) }
        : config.params;
    try {
      const body = await this.client.request({ ...config, headers, params });
      if (route === 'POST /sync') {
        const { results } = body as PushResponse;
        results.forEach(result => this.history.recordResult(result));
      } else if (route === 'POST /auth/refresh') {
        this.isAccessTokenExpired = false;
      }
      return body as Body;
    } catch (error) {
      if (hasErrorCode(error, 'internal_error')) {
        this.history.violations.push({
          invariant: 'noServerError',
          message: `${route} returned internal_error`,
        });
      }
      throw error;
    }
  }
}
