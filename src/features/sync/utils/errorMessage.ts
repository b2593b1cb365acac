import type { TFunction } from 'i18next';
import type { ErrorCode } from '../../../types';

/** A code that only a newer server knows gets the general message. */
export function getErrorMessage(code: ErrorCode, t: TFunction): string {
  return t([`errors.${code}`, 'errors.internal_error']);
}
