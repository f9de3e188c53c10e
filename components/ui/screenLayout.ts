import type { ViewStyle } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

import type { LabeledAction } from './Button';
import { FAB_CLEARANCE } from './Fab';

export interface ScreenLayoutOptions {
  /** Raises the maximum content width, for grids and side-by-side layouts. */
  wide?: boolean;
  /** Horizontal padding of the body. */
  gutter?: number;
  fab?: LabeledAction;
}

/** The centered column that the header, body and footer share. */
export function getColumnStyle({ wide }: ScreenLayoutOptions): ViewStyle {
  return {
    width: '100%',
    maxWidth: wide ? SIZES.wideContentWidth : SIZES.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: SPACING.gutter,
  };
}

export function getBodyStyle({
  wide,
  gutter = SPACING.gutter,
  fab,
}: ScreenLayoutOptions): ViewStyle {
  return {
    ...getColumnStyle({ wide }),
    flexGrow: 1,
    paddingHorizontal: gutter,
    paddingTop: SPACING.card,
    paddingBottom: fab ? FAB_CLEARANCE : SPACING.gutter,
  };
}
