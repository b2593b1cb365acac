import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  TextBox,
  useDiscardGuard,
} from '../../../shared/components';
import type { AddSerial, CaptureOutcome } from '../hooks/useSerialCapture';

interface SerialEntryBoxProps {
  onAdd: AddSerial;
}

/** Adds one typed serial number after another. A refused number stays in the box to be corrected. */
export function SerialEntryBox({ onAdd }: SerialEntryBoxProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [outcome, setOutcome] = useState<CaptureOutcome | null>(null);
  const hasText = text.trim() !== '';
  useDiscardGuard(hasText);

  const submitText = async () => {
    if (!hasText) {
      return;
    }
    // The box is cleared before the save, so that the next number cannot run into this one.
    setText('');
    const newOutcome = await onAdd(text);
    setOutcome(newOutcome);
    if (!newOutcome.isAdded) {
      setText(nextText => nextText || text);
    }
  };
  const editText = (newText: string) => {
    setText(newText);
    setOutcome(current => (current?.isAdded ? current : null));
  };
  return (
    <TextBox
      label={t('fields.serial_number')}
      placeholder={t('commissioning.capture.placeholder')}
      hint={outcome?.isAdded ? outcome.message : undefined}
      error={outcome?.isAdded ? undefined : outcome?.message}
      value={text}
      autoCapitalize="characters"
      autoCorrect={false}
      onChangeText={editText}
      onSubmitEditing={submitText}
      trailing={
        <IconButton
          icon="add-circle"
          size={28}
          color="primary"
          label={t('commissioning.capture.addTyped')}
          disabled={!hasText}
          onPress={submitText}
        />
      }
    />
  );
}
