import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import { convertToRequestError, RequestError } from './RequestError';

const REQUEST_TIMEOUT_MS = 20_000;
export const TRANSFER_TIMEOUT_MS = 120_000;

export interface ApiClient {
  /** Returns the response body, or rejects with a RequestError. */
  request<Body>(config: AxiosRequestConfig): Promise<Body>;
}

/** Returns a client that sends no token. adapter replaces the platform's HTTP transport. */
export function createApiClient(
  serverUrl: string,
  adapter?: AxiosAdapter,
): ApiClient {
  const instance = axios.create({
    adapter,
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });
  return {
    async request<Body>(config: AxiosRequestConfig) {
      const response = await instance
        .request<Body>(config)
        .catch((error: unknown) => {
          throw convertToRequestError(error);
        });
      // A captive portal answers 200 with a page of its own; our server never sends text.
      const isText =
        typeof response.data === 'string' && response.status !== 204;
      if (
        isText ||
        String(response.headers['content-type']).startsWith('text/')
      ) {
        throw new RequestError('unavailable');
      }
      return response.data;
    },
  };
}

export async function downloadBytes(
  client: ApiClient,
  url: string,
  params?: Record<string, string>,
): Promise<Uint8Array> {
  return new Uint8Array(
    await client.request<ArrayBuffer>({
      url,
      params,
      responseType: 'arraybuffer',
      timeout: TRANSFER_TIMEOUT_MS,
    }),
  );
}
