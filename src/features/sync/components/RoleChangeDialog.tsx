import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, useCurrentUser } from '../../../shared/hooks';

/** Opens a dialog when the user's role changes, because the navigator then removes the screens that the role may not open. */
export function RoleChangeDialog() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { role } = useCurrentUser();
  const previousRoleRef = useRef(role);
  useEffect(() => {
    if (role !== previousRoleRef.current) {
      previousRoleRef.current = role;
      confirm({
        title: t('sync.roleChange.title', { role: t(`enums.Role.${role}`) }),
        message: t('sync.roleChange.message'),
        icon: 'person-outline',
      });
    }
  }, [role, confirm, t]);
  return null;
}
