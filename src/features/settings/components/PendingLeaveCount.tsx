import { StyleSheet, View } from 'react-native';
import { isLeavePending } from '../../../domain/leave';
import { Badge, Icon } from '../../../shared/components';
import { useRows } from '../../../shared/hooks';
import { spacing } from '../../../theme';

const PENDING_LEAVE = { filter: isLeavePending };

/** The end of the HR entry: the number of undecided requests, if any, and a chevron. */
export function PendingLeaveCount() {
  const pendingCount = useRows('leave_requests', PENDING_LEAVE).length;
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
