import { openDialer, openDirections } from '../../utils';
import { IconButton } from './IconButton';

interface CallButtonProps {
  label: string;
  phone: string;
}

export function CallButton({ label, phone }: CallButtonProps) {
  return (
    <IconButton
      icon="call-outline"
      size={22}
      color="primary"
      label={label}
      onPress={() => openDialer(phone)}
    />
  );
}

interface DirectionsButtonProps {
  label: string;
  address: string;
}

export function DirectionsButton({ label, address }: DirectionsButtonProps) {
  return (
    <IconButton
      icon="navigate-outline"
      size={22}
      color="primary"
      label={label}
      onPress={() => openDirections(address)}
    />
  );
}
