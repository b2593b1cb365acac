import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button, Dialog, Portal } from 'react-native-paper';
import type { DatePickerProps } from '..';
import { MIN_TARGET_SIZE, radius, typography, useColors } from '../../../theme';

/** Opens the system dialog once. The component form would reopen it, and lose the choice, at each render. */
function AndroidDatePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

function IosDatePicker({
  mode,
  value,
  title,
  confirmLabel,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const colors = useColors();
  const [pickedDate, setPickedDate] = useState(value);
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onCancel}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <Dialog.Title style={typography.title}>{title}</Dialog.Title>
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={pickedDate}
          accentColor={colors.primary}
          onValueChange={(_, date) => setPickedDate(date)}
        />
        <Dialog.Actions>
          <Button
            contentStyle={styles.button}
            onPress={() => onConfirm(pickedDate)}
          >
            {confirmLabel}
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

export const NativeDatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: radius.dialog,
  },
  button: { minHeight: MIN_TARGET_SIZE },
});
