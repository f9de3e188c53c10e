import type { ReactElement } from 'react';
import type { WidgetInfo } from 'react-native-android-widget';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { WIDGET_METRICS } from '@/constants/widgets';
import { getTodayContent, getWeeklyContent, type TodayCapacity } from '@/lib/widgets/content';
import type { EpochMillis } from '@/types/primitives';
import type { WidgetSnapshot } from '@/types/widgets';

import { TodayWidget } from './TodayWidget';
import { WeeklyWidget } from './WeeklyWidget';
import { createWidgetTheme, type WidgetTheme } from './widgetTheme';

/** The names that app.config.ts declares. */
export const WIDGET_NAMES = ['Today', 'Weekly'] as const;

const TWO_COLUMN_MIN_WIDTH = 280;

function getTodayCapacity({ width, height }: WidgetInfo): TodayCapacity {
  const { padding, headerHeight, rowHeight, gap } = WIDGET_METRICS;
  const bodyHeight = height - 2 * padding - headerHeight;
  return {
    rowCount: Math.max(1, Math.floor(bodyHeight / (rowHeight + gap))),
    columnCount: width >= TWO_COLUMN_MIN_WIDTH ? 2 : 1,
  };
}

/**
 * The library calls these components as plain functions: no hooks, fragments or null results. Their
 * files declare 'use no memo', because the React Compiler would add a hook.
 */
export function renderAndroidWidget(
  widgetInfo: WidgetInfo,
  snapshot: WidgetSnapshot | null,
  now: EpochMillis,
): { light: ReactElement; dark: ReactElement } {
  function renderWithTheme(theme: WidgetTheme): ReactElement {
    if (widgetInfo.widgetName === 'Weekly')
      return <WeeklyWidget content={getWeeklyContent(snapshot, now)} theme={theme} />;
    const content = getTodayContent(snapshot, now, getTodayCapacity(widgetInfo));
    return <TodayWidget content={content} theme={theme} />;
  }

  return {
    light: renderWithTheme(createWidgetTheme(LIGHT_THEME)),
    dark: renderWithTheme(createWidgetTheme(DARK_THEME)),
  };
}
