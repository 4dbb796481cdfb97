import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes } from '../styles/palettes';

export const PaletteContext = createContext(palettes.softLight);

export function usePalette() {
  return useContext(PaletteContext);
}

/** Returns a hook for the style sheet `getStyles(palette)`, created once for each palette. */
export function createStylesHook(getStyles) {
  const styleSheets = new Map(
    Object.values(palettes).map((palette) => [palette, StyleSheet.create(getStyles(palette))]),
  );
  return function useStyles() {
    return styleSheets.get(usePalette());
  };
}
