'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import { WIDGET_METRICS } from '@/constants/widgets';
import { formatWeeklyLabel } from '@/lib/widgets/accessibilityLabels';
import type { WeeklyCell, WeeklyColumn, WeeklyContent } from '@/lib/widgets/content';
import type { WidgetPeriod } from '@/types/widgets';

import { WidgetFrame } from './WidgetFrame';
import { WidgetText } from './WidgetText';
import type { WidgetTheme } from './widgetTheme';

const { gap, headerHeight, cellRadius, periodLabelWidth } = WIDGET_METRICS;

const BOX_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: cellRadius,
};
const CELL_STYLE: FlexWidgetStyle = { ...BOX_STYLE, height: 0, flex: 1 };
const COLUMN_STYLE: FlexWidgetStyle = { height: 'match_parent', flexGap: gap };

function PeriodColumn({
  periods,
  theme,
}: {
  periods: WidgetPeriod[];
  theme: WidgetTheme;
}): ReactElement {
  return (
    <FlexWidget
      style={{ ...COLUMN_STYLE, width: periodLabelWidth, paddingTop: headerHeight + gap }}
    >
      {periods.map(({ number, label }) => (
        <FlexWidget key={number} style={CELL_STYLE}>
          <WidgetText text={label} weight="heavy" color={theme.colors.caption} />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

function DayCell({ cell, theme }: { cell: WeeklyCell; theme: WidgetTheme }): ReactElement {
  return (
    <FlexWidget style={{ ...CELL_STYLE, backgroundColor: theme.tones[cell.tone].fill }}>
      <WidgetText
        text={cell.text}
        weight="semibold"
        maxLines={cell.maxLines}
        textAlign="center"
        color={theme.colors.heading}
      />
    </FlexWidget>
  );
}

function DayColumn({
  column: { day, isToday, cells },
  theme,
}: {
  column: WeeklyColumn;
  theme: WidgetTheme;
}): ReactElement {
  const { primaryFill, onPrimary, card, caption } = theme.colors;
  return (
    <FlexWidget style={{ ...COLUMN_STYLE, width: 0, flex: 1 }}>
      <FlexWidget
        style={{
          ...BOX_STYLE,
          height: headerHeight,
          backgroundColor: isToday ? primaryFill : card,
        }}
      >
        <WidgetText text={day.shortTitle} weight="semibold" color={isToday ? onPrimary : caption} />
      </FlexWidget>
      {cells.map((cell, rowIndex) => (
        <DayCell key={rowIndex} cell={cell} theme={theme} />
      ))}
    </FlexWidget>
  );
}

export function WeeklyWidget({
  content,
  theme,
}: {
  content: WeeklyContent;
  theme: WidgetTheme;
}): ReactElement {
  const columns = [
    <PeriodColumn key="periods" periods={content.periods} theme={theme} />,
    ...content.columns.map((column) => (
      <DayColumn key={column.day.date} column={column} theme={theme} />
    )),
  ];
  return (
    <WidgetFrame
      content={content}
      accessibilityLabel={formatWeeklyLabel(content)}
      theme={theme}
      columns={columns}
    />
  );
}
