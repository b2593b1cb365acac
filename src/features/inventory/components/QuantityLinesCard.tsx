import { useFieldArray, useFormState } from 'react-hook-form';
import {
  AppText,
  Card,
  FieldError,
  NumberField,
} from '../../../shared/components';
import { useRowLookup, type AppForm } from '../../../shared/hooks';
import type { Item } from '../../../types';
import type { QuantityLines } from '../utils/formValidation';
import { AddItemButton } from './AddItemButton';

interface QuantityLinesCardProps {
  form: AppForm<QuantityLines>;
  description: string;
  canAddItems?: boolean;
  getHint(item: Item): string | undefined;
}

/** One quantity field per item. */
export function QuantityLinesCard({
  form,
  description,
  canAddItems,
  getHint,
}: QuantityLinesCardProps) {
  const { control } = form;
  const getItem = useRowLookup('items');
  const { fields, append } = useFieldArray({ control, name: 'lines' });
  const { errors, isSubmitted } = useFormState({ control });
  const error = (errors.lines?.root ?? errors.lines)?.message;
  return (
    <Card>
      <AppText color="secondaryText">{description}</AppText>
      {isSubmitted && error && <FieldError message={error} />}
      {fields.map((line, index) => {
        const item = getItem(line.item_id);
        return (
          item && (
            <NumberField
              key={line.id}
              control={control}
              name={`lines.${index}.qty`}
              label={item.name}
              placeholder="0"
              suffix={item.unit}
              hint={getHint(item)}
              onChange={() => error && form.clearErrors('lines')}
            />
          )
        );
      })}
      {canAddItems && (
        <AddItemButton
          lines={fields}
          onSelect={item => append({ item_id: item.id, qty: null })}
        />
      )}
    </Card>
  );
}
