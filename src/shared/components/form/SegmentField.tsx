import { useController, type FieldValues } from 'react-hook-form';
import { Segments } from '../ui/Segments';
import { FieldFrame } from './FieldFrame';
import type { ChoiceFieldProps } from './SelectField';

/** An enum of two to four short values. */
export function SegmentField<Draft extends FieldValues, Values>({
  control,
  name,
  options,
  ...frameProps
}: ChoiceFieldProps<Draft, Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frameProps} error={fieldState.error?.message}>
      <Segments
        label={frameProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
