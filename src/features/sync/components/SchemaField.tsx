import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  FieldError,
  IconButton,
} from '../../../shared/components';
import { getFieldLabel } from '../../../shared/utils';
import { createStyles, radius, spacing } from '../../../theme';
import { getObjectFields, type FieldSchemas } from '../../../types';
import { INTERNAL_FIELDS, type Values } from '../utils/retryPlan';
import { ReferenceField, ReferenceListField } from './ReferenceField';
import { ScalarField, type SchemaFieldProps } from './ScalarField';

/** The control for a field of any table, chosen by what the OpenAPI file declares about it. */
export function SchemaField({ schema, ...fieldProps }: SchemaFieldProps) {
  const { items, referencedTable, isNullable } = schema;
  if (items?.referencedTable) {
    return <ReferenceListField {...fieldProps} table={items.referencedTable} />;
  }
  if (items) {
    return <ObjectListField {...fieldProps} schema={items} />;
  }
  return referencedTable ? (
    <ReferenceField
      {...fieldProps}
      isOptional={isNullable}
      table={referencedTable}
    />
  ) : (
    <ScalarField {...fieldProps} isOptional={isNullable} schema={schema} />
  );
}

function buildBlankItem(schemas: FieldSchemas): Values {
  return Object.fromEntries(
    Object.entries(schemas).map(([field, { items, defaultValue }]) => [
      field,
      items ? [] : defaultValue,
    ]),
  );
}

/** Edits an array, such as an invoice's lines. schema describes one item. */
function ObjectListField({ control, name, label, schema }: SchemaFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fields: items, append, remove } = useFieldArray({ control, name });
  const formState = useFormState({ control, name });
  const schemas = getObjectFields(schema.typeName);
  const fieldNames = Object.keys(schemas).filter(
    field => !INTERNAL_FIELDS.has(field),
  );
  const itemLabel = t(`sync.retry.itemNames.${schema.typeName}`, {
    defaultValue: label,
  });
  const { error } = control.getFieldState(name, formState);
  const message = error?.message ?? error?.root?.message;
  return (
    <>
      {items.map((item, index) => {
        const title = `${itemLabel} ${index + 1}`;
        return (
          <View
            key={item.id}
            role="group"
            aria-label={title}
            style={styles.item}
          >
            <View style={styles.header}>
              <AppText variant="cardTitle" style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                size={20}
                color="secondaryText"
                label={t('sync.retry.removeEntry', { name: title })}
                onPress={() => remove(index)}
              />
            </View>
            {fieldNames.map(field => (
              <SchemaField
                key={field}
                control={control}
                name={`${name}.${index}.${field}`}
                label={getFieldLabel(field, t)}
                schema={schemas[field]}
              />
            ))}
          </View>
        );
      })}
      {message && <FieldError message={message} />}
      <Button
        variant="secondary"
        icon="add"
        label={itemLabel}
        accessibilityLabel={t('sync.retry.addEntry', { label })}
        onPress={() => append(buildBlankItem(schemas))}
      />
    </>
  );
}

const useStyles = createStyles(colors => ({
  item: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: -spacing.md,
    marginLeft: 0,
  },
  title: { flex: 1 },
}));
