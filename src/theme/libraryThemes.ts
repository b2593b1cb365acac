import { DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { darkColors, type Colors } from './colors';

export function buildPaperTheme(colors: Colors): MD3Theme {
  const base = colors === darkColors ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryTint,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.inputOutline,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.backdrop,
    },
  };
}

export function buildNavigationTheme(colors: Colors): Theme {
  return {
    ...DefaultTheme,
    dark: colors === darkColors,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
