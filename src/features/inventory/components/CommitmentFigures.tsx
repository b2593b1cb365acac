import { useTranslation } from 'react-i18next';
import {
  calculateProjectedStock,
  type StockCommitments,
} from '../../../domain/stockLevels';
import type { Item } from '../../../types';
import { QuantityFigures } from './QuantityFigures';

interface CommitmentFiguresProps {
  item: Item;
  commitments: StockCommitments;
}

export function CommitmentFigures({
  item,
  commitments,
}: CommitmentFiguresProps) {
  const { t } = useTranslation();
  const projectedQty = calculateProjectedStock(item, commitments);
  return (
    <QuantityFigures
      figures={[
        { label: t('inventory.figures.onOrder'), qty: commitments.onOrder },
        { label: t('inventory.figures.allocated'), qty: commitments.allocated },
        {
          label: t('inventory.figures.projected'),
          qty: projectedQty,
          color: projectedQty.lte(item.reorder_level) ? 'warning' : undefined,
        },
      ]}
    />
  );
}
