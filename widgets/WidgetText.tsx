'use no memo';

import type { ReactElement } from 'react';
import { TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { FONTS } from '@/constants/theme';
import { WIDGET_METRICS } from '@/constants/widgets';

interface WidgetTextProps extends TextWidgetStyle {
  text: string;
  weight?: keyof typeof FONTS;
  maxLines?: number;
}

/** Font scaling is off because rows have a fixed height and a widget cannot scroll. */
export function WidgetText({
  text,
  weight = 'regular',
  maxLines = 1,
  ...style
}: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily: FONTS[weight], fontSize: WIDGET_METRICS.fontSize, ...style }}
    />
  );
}
