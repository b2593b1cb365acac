import { useTranslation } from 'react-i18next';
import { isInService } from '../../../domain/equipment';
import { buildDelete } from '../../../services/sync';
import {
  Button,
  Card,
  Columns,
  DetailRow,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScrollBody,
  UnavailableScreen,
} from '../../../shared/components';
import { useBucketRow, useFormatter, useRow } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { DeleteMenu } from '../components/DeleteMenu';
import {
  ReplacementHistory,
  ServiceBadge,
} from '../components/ReplacementHistory';
import { useCanWrite } from '../hooks/useFieldAccess';
import { describeWarranty } from '../utils/descriptions';

export function EquipmentDetailScreen({
  route,
  navigation,
}: ScreenProps<'EquipmentDetail'>) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { projectId, equipmentId } = route.params;
  const unit = useBucketRow('equipment', equipmentId, projectId);
  const project = useRow('projects', projectId);
  const item = useRow('items', unit?.item_id);
  const canEdit = useCanWrite('update', 'equipment', projectId);
  const title = t('commissioning.equipment.title');
  if (!unit || !project) {
    return <UnavailableScreen title={title} />;
  }

  const isUnderWarranty =
    unit.warranty_end !== null && unit.warranty_end >= formatter.today;
  const openForm = (mode: 'edit' | 'replace') =>
    navigation.navigate('EquipmentForm', { ...route.params, mode });
  const footer = (
    <Columns>
      <Button
        variant="secondary"
        label={t('common.edit')}
        onPress={() => openForm('edit')}
      />
      {isInService(unit) && (
        <Button
          label={t('commissioning.equipment.replace')}
          onPress={() => openForm('replace')}
        />
      )}
    </Columns>
  );
  return (
    <Screen
      title={title}
      actions={
        <DeleteMenu
          name={unit.serial_number}
          deletion={buildDelete('equipment', unit)}
        />
      }
      footer={canEdit && footer}
    >
      <ScrollBody isRefreshable>
        <Card
          title={unit.serial_number}
          trailing={<ServiceBadge unit={unit} />}
        >
          <DetailRow
            variant="plain"
            label={t('fields.item_id')}
            value={item?.name}
          />
          <DetailRow
            variant="plain"
            label={t('fields.sku')}
            value={item?.sku}
          />
          <DetailRow
            variant="plain"
            label={t('fields.installed_on')}
            value={formatter.formatDate(unit.installed_on, 'full')}
          />
        </Card>
        <Notice
          icon={isUnderWarranty ? 'shield-checkmark-outline' : 'shield-outline'}
          tone={isUnderWarranty ? 'success' : 'neutral'}
          message={describeWarranty(unit, formatter, t)}
        />
        <RowGroup>
          <ListRow
            icon="location-outline"
            title={project.name}
            subtitle={project.site_address}
            onPress={() =>
              navigation.navigate('ProjectDetail', { projectId }, { pop: true })
            }
          />
        </RowGroup>
        <ReplacementHistory unit={unit} />
      </ScrollBody>
    </Screen>
  );
}
