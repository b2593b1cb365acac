import { useTranslation } from 'react-i18next';
import { AppText, Card, DetailRow, TextBox } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { joinLabels } from '../../../shared/utils';
import type { ReorderEntry } from '../hooks/useReorderList';
import { CommitmentFigures } from './CommitmentFigures';
import { ItemHeading } from './ItemHeading';

interface ReorderCardProps {
  entry: ReorderEntry;
  /** Without it, the quantity is read-only. */
  onChangeQuantity?(itemId: string, text: string): void;
}

export function ReorderCard({ entry, onChangeQuantity }: ReorderCardProps) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity, decimalSeparator } = useFormatter();
  const { item } = entry;
  const reorderAt = t('inventory.list.reorderAt', {
    level: formatNumber(item.reorder_level),
  });
  const showParsedQuantity = () => {
    const parsedText = entry.qty?.replace('.', decimalSeparator);
    if (parsedText && parsedText !== entry.text) {
      onChangeQuantity?.(item.id, parsedText);
    }
  };
  return (
    <Card>
      <ItemHeading
        item={item}
        subtitle={joinLabels(
          item.supplier ?? t('inventory.reorder.noSupplier'),
          reorderAt,
        )}
      >
        <AppText variant="amount" align="right">
          {formatQuantity(item.on_hand, item.unit)}
        </AppText>
        <AppText variant="secondary">{t('inventory.onHandCaption')}</AppText>
      </ItemHeading>
      <CommitmentFigures item={item} commitments={entry} />
      {onChangeQuantity ? (
        <TextBox
          key={item.id}
          label={t('inventory.reorder.quantity')}
          aria-label={`${t('inventory.reorder.quantity')}, ${item.name}`}
          inputMode="decimal"
          selectTextOnFocus
          suffix={item.unit}
          hint={
            entry.projectedQty.gt(item.reorder_level)
              ? t('inventory.reorder.covered')
              : undefined
          }
          value={entry.text}
          error={entry.error}
          onBlur={showParsedQuantity}
          onChangeText={text => onChangeQuantity(item.id, text)}
        />
      ) : (
        <DetailRow
          variant="plain"
          label={t('inventory.reorder.quantity')}
          value={formatQuantity(entry.suggestedQty, item.unit)}
        />
      )}
    </Card>
  );
}
