import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FormScreen,
  Notice,
  NumberField,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { zOrderLine, zPercent } from '../../../types';
import { OrderLinesField } from '../components/OrderLinesField';
import { OrderTotals } from '../components/OrderTotals';
import { SupplierField } from '../components/SupplierField';
import { usePurchaseOrderForm } from '../hooks/usePurchaseOrderForm';

export function PurchaseOrderFormScreen({
  route,
}: ScreenProps<'PurchaseOrderForm'>) {
  const { t } = useTranslation();
  const { form, saveOrder, isNew, canEditLines, canEditTaxRate } =
    usePurchaseOrderForm(route.params);
  const { control } = form;
  const [lines, taxRate] = useWatch({ control, name: ['lines', 'tax_rate'] });
  return (
    <FormScreen
      title={t(isNew ? 'inventory.orders.add' : 'inventory.orders.editTitle')}
      form={form}
      onSubmit={saveOrder}
    >
      <Card>
        <SupplierField
          control={control}
          name="supplier"
          label={t('fields.supplier')}
        />
        <DateField
          control={control}
          name="expected_date"
          isOptional
          label={t('fields.expected_date')}
        />
      </Card>
      {canEditLines ? (
        <OrderLinesField control={control} />
      ) : (
        <Notice
          tone="neutral"
          icon="lock-closed-outline"
          message={t('inventory.orders.linesLocked')}
        />
      )}
      <Card>
        {canEditTaxRate && (
          <NumberField
            control={control}
            name="tax_rate"
            isOptional
            suffix="%"
            label={t('fields.tax_rate')}
            hint={t('inventory.orders.taxHint')}
          />
        )}
        <OrderTotals
          lines={lines.flatMap(line => zOrderLine.safeParse(line).data ?? [])}
          taxRate={zPercent.safeParse(taxRate).data ?? null}
        />
      </Card>
    </FormScreen>
  );
}
