import type { ComponentType, ReactElement } from 'react';

import { NotificationTapListener } from '@/components/notifications/NotificationTapListener';
import { PushListener } from '@/components/notifications/PushListener';
import { RefusalToast } from '@/components/sync/RefusalToast';

import { AreaPrefetcher } from './navigation/AreaPrefetcher';

/** Effect-only components, mounted inside the navigation container while a member is signed in. */
const BACKGROUND_COMPONENTS: readonly ComponentType[] = [
  // One entry a line.
  AreaPrefetcher,
  NotificationTapListener,
  PushListener,
  RefusalToast,
];

export function BackgroundTasks(): ReactElement {
  return (
    <>
      {BACKGROUND_COMPONENTS.map((BackgroundComponent, index) => (
        <BackgroundComponent key={index} />
      ))}
    </>
  );
}
