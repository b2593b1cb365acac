import { createContext } from 'react';
import type { Tone } from '../../theme';
import type { IconName } from '../components/ui/Icon';
import { useRequiredContext } from './contexts';

export interface Confirmation {
  /** Names the record. */
  title: string;
  message: string;
  icon: IconName;
  /** danger also makes the confirm button red. */
  tone?: Tone;
  /** Without it, the dialog only informs and has one OK button. */
  confirmLabel?: string;
  cancelLabel?: string;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext);
}
