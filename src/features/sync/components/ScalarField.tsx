import type { FieldValues } from 'react-hook-form';
import type { EnumLabels } from '../../../i18n';
import {
  DateField,
  NumberField,
  SelectField,
  SignatureField,
  SwitchField,
  TextField,
  type FieldProps,
} from '../../../shared/components';
import { useEnumOptions } from '../../../shared/hooks';
import { isMoneyField } from '../../../shared/utils';
import { getTypePattern, type FieldSchema } from '../../../types';
import { TimestampField } from './TimestampField';

export interface SchemaFieldProps extends FieldProps<FieldValues, FieldValues> {
  schema: FieldSchema;
}

const UNIT_PROPS: Partial<Record<string, { suffix: string }>> = {
  Percent: { suffix: '%' },
  SystemSize: { suffix: 'kWp' },
};

/** The control for a single value that is not a reference. */
export function ScalarField({ schema, ...fieldProps }: SchemaFieldProps) {
  const { typeName } = schema;
  if (schema.enumValues) {
    return <EnumField {...fieldProps} schema={schema} />;
  }
  if (schema.isDecimal) {
    return (
      <NumberField
        {...fieldProps}
        {...UNIT_PROPS[typeName]}
        kind={isMoneyField(schema) ? 'money' : 'decimal'}
        isSigned={new RegExp(getTypePattern(typeName) ?? '').test('-1')}
      />
    );
  }
  switch (typeName) {
    case 'integer':
      return <NumberField {...fieldProps} kind="integer" />;
    case 'boolean':
      return <SwitchField {...fieldProps} />;
    case 'LocalDate':
      return <DateField {...fieldProps} />;
    case 'Timestamp':
      return <TimestampField {...fieldProps} />;
    case 'Signature':
      return <SignatureField {...fieldProps} isOptional={false} />;
    case 'Email':
      return <TextField {...fieldProps} kind="email" />;
    case 'Phone':
      return <TextField {...fieldProps} kind="phone" />;
    default:
      return <TextField {...fieldProps} multiline={typeName === 'Text'} />;
  }
}

function EnumField({ schema, ...fieldProps }: SchemaFieldProps) {
  return (
    <SelectField
      {...fieldProps}
      options={useEnumOptions(schema.typeName as keyof EnumLabels)}
    />
  );
}
