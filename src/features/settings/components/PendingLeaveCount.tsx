import { StyleSheet, View } from 'react-native';
import { Badge, Icon } from '../../../shared/components';
import { spacing } from '../../../theme';
import { usePendingLeaveCount } from '../../hr';

/** The end of the HR entry: the number of undecided requests, if any, and a chevron. */
export function PendingLeaveCount() {
  const pendingCount = usePendingLeaveCount();
  return (
    <View style={styles.row}>
      {pendingCount > 0 && (
        <Badge label={String(pendingCount)} tone="warning" />
      )}
      <Icon name="chevron-forward" size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
