import { Suspense, useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { Item } from '../../../types';
import type { AppForm } from '../../hooks/useAppForm';
import { Columns } from '../layout/Columns';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SalesTotals } from '../ui/SalesLinesCard';
import { Section } from '../ui/Section';
import { CatalogSheet } from './CatalogSheet';
import { DiscountSheet } from './DiscountSheet';
import { FieldError } from './FieldFrame';
import { NumberField } from './NumberField';
import {
  BLANK_LINE,
  getSalesControl,
  type LineDraft,
  type SalesValues,
} from './salesForm';
import { SalesLineEditor } from './SalesLineEditor';
import { useDraftTotals } from './useDraftTotals';

interface SalesLinesFieldProps<Values extends SalesValues> {
  form: AppForm<Values>;
}

/** Edits the lines and tax_rate of form, with live totals. */
export function SalesLinesField<Values extends SalesValues>({
  form,
}: SalesLinesFieldProps<Values>) {
  const { t } = useTranslation();
  const control = getSalesControl(form);
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { errors } = useFormState({ control });
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const [openSheet, setOpenSheet] = useState<'catalog' | 'discount' | null>(
    null,
  );
  const { taxRate, ...totals } = useDraftTotals(form);
  const error = (errors.lines?.root ?? errors.lines)?.message;

  const closeSheet = () => setOpenSheet(null);
  const appendLine = (
    line: LineDraft,
    { isExpanded }: { isExpanded: boolean },
  ) => {
    closeSheet();
    setExpandedIndex(isExpanded ? fields.length : null);
    append(line, { shouldFocus: false });
  };
  const appendItem = (item: Item) =>
    appendLine(
      {
        ...BLANK_LINE,
        desc: item.name,
        price: item.sale_price ?? null,
        item_id: item.id,
      },
      { isExpanded: true },
    );
  const removeLine = (index: number) => {
    setExpandedIndex(null);
    remove(index);
  };

  return (
    <Section title={t('accounting.lines.title')}>
      <Card>
        {fields.map((field, index) => (
          <SalesLineEditor
            key={field.id}
            control={control}
            index={index}
            isExpanded={index === expandedIndex}
            onExpand={() => setExpandedIndex(index)}
            onRemove={() => removeLine(index)}
          />
        ))}
        <Columns gap={spacing.sm}>
          <Button
            variant="secondary"
            icon="add"
            label={t('accounting.lines.addLine')}
            onPress={() => appendLine(BLANK_LINE, { isExpanded: true })}
          />
          <Button
            variant="secondary"
            icon="cube-outline"
            label={t('accounting.lines.pickItem')}
            onPress={() => setOpenSheet('catalog')}
          />
        </Columns>
        {fields.length > 0 && (
          <View style={styles.textButton}>
            <Button
              variant="text"
              icon="pricetag-outline"
              label={t('accounting.lines.addDiscount')}
              onPress={() => setOpenSheet('discount')}
            />
          </View>
        )}
        {error && (
          <FieldError
            message={
              fields.length === 0 ? t('accounting.lines.required') : error
            }
          />
        )}
      </Card>
      <Card>
        <NumberField
          control={control}
          name="tax_rate"
          suffix="%"
          label={t('accounting.lines.taxRate')}
        />
        <SalesTotals totals={totals} taxRate={taxRate} />
      </Card>
      {openSheet === 'catalog' && (
        <Suspense>
          <CatalogSheet onSelect={appendItem} onClose={closeSheet} />
        </Suspense>
      )}
      {openSheet === 'discount' && (
        <DiscountSheet
          subtotal={totals.subtotal}
          onAdd={line => appendLine(line, { isExpanded: false })}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  textButton: { marginVertical: -spacing.sm },
});
