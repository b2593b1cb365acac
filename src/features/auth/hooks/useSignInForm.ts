import { signIn } from '../../../services/api/endpoints/auth.api';
import {
  useAppForm,
  useOnlineSubmit,
  useSingleFlight,
} from '../../../shared/hooks';
import { zEmail, zSignInRequest } from '../../../types';
import { useAuthServer } from './useAuthServer';

const credentialsSchema = zSignInRequest.extend({ email: zEmail });

export function useSignInForm() {
  const { api, expiredEmail, startSession } = useAuthServer();
  const form = useAppForm(credentialsSchema, {
    email: expiredEmail,
    password: null,
  });
  const { submitValues, failureMessage, isRetryable } = useOnlineSubmit(
    form,
    async credentials => startSession(await signIn(api, credentials)),
  );
  const submission = useSingleFlight(form.handleSubmit(submitValues));
  return { form, submission, failureMessage, isRetryable };
}
