import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { compareByName } from '../../../domain/ordering';
import { foldText, searchRows } from '../../../domain/search';
import { getUserStatus, USER_STATUSES } from '../../../domain/users';
import type { RowQuery } from '../../../services/sync';
import {
  Card,
  EmptyState,
  Fab,
  RecordList,
  Screen,
  SearchBar,
  type Action,
} from '../../../shared/components';
import { useRows } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import type { User } from '../../../types';
import { UserRow } from '../components/UserRow';

const getStatusIndex = (user: User) =>
  USER_STATUSES.indexOf(getUserStatus(user));

const BY_STATUS_AND_NAME: RowQuery<'users'> = {
  compare: (first, second) =>
    getStatusIndex(first) - getStatusIndex(second) ||
    compareByName(first, second),
};

export function UserListScreen({ navigation }: ScreenProps<'UserList'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const users = useRows('users', BY_STATUS_AND_NAME);
  const matches = searchRows(users, query, user =>
    foldText(`${user.name} ${user.email} ${t(`enums.Role.${user.role}`)}`),
  );
  const hasTeam = users.length > 1;
  const inviteAction: Action = {
    label: t('users.invite.title'),
    icon: 'person-add-outline',
    onPress: () => navigation.navigate('InviteUser'),
  };
  return (
    <Screen
      title={t('users.title')}
      headerContent={
        hasTeam && (
          <SearchBar
            isStandalone
            placeholder={t('users.search')}
            value={query}
            onChange={setQuery}
          />
        )
      }
    >
      <RecordList
        items={matches}
        renderItem={user => <UserRow user={user} />}
        getSectionTitle={user => t(`users.sections.${getUserStatus(user)}`)}
        header={
          !hasTeam && (
            <Card>
              <EmptyState
                icon="people-outline"
                title={t('users.empty.title')}
                message={t('users.empty.message')}
                action={inviteAction}
              />
            </Card>
          )
        }
        onClearFilters={query ? () => setQuery('') : undefined}
      />
      {hasTeam && <Fab {...inviteAction} icon="add" />}
    </Screen>
  );
}
