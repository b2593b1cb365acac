import { useTranslation } from 'react-i18next';
import { isStockTracked } from '../../../domain/stockLevels';
import {
  Button,
  Card,
  FormScreen,
  NamedRecordField,
  NumberField,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { ItemSummaryCard } from '../components/ItemSummaryCard';
import { MaterialFigures } from '../components/MaterialFigures';
import { useAllocationForm } from '../hooks/useAllocationForm';

export function AllocationFormScreen({ route }: ScreenProps<'AllocationForm'>) {
  const { t } = useTranslation();
  const { form, item, material, saveAllocation, removeAllocation } =
    useAllocationForm(route.params);
  const isEditing = Boolean(route.params.itemId);
  return (
    <FormScreen
      title={t(
        isEditing
          ? 'inventory.materials.editAllocation'
          : 'inventory.materials.allocate',
      )}
      form={form}
      onSubmit={saveAllocation}
    >
      {item && <ItemSummaryCard item={item} />}
      <Card>
        {!isEditing && (
          <NamedRecordField
            control={form.control}
            name="item_id"
            table="items"
            filter={isStockTracked}
            label={t('enums.TableName.items')}
          />
        )}
        {material && <MaterialFigures material={material} />}
        <NumberField
          control={form.control}
          name="allocated_qty"
          suffix={item?.unit}
          label={t('fields.qty')}
          hint={t('inventory.materials.quantityHint')}
        />
      </Card>
      {isEditing && (
        <Button
          variant="dangerSecondary"
          label={t('inventory.materials.remove')}
          onPress={removeAllocation}
        />
      )}
    </FormScreen>
  );
}
