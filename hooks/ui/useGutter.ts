import { SPACING } from '@/constants/theme';

import { useIsNarrow } from './useIsNarrow';

/** Returns the horizontal padding of a screen's content column. */
export function useGutter(): number {
  return useIsNarrow() ? SPACING.gap : SPACING.gutter;
}
