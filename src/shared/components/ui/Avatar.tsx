import { Avatar as PaperAvatar } from 'react-native-paper';
import { typography, useColors, type Tone } from '../../../theme';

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
  const colors = useColors();
  return (
    <PaperAvatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={colors[tone]}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: colors[`${tone}Tint`] }}
      labelStyle={[
        typography.amount,
        { fontSize: size * 0.38, lineHeight: size * 0.5 },
      ]}
    />
  );
}
