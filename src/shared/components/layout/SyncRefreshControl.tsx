import { RefreshControl, type ViewProps } from 'react-native';
import { useColors } from '../../../theme';
import { useSyncClient } from '../../hooks/contexts';
import { useSingleFlight } from '../../hooks/useSingleFlight';

/** Pull to sync. Android's ScrollView passes itself in through viewProps. */
export function SyncRefreshControl(viewProps: ViewProps) {
  const client = useSyncClient();
  const colors = useColors();
  const { run, isRunning } = useSingleFlight(() => client.requestSync());
  return (
    <RefreshControl
      {...viewProps}
      refreshing={isRunning}
      onRefresh={run}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
