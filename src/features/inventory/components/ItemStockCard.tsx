import { useTranslation } from 'react-i18next';
import { isLowStock, isOverstocked } from '../../../domain/stockLevels';
import { Badge, Card, LabelledFigure } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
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
      <LabelledFigure variant="display" label={label} value={onHand}>
        {isLowStock(item) && (
          <Badge tone="warning" label={t('inventory.stockFilters.low')} />
        )}
        {isComplete && isOverstocked(item, commitments) && (
          <Badge tone="violet" label={t('inventory.stockFilters.overstock')} />
        )}
      </LabelledFigure>
      {isComplete && (
        <CommitmentFigures item={item} commitments={commitments} />
      )}
    </Card>
  );
}
