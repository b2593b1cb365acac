import type { Action } from './Button';
import { IconButton } from './IconButton';

/** Empties the field or row that it stands in. */
export function ClearButton(props: Omit<Action, 'icon'>) {
  return (
    <IconButton
      icon="close-circle"
      size={18}
      color="secondaryText"
      {...props}
    />
  );
}
