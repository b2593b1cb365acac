import { useWindowDimensions } from 'react-native';
import { contentColumn, spacing } from '../../../theme';

/** The screen's gutter, and a card's border and padding. */
const CARD_INSET = spacing.lg + 1 + spacing.lg;

/** Returns the width inside a full-width card, which is known before the first layout, and the user's text size. */
export function useCardMetrics(): { width: number; fontScale: number } {
  const { width, fontScale } = useWindowDimensions();
  return {
    width: Math.min(width, contentColumn.maxWidth) - 2 * CARD_INSET,
    fontScale,
  };
}
