export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radius = {
  control: 10,
  card: 12,
  dialog: 20,
  sheet: 24,
  pill: 999,
};

export const MIN_TARGET_SIZE = 48;

/** From this window width, tiles gain columns. */
export const WIDE_LAYOUT_WIDTH = 768;

/** Keeps content in a centred column on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
} as const;
