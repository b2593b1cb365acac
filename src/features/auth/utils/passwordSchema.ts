import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { TFunction } from 'i18next';
import { zPassword } from '../../../types';

/** The limit of bcrypt. The generated schema can only count characters. */
const MAX_PASSWORD_BYTE_COUNT = 72;

export function buildPasswordSchema(t: TFunction) {
  return zPassword.refine(
    password => utf8fromStringLoose(password).length <= MAX_PASSWORD_BYTE_COUNT,
    t('auth.passwordTooLong'),
  );
}
