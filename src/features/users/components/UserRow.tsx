import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow } from '../../../shared/components';
import { useCurrentUser } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { User } from '../../../types';

interface UserRowProps {
  user: User;
}

export const UserRow = memo(({ user }: UserRowProps) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCurrentUser = useCurrentUser().id === user.id;
  return (
    <ListRow
      leading={
        <Avatar name={user.name} tone={user.active ? undefined : 'neutral'} />
      }
      title={isCurrentUser ? t('users.you', { name: user.name }) : user.name}
      subtitle={t(`enums.Role.${user.role}`)}
      recordId={user.id}
      onPress={() => navigation.navigate('UserDetail', { userId: user.id })}
    />
  );
});
