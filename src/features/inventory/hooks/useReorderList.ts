import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateOrderTotals } from '../../../domain/purchaseOrders';
import {
  groupIntoOrders,
  listReorderSuggestions,
  type ReorderSuggestion,
} from '../../../domain/reorder';
import { parseTypedNumber } from '../../../domain/typedNumbers';
import { buildInsert, buildUpdate } from '../../../services/sync';
import { useDiscardGuard } from '../../../shared/components';
import {
  useFormatter,
  usePermissions,
  useRows,
  useSaveAndClose,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { describeIssue } from '../../../shared/utils';
import { zName, zQuantity } from '../../../types';
import { isPositiveQuantity } from '../utils/formValidation';
import { ITEMS_BY_NAME } from './useItemList';
import { useStockCommitments } from './useStockCommitments';

export interface ReorderEntry extends ReorderSuggestion {
  id: string;
  /** The quantity as typed, or the suggestion. */
  text: string;
  /** Undefined while text is not a valid quantity. */
  qty: string | undefined;
  error: string | undefined;
}

export function useReorderSuggestions(): ReorderSuggestion[] {
  const items = useRows('items', ITEMS_BY_NAME);
  const { getCommitments } = useStockCommitments();
  return useMemo(
    () => listReorderSuggestions(items, getCommitments),
    [items, getCommitments],
  );
}

/** The list recycles its cards, so the typed text is kept here by item ID instead of in form fields. */
export function useReorderList() {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatter();
  const navigation = useAppNavigation();
  const saveAndClose = useSaveAndClose();
  const suggestions = useReorderSuggestions();
  const [typedQuantities, setTypedQuantities] = useState<
    Partial<Record<string, string>>
  >({});
  const [fallbackSupplier, setFallbackSupplier] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  useDiscardGuard(
    Object.keys(typedQuantities).length > 0 || fallbackSupplier !== '',
  );

  const validateValue = (
    schema: typeof zQuantity | typeof zName,
    value: string | null,
  ) => schema.safeParse(value, { error: issue => describeIssue(issue, t) });

  const entries = suggestions.map((suggestion): ReorderEntry => {
    const { id } = suggestion.item;
    const text =
      typedQuantities[id] ??
      suggestion.suggestedQty.replace('.', decimalSeparator);
    const { data, error } = validateValue(
      zQuantity,
      parseTypedNumber(text || '0', decimalSeparator) ?? text,
    );
    return {
      ...suggestion,
      id,
      text,
      qty: data,
      error: error?.issues[0].message,
    };
  });
  const requests = entries.flatMap(({ item, qty = null }) =>
    isPositiveQuantity(qty)
      ? { item, qty, supplier: item.supplier ?? fallbackSupplier.trim() }
      : [],
  );
  const orders = groupIntoOrders(requests);
  const fallbackRequests = requests.filter(({ item }) => !item.supplier);
  const supplierError =
    fallbackRequests.length > 0
      ? validateValue(zName, fallbackSupplier.trim() || null).error?.issues[0]
          .message
      : undefined;
  const hasErrors =
    Boolean(supplierError) || entries.some(entry => entry.error);

  const createOrders = async () => {
    setIsSubmitted(true);
    if (hasErrors || !navigation.isFocused()) {
      return;
    }
    const orderChanges = orders.map(order =>
      buildInsert('purchase_orders', order),
    );
    const supplierChanges = fallbackRequests.map(({ item, supplier }) =>
      buildUpdate('items', item, { supplier }),
    );
    await saveAndClose([...orderChanges, ...supplierChanges], {
      successMessage: t('inventory.reorder.created', { count: orders.length }),
      nextRoute:
        orderChanges.length === 1
          ? {
              name: 'PurchaseOrderDetail',
              params: { purchaseOrderId: orderChanges[0].row.id },
            }
          : { name: 'PurchaseOrderList' },
    });
  };
  return {
    entries,
    setQuantity: (itemId: string, text: string) =>
      setTypedQuantities(current => ({ ...current, [itemId]: text })),
    needsSupplier: entries.some(({ item }) => !item.supplier),
    fallbackSupplier,
    setFallbackSupplier,
    supplierError: isSubmitted ? supplierError : undefined,
    showsErrorSummary: isSubmitted && hasErrors,
    orderCount: orders.length,
    subtotal: calculateOrderTotals({
      lines: orders.flatMap(order => order.lines),
      tax_rate: null,
    }).subtotal,
    canOrder: usePermissions().can('insert', 'purchase_orders'),
    createOrders,
  };
}
