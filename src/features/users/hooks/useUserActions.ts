import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { isLastAdmin } from '../../../domain/users';
import { getErrorCode } from '../../../services/api/RequestError';
import { buildUpdate } from '../../../services/sync';
import {
  useConfirm,
  useCurrentUser,
  useRows,
  useSaveChanges,
} from '../../../shared/hooks';
import { showToast } from '../../../shared/utils';
import type { Role, User } from '../../../types';
import { useSendInvite } from './useSendInvite';
import type { ActivitySummary } from './useUserActivity';

function describeDeactivation(
  { openTasks, lastSyncText }: ActivitySummary,
  t: TFunction,
): string {
  return [
    t('users.deactivate.tasks', { count: openTasks.length }),
    t('users.deactivate.lastSync', { time: lastSyncText }),
    '',
    t('users.deactivate.message'),
  ].join('\n');
}

export function useUserActions(user: User, activity: ActivitySummary) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const saveChanges = useSaveChanges();
  const sendInvite = useSendInvite();
  const isCurrentUser = useCurrentUser().id === user.id;
  const isOnlyAdmin = isLastAdmin(user, useRows('users'));

  const updateUser = (values: Partial<User>) =>
    saveChanges([buildUpdate('users', user, values)], {
      successMessage: t('common.saved'),
    });

  const showLastAdminRefusal = () =>
    confirm({
      title: t('users.lastAdmin.title', { name: user.name }),
      message: t('users.lastAdmin.message'),
      icon: 'shield-outline',
      tone: 'warning',
    });

  const confirmOwnRoleChange = () =>
    confirm({
      title: t('users.ownRole.title'),
      message: t('users.ownRole.message'),
      icon: 'shield-outline',
      tone: 'warning',
      confirmLabel: t('users.ownRole.confirm'),
    });

  const confirmDeactivation = () =>
    confirm({
      title: t('users.deactivate.title', { name: user.name }),
      message: user.invite_pending
        ? t('users.deactivate.inviteMessage')
        : describeDeactivation(activity, t),
      icon: 'person-remove-outline',
      tone: 'danger',
      confirmLabel: t('users.deactivate.action'),
    });

  const setRole = async (role: Role) => {
    if (role === user.role) {
      return;
    }
    if (isOnlyAdmin) {
      await showLastAdminRefusal();
    } else if (!isCurrentUser || (await confirmOwnRoleChange())) {
      await updateUser({ role });
    }
  };

  const deactivateUser = async () => {
    if (isOnlyAdmin) {
      await showLastAdminRefusal();
    } else if (await confirmDeactivation()) {
      await updateUser({ active: false });
    }
  };

  const resendInvite = () =>
    sendInvite({ name: user.name, email: user.email, role: user.role }).catch(
      error => showToast('error', t(`errors.${getErrorCode(error)}`)),
    );

  // Deactivation revoked a pending user's code. A new invite reactivates them with a new one.
  const reactivateUser = () =>
    user.invite_pending ? resendInvite() : updateUser({ active: true });

  return { setRole, deactivateUser, reactivateUser, resendInvite };
}
