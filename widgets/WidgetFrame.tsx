'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { RADII } from '@/constants/theme';
import { WIDGET_METRICS } from '@/constants/widgets';
import type { FrameContent } from '@/lib/widgets/content';

import { WidgetText } from './WidgetText';
import type { WidgetTheme } from './widgetTheme';

interface WidgetFrameProps {
  content: FrameContent;
  /** Android displays the widget as a bitmap, so this is all that TalkBack can read. */
  accessibilityLabel: string;
  theme: WidgetTheme;
  columns: ReactElement[];
}

const { padding, gap, headerHeight, titleFontSize } = WIDGET_METRICS;

export function WidgetFrame({
  content: { title, detail, message },
  accessibilityLabel,
  theme: { colors },
  columns,
}: WidgetFrameProps): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding,
        flexGap: gap,
        borderRadius: RADII.card,
        backgroundColor: colors.card,
      }}
    >
      <FlexWidget
        style={{
          width: 'match_parent',
          height: headerHeight,
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'space-between',
        }}
      >
        <WidgetText text={title} weight="heavy" fontSize={titleFontSize} color={colors.primary} />
        <WidgetText text={detail} weight="semibold" color={colors.caption} />
      </FlexWidget>
      <FlexWidget
        style={{
          width: 'match_parent',
          height: 0,
          flex: 1,
          flexDirection: 'row',
          flexGap: gap,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        {message ? (
          <WidgetText
            text={message}
            weight="semibold"
            maxLines={3}
            fontSize={titleFontSize}
            textAlign="center"
            color={colors.body}
          />
        ) : (
          columns
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
