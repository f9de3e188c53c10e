import type { View } from 'react-native';
import type { captureRef } from 'react-native-view-shot';

/** Loaded on demand, because the browser build of the library includes html2canvas. */
export function loadViewShot(): Promise<{ captureRef: typeof captureRef }> {
  return import('react-native-view-shot');
}

/**
 * `onLayout` fires when React commits. The native views are mounted, and their text is laid out,
 * in a later frame, and no event reports that.
 */
const NATIVE_MOUNT_DELAY_MS = 50;

/** Returns a base64 PNG of `view` at the device's pixel ratio. `view` may be off screen. */
export async function capturePng(view: View): Promise<string> {
  const viewShot = await loadViewShot();
  await new Promise((resolve) => setTimeout(resolve, NATIVE_MOUNT_DELAY_MS));
  // Without `useRenderInContext`, iOS returns a blank image for a view larger than the screen.
  return viewShot.captureRef(view, { format: 'png', result: 'base64', useRenderInContext: true });
}
