import type { BigSource } from 'big.js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { useFormatter } from '../../hooks/contexts';
import { AppText } from './AppText';
import { Card } from './Card';

interface ListTotalCardProps {
  label: string;
  total: BigSource;
  caption: string;
  badge?: ReactNode;
}

/** The total of a filtered list, for a RecordList's header. */
export function ListTotalCard({
  label,
  total,
  caption,
  badge,
}: ListTotalCardProps) {
  const totalText = useFormatter().formatMoney(total);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View accessible role="group" aria-label={`${label}: ${totalText}`}>
          <AppText variant="secondary">{label}</AppText>
          <AppText variant="figure">{totalText}</AppText>
        </View>
        {badge}
      </View>
      <AppText variant="secondary">{caption}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
