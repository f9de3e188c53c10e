import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';

import type { WidgetSnapshot } from '@/types/widgets';

import type { HomeScreenWidgets } from './widgets';

/** Read by targets/widgets/WidgetSnapshot.swift. */
const SNAPSHOT_KEY = 'widgetSnapshot';

async function publishSnapshot(snapshot: WidgetSnapshot | null): Promise<void> {
  const storage = new ExtensionStorage(`group.${Constants.expoConfig?.ios?.bundleIdentifier}`);
  if (snapshot) storage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
  else storage.remove(SNAPSHOT_KEY);
  ExtensionStorage.reloadWidget();
}

export const homeScreenWidgets: HomeScreenWidgets = { publishSnapshot };
