import { useTranslation } from 'react-i18next';
import {
  confirmReset,
  requestReset,
} from '../../../services/api/endpoints/auth.api';
import { getErrorCode } from '../../../services/api/RequestError';
import { useAppForm } from '../../../shared/hooks';
import { showToast } from '../../../shared/utils';
import { zResetConfirmRequest, type ResetConfirmRequest } from '../../../types';
import { buildPasswordSchema } from '../utils/passwordSchema';
import { useAuthServer } from './useAuthServer';

export function useRedeemCodeForm(defaultEmail: string | null) {
  const { t } = useTranslation();
  const { api, startSession } = useAuthServer();
  const form = useAppForm(
    zResetConfirmRequest.extend({ password: buildPasswordSchema(t) }),
    {
      email: defaultEmail,
      code: null,
      password: null,
    },
  );
  const redeemCode = async (request: ResetConfirmRequest) =>
    startSession(await confirmReset(api, request));
  const resendResetCode = (email: string) =>
    requestReset(api, email).then(
      () => showToast('success', t('auth.reset.resent')),
      error => showToast('error', t(`errors.${getErrorCode(error)}`)),
    );
  return { form, redeemCode, resendResetCode };
}
