import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { buildInsert, buildUpdate } from '../../../services/sync';
import {
  useAppForm,
  useRows,
  useRowSnapshot,
  useSaveAndClose,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import { zItem, zQuantity, zUnitCost } from '../../../types';
import { isPositiveQuantity } from '../utils/formValidation';
import { useIsItemInUse } from './useIsItemInUse';

const itemSchema = zItem
  .pick({
    sku: true,
    name: true,
    category: true,
    unit: true,
    sale_price: true,
    is_stocked: true,
    supplier: true,
    warranty_months: true,
  })
  .extend({
    unit_cost: zUnitCost,
    reorder_level: zQuantity,
    reorder_qty: zQuantity,
    openingQty: zQuantity.nullable(),
  });

const STOCK_FIELDS = ['openingQty', 'reorder_level', 'reorder_qty'] as const;

export function useItemForm(params: StackParams['ItemForm']) {
  const { t } = useTranslation();
  const saveAndClose = useSaveAndClose();
  const item = useRowSnapshot('items', params?.itemId);
  const items = useRows('items');
  const isInUse = useIsItemInUse(item?.id);
  const isSkuUnique = (sku: string) =>
    items.every(
      other =>
        other.id === item?.id || other.sku.toLowerCase() !== sku.toLowerCase(),
    );
  const form = useAppForm(
    itemSchema.extend({
      sku: zItem.shape.sku.refine(isSkuUnique, t('errors.duplicate_sku')),
    }),
    {
      sku: params?.sku ?? null,
      name: null,
      category: 'other',
      unit: t('inventory.form.defaultUnit'),
      unit_cost: null,
      sale_price: null,
      is_stocked: true,
      reorder_level: '0',
      reorder_qty: '0',
      supplier: null,
      warranty_months: null,
      openingQty: null,
      ...item,
    },
  );
  const [isStocked, unit] = useWatch({
    control: form.control,
    name: ['is_stocked', 'unit'],
  });
  // An invalid value in a hidden field would block Save with no visible error.
  useEffect(() => {
    if (!isStocked) {
      STOCK_FIELDS.forEach(field => form.resetField(field));
    }
  }, [form, isStocked]);

  const saveItem = async ({
    openingQty,
    ...values
  }: z.output<typeof itemSchema>) => {
    const change = item
      ? buildUpdate('items', item, values)
      : buildInsert('items', values);
    const changes = [change];
    if (values.is_stocked && isPositiveQuantity(openingQty)) {
      changes.push(
        buildInsert('stock_movements', {
          item_id: change.row.id,
          type: 'receive',
          qty: openingQty,
          note: t('inventory.fields.openingStock'),
        }),
      );
    }
    await saveAndClose(changes);
  };
  return {
    form,
    saveItem,
    isNew: !item,
    isInUse,
    isStocked,
    unit: unit ?? undefined,
  };
}
