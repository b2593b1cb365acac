import type { User } from '../types';

/** In list order. */
export const USER_STATUSES = ['invited', 'active', 'deactivated'] as const;

export type UserStatus = (typeof USER_STATUSES)[number];

export function getUserStatus(user: User): UserStatus {
  if (!user.active) {
    return 'deactivated';
  }
  return user.invite_pending ? 'invited' : 'active';
}

export function isAdmin({ role }: Pick<User, 'role'>): boolean {
  return role === 'admin';
}

function isActiveAdmin(user: User): boolean {
  return isAdmin(user) && getUserStatus(user) === 'active';
}

/** True if user is the only admin among users who can sign in. An invited admin may never accept, and does not count. */
export function isLastAdmin(user: User, users: readonly User[]): boolean {
  return (
    isActiveAdmin(user) &&
    !users.some(other => other.id !== user.id && isActiveAdmin(other))
  );
}
