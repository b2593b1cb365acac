import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { useColors, type ColorName } from '../../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'secondaryText' }: IconProps) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />
  );
}
