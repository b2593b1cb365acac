import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { isFinishedAction } from '../../hooks/useCloseScreen';
import { useAppNavigation } from '../../navigation';
import { useConfirmDiscard } from './useConfirmDiscard';

/** Asks before the screen is left while isDirty. The returned function runs a save, which may leave without asking. */
export function useDiscardGuard(
  isDirty: boolean,
): (save: () => Promise<unknown>) => Promise<void> {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSavingRef = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (
      isSavingRef.current ||
      isFinishedAction(data.action) ||
      (await confirmDiscard())
    ) {
      navigation.dispatch(data.action);
    }
  });
  return async save => {
    isSavingRef.current = true;
    await save().finally(() => {
      isSavingRef.current = false;
    });
  };
}
