import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { getIdBucketKey } from '../../../services/store/buckets';
import type { RejectedChange } from '../../../services/store/queueSlice';
import {
  useAppSelector,
  useFormatter,
  useLoadedTables,
} from '../../../shared/hooks';
import { useChangedRow } from './useChangedRow';

/** Says how much is on hand now, if rejection is for lack of stock. */
export function useStockMessage({
  change,
  code,
}: RejectedChange): string | undefined {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { editedRow } = useChangedRow(change);
  const itemId =
    code === 'insufficient_stock'
      ? (editedRow.item_id as string | undefined)
      : undefined;
  const reader = useLoadedTables(
    itemId ? ['items'] : [],
    itemId && getIdBucketKey(itemId),
  );
  const item = useAppSelector(() =>
    itemId ? reader.getRow('items', itemId) : undefined,
  );
  if (!item) {
    return undefined;
  }
  return Big(item.on_hand).gt(0)
    ? t('sync.error.stockLeft', {
        quantity: formatQuantity(item.on_hand, item.unit),
      })
    : t('sync.error.noStockLeft');
}
