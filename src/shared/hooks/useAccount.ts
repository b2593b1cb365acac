import { useMemo } from 'react';
import { Permissions } from '../../domain/permissions';
import type { Company, User } from '../../types';
import { useAppSelector, useSyncClient } from './contexts';
import { useRow } from './useRows';

function requireRow<Row>(row: Row | undefined, table: string): Row {
  if (!row) {
    throw new Error(
      `The replica lacks the signed-in account's row of ${table}`,
    );
  }
  return row;
}

export function useCurrentUser(): User {
  return requireRow(useRow('users', useSyncClient().account.userId), 'users');
}

export function useCompany(): Company {
  return requireRow(
    useRow('companies', useSyncClient().account.companyId),
    'companies',
  );
}

export function usePermissions(): Permissions {
  const { role } = useCurrentUser();
  const tables = useAppSelector(state => state.replica.checkpoint?.permissions);
  return useMemo(() => new Permissions(role, tables ?? {}), [role, tables]);
}
