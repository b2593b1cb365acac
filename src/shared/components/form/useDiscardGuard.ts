import { usePreventRemove } from '@react-navigation/native';
import { isFinishedAction } from '../../hooks/useCloseScreen';
import { useAppNavigation } from '../../navigation';
import { useConfirmDiscard } from './useConfirmDiscard';

/** Asks before the screen is left while isDirty, unless it is left through useCloseScreen. */
export function useDiscardGuard(isDirty: boolean): void {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(isDirty, async ({ data }) => {
    if (isFinishedAction(data.action) || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
}
