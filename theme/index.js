import clsx from 'clsx';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { lightTheme } from './tokens';

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a `useStyles` hook that builds the style sheet once per theme. */
export function createThemedStyles(buildStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    return stylesByTheme.get(theme);
  };
}

/** `selectStyles(styles, 'chip', { selected: true })` gives `[styles.chip, styles.selected]`. */
export function selectStyles(styles, ...styleNames) {
  return clsx(styleNames)
    .split(' ')
    .map((styleName) => styles[styleName]);
}
