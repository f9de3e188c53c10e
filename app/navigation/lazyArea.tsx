import { type ComponentType, type ReactElement, useEffect } from 'react';
import { create } from 'zustand';

import { waitUntilIdle } from '@/services/device/idle';

import { AreaFallback } from './AreaFallback';

interface AreaState<Screens> {
  screens: Screens | null;
  hasFailed: boolean;
}

interface LazyArea<ScreenName> {
  createScreen: (exportName: ScreenName) => ComponentType;
}

const areaLoaders: (() => Promise<void>)[] = [];

/**
 * Defers an area's screens to one `import()`. Unlike `React.lazy`, a loaded screen renders
 * synchronously, without Suspense's 300 ms throttle, and a failed import can be retried.
 */
export function createLazyArea<ScreenName extends string>(
  importScreens: () => Promise<Record<ScreenName, ComponentType>>,
): LazyArea<ScreenName> {
  const useAreaState = create<AreaState<Record<ScreenName, ComponentType>>>(() => ({
    screens: null,
    hasFailed: false,
  }));

  async function loadArea(): Promise<void> {
    if (useAreaState.getState().screens) return;
    useAreaState.setState({ hasFailed: false });
    try {
      useAreaState.setState({ screens: await importScreens() });
    } catch {
      useAreaState.setState({ hasFailed: true });
    }
  }

  function createScreen(exportName: ScreenName): ComponentType {
    return function LazyScreen(): ReactElement {
      const { screens, hasFailed } = useAreaState();
      useEffect(() => void loadArea(), []);

      if (!screens) return <AreaFallback hasFailed={hasFailed} onRetry={loadArea} />;
      const LoadedScreen: ComponentType = screens[exportName];
      return <LoadedScreen />;
    };
  }

  areaLoaders.push(loadArea);
  return { createScreen };
}

/** Loads one area per idle period, so that every screen later opens without a connection. */
export async function prefetchAreas(): Promise<void> {
  for (const loadArea of areaLoaders) {
    await waitUntilIdle();
    await loadArea();
  }
}
