import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { ErrorCode } from '../../src/types';

/** A route handler throws it to answer with an ApiError. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly field?: string,
  ) {
    super(`Request refused with status ${status} and code ${code}`);
  }
}

export interface FakeRequest<Body = unknown> {
  /** The method and the path, such as "POST /sync". */
  route: string;
  body: Body;
  query: Record<string, string | null>;
  accessToken: string;
}

/** Returns a JSON body, the bytes of a file, or undefined for status 204. */
type RouteHandler<Body> = (request: FakeRequest<Body>) => unknown;

type ResponseContent = Pick<AxiosResponse, 'status' | 'data' | 'headers'>;

const CAPTIVE_PORTAL_RESPONSE = {
  status: 200,
  data: '<html><body>Accept the terms to continue</body></html>',
  headers: { 'content-type': 'text/html' },
};

export function createNetworkError(
  config: InternalAxiosRequestConfig,
): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** Routes axios requests to handlers in memory, with switches for the faults of a real network. */
export class FakeTransport {
  /** The time between handling a request and delivering its response. */
  delayMs = 0;
  /** Fails every request before it is handled. unavailable is status 503. */
  failure: 'network' | 'unavailable' | 'captivePortal' | null = null;
  /** The handled requests, in order. */
  readonly requests: FakeRequest[] = [];
  private readonly routes: { pattern: RegExp; handler: RouteHandler<never> }[] =
    [];
  private readonly droppedRoutes = new Set<string>();

  /** Adds or replaces a route, such as "GET /invoices/:id/pdf". */
  setRoute<Body>(route: string, handler: RouteHandler<Body>): void {
    this.routes.unshift({
      pattern: new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`),
      handler,
    });
  }

  /** Handles the next request to route, and fails it in place of its response. */
  dropNextResponse(route: string): void {
    this.droppedRoutes.add(route);
  }

  countRequests(route: string): number {
    return this.requests.filter(request => request.route === route).length;
  }

  /** Has the signature of an axios adapter. */
  async sendRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    if (this.failure === 'network') {
      throw createNetworkError(config);
    }
    const request = parseRequest(config);
    const response = {
      ...(await this.handleRequest(request)),
      statusText: '',
      config,
    };
    if (this.delayMs > 0) {
      await new Promise(resolve => {
        setTimeout(resolve, this.delayMs);
        config.signal?.addEventListener?.('abort', resolve);
      });
    }
    if (this.droppedRoutes.delete(request.route)) {
      throw createNetworkError(config);
    }
    if (response.status >= 400) {
      throw new AxiosError(
        `Request failed with status ${response.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  }

  private async handleRequest(request: FakeRequest): Promise<ResponseContent> {
    if (this.failure === 'captivePortal') {
      return CAPTIVE_PORTAL_RESPONSE;
    }
    if (this.failure === 'unavailable') {
      return encodeError(new HttpError(503, 'unavailable'));
    }
    this.requests.push(request);
    const route = this.routes.find(({ pattern }) =>
      pattern.test(request.route),
    );
    if (!route) {
      return encodeError(new HttpError(404, 'not_found'));
    }
    try {
      return encodeBody(
        200,
        await route.handler(request as FakeRequest<never>),
      );
    } catch (error) {
      if (error instanceof HttpError) {
        return encodeError(error);
      }
      throw error;
    }
  }
}

function parseRequest({
  method,
  url,
  data,
  params,
  headers,
}: InternalAxiosRequestConfig): FakeRequest {
  return {
    route: `${method?.toUpperCase()} ${url}`,
    body: typeof data === 'string' ? JSON.parse(data) : data,
    query: params ?? {},
    accessToken: String(headers.Authorization ?? '').replace('Bearer ', ''),
  };
}

function encodeError({
  status,
  code,
  message,
  field,
}: HttpError): ResponseContent {
  return encodeBody(status, { code, message, field });
}

function encodeBody(status: number, body: unknown): ResponseContent {
  if (body === undefined) {
    return { status: 204, data: '', headers: {} };
  }
  return body instanceof Uint8Array
    ? {
        status,
        data: body.buffer,
        headers: { 'content-type': 'application/octet-stream' },
      }
    : {
        status,
        data: JSON.stringify(body),
        headers: { 'content-type': 'application/json' },
      };
}
