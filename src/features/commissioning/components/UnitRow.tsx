import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { isInService } from '../../../domain/equipment';
import { Badge, ListRow } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { Equipment } from '../../../types';
import { describeWarranty } from '../utils/descriptions';

interface UnitRowProps {
  unit: Equipment;
  taskId?: string;
}

export const UnitRow = memo(({ unit, taskId }: UnitRowProps) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  return (
    <ListRow
      title={unit.serial_number}
      subtitle={describeWarranty(unit, formatter, t)}
      recordId={unit.id}
      trailing={
        !isInService(unit) && (
          <Badge label={t('commissioning.equipment.replaced')} />
        )
      }
      onPress={() =>
        navigation.navigate('EquipmentDetail', {
          projectId: unit.project_id,
          equipmentId: unit.id,
          taskId,
        })
      }
    />
  );
});
