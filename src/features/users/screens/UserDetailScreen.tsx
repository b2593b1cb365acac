import { useTranslation } from 'react-i18next';
import { getUserStatus } from '../../../domain/users';
import {
  Button,
  ListRow,
  Notice,
  RecordGate,
  RowGroup,
  Screen,
  ScrollBody,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import type { User } from '../../../types';
import { OpenTasksSection } from '../components/OpenTasksSection';
import { RoleRow } from '../components/RoleRow';
import { UserCard } from '../components/UserCard';
import { useUserActions } from '../hooks/useUserActions';
import { useUserActivity } from '../hooks/useUserActivity';

export function UserDetailScreen({ route }: ScreenProps<'UserDetail'>) {
  return (
    <RecordGate table="users" id={route.params.userId}>
      {user => <UserDetail user={user} />}
    </RecordGate>
  );
}

interface UserDetailProps {
  user: User;
}

function UserDetail({ user }: UserDetailProps) {
  const { t } = useTranslation();
  const activity = useUserActivity(user.id);
  const actions = useUserActions(user, activity);
  const isInvited = getUserStatus(user) === 'invited';
  const footer = user.active ? (
    <>
      {isInvited && (
        <Button
          icon="mail-outline"
          label={t('users.invite.resend')}
          onPress={actions.resendInvite}
        />
      )}
      <Button
        variant="dangerSecondary"
        label={t('users.deactivate.action')}
        onPress={actions.deactivateUser}
      />
    </>
  ) : (
    <Button label={t('users.reactivate')} onPress={actions.reactivateUser} />
  );
  return (
    <Screen title={t('enums.TableName.users')} footer={footer}>
      <ScrollBody isRefreshable>
        <UserCard user={user} />
        {isInvited && (
          <Notice
            icon="mail-unread-outline"
            message={t('users.invite.pending')}
          />
        )}
        {!user.active && (
          <Notice
            tone="neutral"
            icon="lock-closed-outline"
            message={t('users.deactivate.notice')}
          />
        )}
        <RowGroup>
          <RoleRow value={user.role} onChange={actions.setRole} />
          {!user.invite_pending && (
            <ListRow
              icon="cloud-done-outline"
              tone="neutral"
              title={t('users.lastSync.label')}
              subtitle={activity.lastSyncText}
            />
          )}
        </RowGroup>
        {activity.openTasks.length > 0 && (
          <OpenTasksSection tasks={activity.openTasks} />
        )}
      </ScrollBody>
    </Screen>
  );
}
