'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { WIDGET_METRICS } from '@/constants/widgets';
import { formatTodayLabel } from '@/lib/widgets/accessibilityLabels';
import type { TodayContent } from '@/lib/widgets/content';
import type { WidgetSlot } from '@/types/widgets';

import { WidgetFrame } from './WidgetFrame';
import { WidgetText } from './WidgetText';
import type { WidgetTheme } from './widgetTheme';

const { gap, rowHeight, rowPadding, cellRadius, timeWidth, accentWidth, accentHeight } =
  WIDGET_METRICS;

function SlotRow({ slot, theme }: { slot: WidgetSlot; theme: WidgetTheme }): ReactElement {
  const { heading, body } = theme.colors;
  const { fill, accent } = theme.tones[slot.tone];
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: rowHeight,
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: gap,
        paddingHorizontal: rowPadding,
        borderRadius: cellRadius,
        backgroundColor: fill,
      }}
    >
      <FlexWidget style={{ width: timeWidth }}>
        <WidgetText text={slot.startLabel} weight="semibold" color={heading} />
        <WidgetText text={slot.endLabel} color={body} />
      </FlexWidget>
      <FlexWidget
        style={{
          width: accentWidth,
          height: accentHeight,
          borderRadius: accentWidth,
          backgroundColor: accent,
        }}
      />
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <WidgetText text={slot.subject} weight="heavy" color={heading} />
        {slot.room ? <WidgetText text={slot.room} color={body} /> : null}
      </FlexWidget>
    </FlexWidget>
  );
}

/** The current period is not highlighted, because Android redraws at most every 30 minutes. */
export function TodayWidget({
  content,
  theme,
}: {
  content: TodayContent;
  theme: WidgetTheme;
}): ReactElement {
  const columns = content.columns.map((slots, columnIndex) => (
    <FlexWidget
      key={columnIndex}
      style={{ width: 0, flex: 1, height: 'match_parent', flexGap: gap }}
    >
      {slots.map((slot) => (
        <SlotRow key={slot.period} slot={slot} theme={theme} />
      ))}
    </FlexWidget>
  ));
  return (
    <WidgetFrame
      content={content}
      accessibilityLabel={formatTodayLabel(content)}
      theme={theme}
      columns={columns}
    />
  );
}
