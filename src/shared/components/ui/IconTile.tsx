import { StyleSheet, View } from 'react-native';
import { radius, useColors, type Tone } from '../../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** Makes the tile a disc of this diameter. */
  discSize?: number;
}

export function IconTile({ icon, tone = 'primary', discSize }: IconTileProps) {
  const size = discSize ?? 40;
  const shape = {
    width: size,
    height: size,
    borderRadius: discSize ? radius.pill : radius.control,
  };
  return (
    <View
      style={[
        styles.tile,
        shape,
        { backgroundColor: useColors()[`${tone}Tint`] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
