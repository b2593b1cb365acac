import { useTranslation } from 'react-i18next';
import { isStockTracked } from '../../../domain/stockLevels';
import { needsProject, roundUnitCost } from '../../../domain/stockMovements';
import {
  Card,
  DateField,
  FormScreen,
  NamedRecordField,
  NumberField,
  RecordField,
  SegmentField,
  Segments,
  TextField,
} from '../../../shared/components';
import {
  useEnumOptions,
  useFormatter,
  useRowLookup,
} from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { ItemSummaryCard } from '../components/ItemSummaryCard';
import { MaterialFigures } from '../components/MaterialFigures';
import { OpenOrderNotice } from '../components/OpenOrderNotice';
import { useProjectOptions } from '../hooks/useProjectOptions';
import { useStockMovementForm } from '../hooks/useStockMovementForm';

export function StockMovementFormScreen({
  route,
}: ScreenProps<'StockMovementForm'>) {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormatter();
  const { form, saveMovement, type, setType, typeOptions, item, material } =
    useStockMovementForm(route.params);
  const directionOptions = useEnumOptions('Direction');
  const projectOptions = useProjectOptions(item?.id, type);
  const getProject = useRowLookup('projects');
  const { control } = form;
  return (
    <FormScreen
      title={t('inventory.movement.title')}
      form={form}
      submitLabel={t(`inventory.movement.submit.${type}`)}
      onSubmit={saveMovement}
    >
      {item && <ItemSummaryCard item={item} />}
      <Segments
        label={t('fields.type')}
        options={typeOptions}
        value={type}
        onChange={setType}
      />
      {item && type === 'receive' && <OpenOrderNotice item={item} />}
      <Card>
        {!route.params?.itemId && (
          <NamedRecordField
            control={control}
            name="item_id"
            table="items"
            filter={isStockTracked}
            label={t('enums.TableName.items')}
          />
        )}
        {type === 'adjust' && (
          <SegmentField
            control={control}
            name="direction"
            label={t('fields.direction')}
            options={directionOptions}
          />
        )}
        <NumberField
          control={control}
          name="qty"
          suffix={item?.unit}
          label={t('fields.qty')}
        />
        {type === 'receive' && (
          <NumberField
            control={control}
            name="unit_cost"
            kind="money"
            isOptional
            label={t('fields.unit_cost')}
            hint={
              item?.unit_cost &&
              t('inventory.movement.costHint', {
                cost: formatUnitPrice(roundUnitCost(item.unit_cost)),
              })
            }
          />
        )}
        {needsProject(type) && (
          <>
            <RecordField
              control={control}
              name="project_id"
              options={projectOptions}
              getFallbackLabel={id => getProject(id)?.name}
              label={t('fields.project_id')}
            />
            {material && <MaterialFigures material={material} />}
          </>
        )}
        <TextField
          control={control}
          name="note"
          isOptional
          label={t('fields.note')}
        />
        <DateField control={control} name="date" label={t('fields.date')} />
      </Card>
    </FormScreen>
  );
}
