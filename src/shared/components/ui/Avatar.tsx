import { StyleSheet, View } from 'react-native';
import { radius, useColors, type Tone } from '../../../theme';
import { AppText } from './AppText';

const AVATAR_TONES: Tone[] = ['primary', 'violet', 'success', 'warning'];

interface AvatarProps {
  name: string;
  size?: number;
  /** Defaults to a tone that follows from the name. */
  tone?: Tone;
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords =
    words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({
  name,
  size = 40,
  tone = AVATAR_TONES[name.length % AVATAR_TONES.length],
}: AvatarProps) {
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          backgroundColor: useColors()[`${tone}Tint`],
        },
      ]}
    >
      <AppText
        variant="amount"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
