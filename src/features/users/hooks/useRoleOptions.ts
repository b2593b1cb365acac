import { useTranslation } from 'react-i18next';
import type { SheetOption } from '../../../shared/components';
import { useEnumOptions } from '../../../shared/hooks';
import type { Role } from '../../../types';

/** Returns each role with what it may do. */
export function useRoleOptions(): SheetOption<Role>[] {
  const { t } = useTranslation();
  return useEnumOptions('Role').map(option => ({
    ...option,
    description: t(`users.roles.${option.value}`),
  }));
}
