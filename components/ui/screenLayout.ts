import type { ViewStyle } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { useGutter } from '@/hooks/ui/useGutter';
import { useIsWide } from '@/hooks/ui/useIsWide';

import type { LabeledAction } from './Button';

export interface ScreenLayoutOptions {
  /** Raises the maximum content width, for grids and side-by-side layouts. */
  wide?: boolean;
  /** Overrides the body's horizontal padding below the wide breakpoint. */
  gutter?: number;
  fab?: LabeledAction;
}

/** Bottom padding that lets content scroll clear of the `fab`. */
const FAB_CLEARANCE = 92;

/** The centered column that the header, body and footer share. */
export function useColumnStyle({ wide }: ScreenLayoutOptions = {}): ViewStyle {
  const gutter = useGutter();
  return {
    width: '100%',
    maxWidth: wide ? SIZES.wideContentWidth : SIZES.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  };
}

export function useBodyStyle({ wide, gutter, fab }: ScreenLayoutOptions = {}): ViewStyle {
  const columnStyle = useColumnStyle({ wide });
  const isWide = useIsWide();
  return {
    ...columnStyle,
    flexGrow: 1,
    paddingHorizontal: gutter === undefined || isWide ? columnStyle.paddingHorizontal : gutter,
    paddingTop: SPACING.card,
    paddingBottom: fab ? FAB_CLEARANCE : SPACING.gutter,
  };
}
