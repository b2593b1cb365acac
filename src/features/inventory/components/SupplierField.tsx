import { useMemo, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { compareText } from '../../../domain/ordering';
import { foldText } from '../../../domain/search';
import {
  IconButton,
  OptionSheet,
  TextField,
  type FieldProps,
} from '../../../shared/components';
import { useRows } from '../../../shared/hooks';

/** Free text, with a sheet of the suppliers that items and orders already name. */
export function SupplierField<Draft extends FieldValues, Values>(
  fieldProps: FieldProps<Draft, Values>,
) {
  const { t } = useTranslation();
  const { field } = useController({
    control: fieldProps.control,
    name: fieldProps.name,
  });
  const [isOpen, setIsOpen] = useState(false);
  const items = useRows('items');
  const orders = useRows('purchase_orders');
  const options = useMemo(
    () =>
      [...new Set([...items, ...orders].flatMap(row => row.supplier ?? []))]
        .sort((first, second) => compareText(foldText(first), foldText(second)))
        .map(supplier => ({ value: supplier, label: supplier })),
    [items, orders],
  );
  return (
    <>
      <TextField
        {...fieldProps}
        kind="name"
        trailing={
          options.length > 0 && (
            <IconButton
              icon="chevron-down"
              size={20}
              color="secondaryText"
              label={t('inventory.form.chooseSupplier')}
              onPress={() => setIsOpen(true)}
            />
          )
        }
      />
      {isOpen && (
        <OptionSheet
          isSearchable
          title={fieldProps.label}
          options={options}
          selectedValues={[field.value]}
          onSelect={supplier => {
            setIsOpen(false);
            field.onChange(supplier);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
