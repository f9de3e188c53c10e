import type { ColorProp } from 'react-native-android-widget';

import type { ColorName, Theme, ToneName } from '@/constants/theme';

export interface WidgetTheme {
  colors: Record<ColorName, ColorProp>;
  tones: Record<ToneName, { fill: ColorProp; accent: ColorProp }>;
}

/** Narrows the theme's color strings to the library's template literal type. */
export function createWidgetTheme({ colors, tones }: Theme): WidgetTheme {
  return { colors, tones } as WidgetTheme;
}
