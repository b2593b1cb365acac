import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { roundUnitCost } from '../../../domain/stockMovements';
import { Button, DetailRow, Sheet } from '../../../shared/components';
import { useFormatter, useRow, useRowsBy } from '../../../shared/hooks';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { StockMovement } from '../../../types';
import { useMovementSummary } from '../hooks/useMovementSummary';

interface MovementSheetProps {
  movement: StockMovement;
  onClose(): void;
}

export function MovementSheet({ movement, onClose }: MovementSheetProps) {
  const { t } = useTranslation();
  const { formatNumber, formatUnitPrice } = useFormatter();
  const navigation = useAppNavigation();
  const summary = useMovementSummary(movement);
  const author = useRow('users', movement.user_id);
  const correction = useRowsBy(
    'receipt_corrections',
    'stock_movement_id',
    movement.id,
  ).at(-1);
  const canCorrect =
    useAllowedRoutes().has('ReceiptCorrectionForm') &&
    movement.type === 'receive';
  const details = [
    { label: t('fields.qty'), value: summary.quantity },
    {
      label: t('fields.unit_cost'),
      value:
        movement.type === 'correction'
          ? null
          : formatUnitPrice(roundUnitCost(movement.unit_cost ?? '0')),
    },
    { label: t('inventory.history.value'), value: summary.value },
    {
      label: t('inventory.history.correctedTo'),
      value:
        correction &&
        `${formatNumber(correction.qty)} × ${formatUnitPrice(correction.unit_cost)}`,
    },
    { label: t('fields.project_id'), value: summary.projectName },
    { label: t('enums.TableName.purchase_orders'), value: summary.orderName },
    { label: t('fields.date'), value: summary.date },
    { label: t('inventory.history.postedOn'), value: summary.postingDate },
    { label: t('inventory.history.author'), value: author?.name },
    { label: t('fields.note'), value: movement.note },
  ];
  const openCorrectionForm = () => {
    onClose();
    navigation.navigate('ReceiptCorrectionForm', { movementId: movement.id });
  };
  return (
    <Sheet
      title={joinLabels(summary.title, summary.itemName)}
      onClose={onClose}
    >
      <ScrollView>
        {details.map(detail => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </ScrollView>
      {canCorrect && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('inventory.correction.title')}
          onPress={openCorrectionForm}
        />
      )}
    </Sheet>
  );
}
