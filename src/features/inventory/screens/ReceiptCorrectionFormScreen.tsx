import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  FormScreen,
  NumberField,
  SalesLineSummary,
  Section,
  UnavailableScreen,
} from '../../../shared/components';
import { useRow } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { Item, StockMovement } from '../../../types';
import { ItemSummaryCard } from '../components/ItemSummaryCard';
import { useMovementSummary } from '../hooks/useMovementSummary';
import { useReceiptCorrectionForm } from '../hooks/useReceiptCorrectionForm';

export function ReceiptCorrectionFormScreen({
  route,
}: ScreenProps<'ReceiptCorrectionForm'>) {
  const { t } = useTranslation();
  const movement = useRow('stock_movements', route.params.movementId);
  const item = useRow('items', movement?.item_id);
  return movement && item ? (
    <ReceiptCorrectionForm movement={movement} item={item} />
  ) : (
    <UnavailableScreen title={t('inventory.correction.title')} />
  );
}

interface ReceiptCorrectionFormProps {
  movement: StockMovement;
  item: Item;
}

function ReceiptCorrectionForm({ movement, item }: ReceiptCorrectionFormProps) {
  const { t } = useTranslation();
  const { form, saveCorrection, receipt } = useReceiptCorrectionForm(
    movement,
    item,
  );
  const { title, date, orderName } = useMovementSummary(movement);
  return (
    <FormScreen
      title={t('inventory.correction.title')}
      form={form}
      submitLabel={t('inventory.correction.submit')}
      onSubmit={saveCorrection}
    >
      <ItemSummaryCard item={item} />
      <Section title={t('inventory.correction.recorded')}>
        <Card>
          <SalesLineSummary
            line={{
              desc: joinLabels(title, date, orderName),
              qty: receipt.qty,
              price: receipt.unit_cost ?? '0',
            }}
          />
        </Card>
      </Section>
      <Section title={t('inventory.correction.corrected')}>
        <Card>
          <NumberField
            control={form.control}
            name="qty"
            suffix={item.unit}
            label={t('fields.qty')}
            hint={t('inventory.correction.quantityHint')}
          />
          <NumberField
            control={form.control}
            name="unit_cost"
            kind="money"
            label={t('fields.unit_cost')}
          />
        </Card>
      </Section>
      <AppText variant="secondary">
        {t('inventory.correction.explanation')}
      </AppText>
    </FormScreen>
  );
}
