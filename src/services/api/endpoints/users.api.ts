import type { InviteRequest, User, UserActivity } from '../../../types';
import type { ApiClient } from '../client';

export function inviteUser(
  client: ApiClient,
  data: InviteRequest,
): Promise<User> {
  return client.request({ method: 'POST', url: '/users/invite', data });
}

export function getUserActivity(
  client: ApiClient,
  userId: string,
): Promise<UserActivity> {
  return client.request({ url: `/users/${userId}/activity` });
}
