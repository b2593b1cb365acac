import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Columns,
  FieldError,
  IconButton,
  NumberField,
  Section,
} from '../../../shared/components';
import { useRowLookup, type AppForm } from '../../../shared/hooks';
import { spacing } from '../../../theme';
import {
  buildDefaultLine,
  type OrderValues,
} from '../hooks/usePurchaseOrderForm';
import { AddItemButton } from './AddItemButton';

interface OrderLinesFieldProps {
  control: AppForm<OrderValues>['control'];
}

export function OrderLinesField({ control }: OrderLinesFieldProps) {
  const { t } = useTranslation();
  const getItem = useRowLookup('items');
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { errors } = useFormState({ control });
  const error = (errors.lines?.root ?? errors.lines)?.message;
  return (
    <Section title={t('inventory.orders.items')}>
      {fields.map((line, index) => {
        const item = getItem(line.item_id);
        const name = item?.name ?? t('common.missing.title');
        return (
          <Card
            key={line.id}
            title={name}
            trailing={
              <View style={styles.removeButton}>
                <IconButton
                  icon="trash-outline"
                  size={20}
                  color="secondaryText"
                  label={t('inventory.removeItem', { name })}
                  onPress={() => remove(index)}
                />
              </View>
            }
          >
            <Columns>
              <NumberField
                control={control}
                name={`lines.${index}.qty`}
                suffix={item?.unit}
                label={t('fields.qty')}
              />
              <NumberField
                control={control}
                name={`lines.${index}.unit_cost`}
                kind="money"
                label={t('fields.unit_cost')}
              />
            </Columns>
          </Card>
        );
      })}
      <AddItemButton
        lines={fields}
        onSelect={item =>
          append(buildDefaultLine(item), { shouldFocus: false })
        }
      />
      {error && (
        <FieldError
          message={
            fields.length === 0 ? t('inventory.orders.itemRequired') : error
          }
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  removeButton: { margin: -spacing.md, marginLeft: 0 },
});
