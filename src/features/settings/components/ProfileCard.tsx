import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, Card, StatusBadge } from '../../../shared/components';
import { useCompany, useCurrentUser } from '../../../shared/hooks';
import { spacing } from '../../../theme';

export function ProfileCard() {
  const user = useCurrentUser();
  const company = useCompany();
  return (
    <Card style={styles.card}>
      <Avatar name={user.name} size={52} tone="primary" />
      <View style={styles.content}>
        <View style={styles.names}>
          <AppText variant="cardTitle">{user.name}</AppText>
          <AppText variant="secondary">{company.name}</AppText>
        </View>
        <StatusBadge enumName="Role" value={user.role} tone="primary" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  names: { flexShrink: 1 },
});
