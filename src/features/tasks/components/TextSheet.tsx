import { z } from 'zod';
import type { ChangeDraft } from '../../../services/sync';
import { FormSheet, TextField } from '../../../shared/components';
import { useAppForm } from '../../../shared/hooks';
import { zText } from '../../../types';
import { useSaveTaskChanges } from '../hooks/useSaveTaskChanges';

const textSchema = z.object({ text: zText });

interface TextSheetProps {
  taskId: string;
  title: string;
  label: string;
  hint: string;
  submitLabel?: string;
  successMessage?: string;
  buildChange(text: string): ChangeDraft;
  onClose(): void;
}

/** Asks for one text and queues the change built from it with the task's other work. */
export function TextSheet({
  taskId,
  label,
  hint,
  successMessage,
  buildChange,
  ...sheetProps
}: TextSheetProps) {
  const form = useAppForm(textSchema, { text: null });
  const saveChanges = useSaveTaskChanges(taskId);
  const saveText = async ({ text }: z.output<typeof textSchema>) => {
    if (await saveChanges([buildChange(text)], successMessage)) {
      sheetProps.onClose();
    }
  };
  return (
    <FormSheet {...sheetProps} form={form} onSubmit={saveText}>
      <TextField
        control={form.control}
        name="text"
        label={label}
        hint={hint}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
