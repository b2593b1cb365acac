import type { BigSource } from 'big.js';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { useFormatter } from '../../hooks/contexts';
import { AppText } from './AppText';
import { Card } from './Card';
import { LabelledFigure } from './LabelledFigure';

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
      <LabelledFigure label={label} value={totalText}>
        {badge}
      </LabelledFigure>
      <AppText variant="secondary">{caption}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.md },
});
