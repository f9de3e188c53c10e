import type { View } from 'react-native';
import type { captureRef } from 'react-native-view-shot';

/** Loaded on demand, because the browser build of the library includes html2canvas. */
export function loadViewShot(): Promise<{ captureRef: typeof captureRef }> {
  return import('react-native-view-shot');
}

/** Returns a base64 PNG of `view` at the device's pixel ratio. `view` may be off screen. */
export async function capturePng(view: View): Promise<string> {
  const viewShot = await loadViewShot();
  // Without `useRenderInContext`, iOS returns a blank image for a view larger than the screen.
  return viewShot.captureRef(view, { format: 'png', result: 'base64', useRenderInContext: true });
}
