import { isAxiosError } from 'axios';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { zApiError, type ErrorCode } from '../../types';

/** A failed request. The code is unavailable unless our server itself refused it. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly field?: string,
  ) {
    super(`Request failed with code ${code}`);
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ErrorCode[]
): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

function readErrorBody(error: unknown): unknown {
  const response = isAxiosError(error) ? error.response : undefined;
  const isBinaryJson =
    response?.config.responseType === 'arraybuffer' &&
    String(response.headers['content-type']).includes('json');
  return isBinaryJson
    ? JSON.parse(utf8toStringLoose(new Uint8Array(response.data)))
    : response?.data;
}

export function convertToRequestError(error: unknown): RequestError {
  const refusal = zApiError.safeParse(readErrorBody(error)).data;
  return new RequestError(refusal?.code ?? 'unavailable', refusal?.field);
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof RequestError ? error.code : 'internal_error';
}
