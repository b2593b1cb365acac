import { useTranslation } from 'react-i18next';
import { compareByName } from '../../../domain/ordering';
import type { RowQuery } from '../../../services/sync';
import {
  useCurrentUser,
  useRow,
  useRows,
  useRowsBy,
} from '../../../shared/hooks';
import type { Employee } from '../../../types';

const BY_NAME: RowQuery<'employees'> = { compare: compareByName };

/** Returns every employee by name, archived ones included. */
export function useEmployees(): readonly Employee[] {
  return useRows('employees', BY_NAME);
}

export function useOwnEmployee(): Employee | undefined {
  return useRowsBy('employees', 'user_id', useCurrentUser().id)[0];
}

/** Returns the employee's position or, without one, the role of their user. */
export function usePositionLabel(
  employee: Employee | undefined,
): string | undefined {
  const { t } = useTranslation();
  const user = useRow('users', employee?.user_id);
  return employee?.position ?? (user && t(`enums.Role.${user.role}`));
}
