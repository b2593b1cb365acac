import { useWindowDimensions } from 'react-native';
import { WIDE_LAYOUT_WIDTH } from '../../../theme';

const MIN_REGULAR_WIDTH = 360;

/** Classifies the window's width relative to the text size. */
export function useWidthClass(): 'narrow' | 'regular' | 'wide' {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  if (scaledWidth < MIN_REGULAR_WIDTH) {
    return 'narrow';
  }
  return scaledWidth < WIDE_LAYOUT_WIDTH ? 'regular' : 'wide';
}
