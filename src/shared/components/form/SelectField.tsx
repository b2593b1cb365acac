import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useColors } from '../../../theme';
import type { Option } from '../../hooks/useEnumOptions';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import type { FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

export interface ChoiceFieldProps<
  Draft extends FieldValues,
  Values,
> extends FieldProps<Draft, Values> {
  options: readonly Option[];
}

/** An enum in the native picker: a wheel in a sheet on iOS, a dialog on Android. */
export function SelectField<Draft extends FieldValues, Values>({
  control,
  name,
  options,
  ...boxProps
}: ChoiceFieldProps<Draft, Values>) {
  const { t } = useTranslation();
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedOption = options.find(option => option.value === field.value);
  const blankOptions =
    boxProps.isOptional || !selectedOption
      ? [{ value: '', label: t('common.none') }]
      : [];
  const picker = (
    <Picker<string>
      accessibilityLabel={boxProps.label}
      prompt={boxProps.label}
      selectedValue={field.value ?? ''}
      onValueChange={value => field.onChange(value || null)}
      itemStyle={{ color: colors.text }}
      style={!isWheel && styles.cover}
    >
      {[...blankOptions, ...options].map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  return (
    <>
      <PickerBox
        {...boxProps}
        text={selectedOption?.label}
        error={fieldState.error?.message}
        cover={isWheel ? undefined : picker}
        onPress={() => setIsOpen(isWheel)}
      />
      {isOpen && (
        <Sheet title={boxProps.label} onClose={() => setIsOpen(false)}>
          {picker}
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // TalkBack skips a fully transparent view.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
});
