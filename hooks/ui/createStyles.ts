import { memoize } from 'es-toolkit/function/memoize';
import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

import { useTheme } from './useTheme';

/** Returns a hook for a style sheet. `buildStyles` runs once for each theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create<Styles>(buildStyles(theme)));
  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
