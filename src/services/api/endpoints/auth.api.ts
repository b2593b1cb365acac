import type {
  CompanySetupRequest,
  ResetConfirmRequest,
  Session,
  SignInRequest,
} from '../../../types';
import type { ApiClient } from '../client';

export function setUpCompany(
  client: ApiClient,
  data: CompanySetupRequest,
): Promise<Session> {
  return client.request({ method: 'POST', url: '/companies', data });
}

export function signIn(
  client: ApiClient,
  data: SignInRequest,
): Promise<Session> {
  return client.request({ method: 'POST', url: '/auth/sign-in', data });
}

export function refreshSession(
  client: ApiClient,
  refreshToken: string,
): Promise<Session> {
  return client.request({
    method: 'POST',
    url: '/auth/refresh',
    data: { refresh_token: refreshToken },
  });
}

export function signOut(
  client: ApiClient,
  refreshToken: string,
): Promise<void> {
  return client.request({
    method: 'POST',
    url: '/auth/sign-out',
    data: { refresh_token: refreshToken },
  });
}

export function requestReset(client: ApiClient, email: string): Promise<void> {
  return client.request({
    method: 'POST',
    url: '/auth/reset-request',
    data: { email },
  });
}

export function confirmReset(
  client: ApiClient,
  data: ResetConfirmRequest,
): Promise<Session> {
  return client.request({ method: 'POST', url: '/auth/reset-confirm', data });
}
