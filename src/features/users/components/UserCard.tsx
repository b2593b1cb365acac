import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getUserStatus, type UserStatus } from '../../../domain/users';
import { AppText, Avatar, Badge, Card } from '../../../shared/components';
import { spacing, type Tone } from '../../../theme';
import type { User } from '../../../types';

const STATUS_TONES: Record<UserStatus, Tone> = {
  active: 'success',
  invited: 'warning',
  deactivated: 'neutral',
};

interface UserCardProps {
  user: User;
}

export function UserCard({ user }: UserCardProps) {
  const { t } = useTranslation();
  const status = getUserStatus(user);
  return (
    <Card style={styles.card}>
      <Avatar
        name={user.name}
        size={64}
        tone={user.active ? undefined : 'neutral'}
      />
      <View style={styles.names}>
        <AppText variant="title" align="center">
          {user.name}
        </AppText>
        <AppText selectable color="secondaryText" align="center">
          {user.email}
        </AppText>
      </View>
      <Badge
        label={t(`users.statuses.${status}`)}
        tone={STATUS_TONES[status]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm },
  names: { alignSelf: 'stretch' },
});
