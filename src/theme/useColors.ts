import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightColors, type Colors } from './colors';

export const ColorsContext = createContext<Colors>(lightColors);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Returns a hook for a style sheet that depends on the theme. The sheet is built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const sheet =
      sheets.get(colors) ?? StyleSheet.create<Styles>(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
