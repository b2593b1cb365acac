import { useWatch, type FieldValues } from 'react-hook-form';
import {
  RecordField,
  type RecordFieldOptions,
} from '../../../shared/components';
import { useTemplateOptions } from '../hooks/useTemplateOptions';

/** Holds the ID of a project template, and shows its size as the hint. */
export function TemplateField<Draft extends FieldValues, Values>(
  fieldProps: RecordFieldOptions<Draft, Values>,
) {
  const { control, name } = fieldProps;
  const templateId = useWatch({ control, name });
  const options = useTemplateOptions();
  return (
    <RecordField
      {...fieldProps}
      options={options}
      hint={
        options.find(option => option.value === templateId)?.description ??
        undefined
      }
    />
  );
}
