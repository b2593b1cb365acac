export const lightColors = {
  background: '#f6f7f9',
  surface: '#ffffff',
  border: '#e4e7ec',
  inputOutline: '#8690a0',
  text: '#151b26',
  secondaryText: '#5b6472',
  primary: '#17498f',
  onPrimary: '#ffffff',
  primaryTint: '#e6eefa',
  header: '#10305f',
  onHeader: '#ffffff',
  headerSecondaryText: '#b9cbe8',
  headerOverlay: '#ffffff1c',
  accent: '#f7b32b',
  onAccent: '#231703',
  success: '#12703f',
  successTint: '#dcf5e6',
  warning: '#8a4b06',
  warningTint: '#fdf0cf',
  danger: '#b4231c',
  dangerTint: '#fde7e5',
  neutral: '#4b5563',
  neutralTint: '#eceef2',
  violet: '#5b35b5',
  violetTint: '#eee8fc',
  brandPanel: '#4f8be3',
  switchThumb: '#ffffff',
  switchTrack: '#2f6fd0',
  backdrop: '#0e131b80',
  pressed: '#8690a033',
  /** Behind the camera and full-screen photos. */
  media: '#000000',
  onMedia: '#ffffff',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0e131b',
  surface: '#171d28',
  border: '#283040',
  inputOutline: '#6b7688',
  text: '#eef1f6',
  secondaryText: '#a0aab9',
  primary: '#8db8ff',
  onPrimary: '#0a1c38',
  primaryTint: '#1b2d4b',
  header: '#11264a',
  success: '#6fdba0',
  successTint: '#12301f',
  warning: '#f7c766',
  warningTint: '#382a0c',
  danger: '#ff9d95',
  dangerTint: '#3d1a18',
  neutral: '#c0c7d2',
  neutralTint: '#262e3c',
  violet: '#c3adff',
  violetTint: '#2a2147',
  backdrop: '#000000a6',
};

/** A colour that has a tint to stand on. */
export type Tone =
  'primary' | 'success' | 'warning' | 'danger' | 'neutral' | 'violet';
