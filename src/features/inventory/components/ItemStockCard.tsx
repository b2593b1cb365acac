import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLowStock, isOverstocked } from '../../../domain/stockLevels';
import { AppText, Badge, Card } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { spacing } from '../../../theme';
import type { Item } from '../../../types';
import { useStockCommitments } from '../hooks/useStockCommitments';
import { CommitmentFigures } from './CommitmentFigures';

interface ItemStockCardProps {
  item: Item;
}

export function ItemStockCard({ item }: ItemStockCardProps) {
  const { t } = useTranslation();
  const { getCommitments, isComplete } = useStockCommitments();
  const commitments = getCommitments(item.id);
  const label = t('inventory.figures.onHand');
  const onHand = useFormatter().formatQuantity(item.on_hand, item.unit);
  return (
    <Card>
      <View style={styles.row}>
        <View
          accessible
          role="group"
          aria-label={`${label}: ${onHand}`}
          style={styles.figure}
        >
          <AppText variant="secondary">{label}</AppText>
          <AppText variant="display">{onHand}</AppText>
        </View>
        {isLowStock(item) && (
          <Badge tone="warning" label={t('inventory.stockFilters.low')} />
        )}
        {isComplete && isOverstocked(item, commitments) && (
          <Badge tone="violet" label={t('inventory.stockFilters.overstock')} />
        )}
      </View>
      {isComplete && (
        <CommitmentFigures item={item} commitments={commitments} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  figure: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});
