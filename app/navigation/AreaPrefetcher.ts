import { noop } from 'es-toolkit/function/noop';
import { useEffect } from 'react';

import { cacheAppFiles } from '@/services/device/appFiles';
import { waitUntilIdle } from '@/services/device/idle';
import { loadViewShot } from '@/services/device/viewCapture';

import { prefetchAreas } from './lazyArea';

/** Includes the capture library, so that an image export works offline in a browser. */
async function prefetchChunks(): Promise<void> {
  await prefetchAreas();
  await waitUntilIdle();
  // An export imports the library again and shows its own error.
  await loadViewShot().catch(noop);
  // Registration fails offline, and the next launch repeats it.
  await cacheAppFiles().catch(noop);
}

export function AreaPrefetcher(): null {
  useEffect(() => void prefetchChunks(), []);
  return null;
}
