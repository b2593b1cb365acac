import { useTranslation } from 'react-i18next';
import {
  Card,
  Columns,
  FormScreen,
  NumberField,
  Section,
  SelectField,
  SwitchField,
  TextField,
} from '../../../shared/components';
import { useEnumOptions } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { SupplierField } from '../components/SupplierField';
import { useItemForm } from '../hooks/useItemForm';

export function ItemFormScreen({ route }: ScreenProps<'ItemForm'>) {
  const { t } = useTranslation();
  const { form, saveItem, isNew, isInUse, isStocked, unit } = useItemForm(
    route.params,
  );
  const { control } = form;
  return (
    <FormScreen
      title={t(isNew ? 'inventory.form.newTitle' : 'inventory.form.editTitle')}
      form={form}
      onSubmit={saveItem}
    >
      <Card>
        <TextField control={control} name="name" label={t('fields.name')} />
        <TextField
          control={control}
          name="sku"
          kind="code"
          label={t('fields.sku')}
        />
        <Columns>
          <SelectField
            control={control}
            name="category"
            label={t('fields.category')}
            options={useEnumOptions('ItemCategory')}
          />
          <TextField
            control={control}
            name="unit"
            autoCapitalize="none"
            label={t('fields.unit')}
          />
        </Columns>
        <NumberField
          control={control}
          name="unit_cost"
          kind="money"
          label={t('fields.unit_cost')}
          hint={isInUse ? t('inventory.form.revalueHint') : undefined}
        />
        <NumberField
          control={control}
          name="sale_price"
          kind="money"
          isOptional
          label={t('fields.sale_price')}
        />
      </Card>
      <Section title={t('inventory.form.stockSection')}>
        <Card>
          {!isInUse && (
            <SwitchField
              control={control}
              name="is_stocked"
              label={t('fields.is_stocked')}
              hint={t('inventory.form.isStockedHint')}
            />
          )}
          {isStocked && (
            <>
              {isNew && (
                <NumberField
                  control={control}
                  name="openingQty"
                  isOptional
                  suffix={unit}
                  label={t('inventory.fields.openingStock')}
                />
              )}
              <NumberField
                control={control}
                name="reorder_level"
                suffix={unit}
                label={t('fields.reorder_level')}
                hint={t('inventory.form.reorderLevelHint')}
              />
              <NumberField
                control={control}
                name="reorder_qty"
                suffix={unit}
                label={t('fields.reorder_qty')}
              />
            </>
          )}
        </Card>
      </Section>
      <Section title={t('inventory.form.supplySection')}>
        <Card>
          <SupplierField
            control={control}
            name="supplier"
            isOptional
            label={t('fields.supplier')}
          />
          <NumberField
            control={control}
            name="warranty_months"
            kind="integer"
            isOptional
            suffix={t('inventory.form.months')}
            label={t('inventory.fields.warranty')}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
