import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { parseStoredJson, STORAGE_PREFIX } from '@/services/sync/userStorage';
import type { WidgetSnapshot } from '@/types/widgets';
import { renderAndroidWidget, WIDGET_NAMES } from '@/widgets/renderAndroidWidget';

import type { HomeScreenWidgets } from './widgets';

const SNAPSHOT_KEY = `${STORAGE_PREFIX}widgetSnapshot`;

async function readSnapshot(): Promise<WidgetSnapshot | null> {
  const text = await AsyncStorage.getItem(SNAPSHOT_KEY);
  return (parseStoredJson(text ?? '') as WidgetSnapshot | undefined) ?? null;
}

async function publishSnapshot(snapshot: WidgetSnapshot | null): Promise<void> {
  if (snapshot) await AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
  else await AsyncStorage.removeItem(SNAPSHOT_KEY);
  for (const widgetName of WIDGET_NAMES) {
    await requestWidgetUpdate({
      widgetName,
      renderWidget: (widgetInfo) => renderAndroidWidget(widgetInfo, snapshot, Date.now()),
    });
  }
}

/** Android runs the task when a widget is added or resized, and every `updatePeriodMillis`. */
function registerHeadlessTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderAndroidWidget(widgetInfo, await readSnapshot(), Date.now()));
  });
}

export const homeScreenWidgets: HomeScreenWidgets = { publishSnapshot, registerHeadlessTask };
