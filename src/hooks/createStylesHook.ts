import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';
import { type Theme, useTheme } from '../context/ThemeContext';

/** Returns a hook that builds the style sheet once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = weakMapMemoize((theme: Theme) =>
    StyleSheet.create<Styles>(createStyles(theme)),
  );
  return function useStyles() {
    return getStyles(useTheme());
  };
}
