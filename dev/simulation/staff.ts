import type { Role, User } from '../../src/types';

const VARIABLE_USER_PREFIX = 'variable';

/** The users besides the admin. A name is the local part of the user's email. */
export const STAFF: readonly { name: string; role: Role }[] = [
  { name: 'manager1', role: 'project_manager' },
  { name: 'manager2', role: 'project_manager' },
  { name: 'technician1', role: 'technician' },
  { name: 'technician2', role: 'technician' },
  { name: 'sales', role: 'sales' },
  { name: 'store', role: 'store' },
  { name: 'accountant', role: 'accountant' },
  { name: 'hr', role: 'hr' },
  { name: `${VARIABLE_USER_PREFIX}1`, role: 'accountant' },
  { name: `${VARIABLE_USER_PREFIX}2`, role: 'store' },
];

/** Only these users change role or are deactivated, so that every role keeps a device. */
export function hasVariableRole(user: Pick<User, 'email'>): boolean {
  return user.email.startsWith(VARIABLE_USER_PREFIX);
}
