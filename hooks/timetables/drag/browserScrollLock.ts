import { noop } from 'es-toolkit/function/noop';
import type { View } from 'react-native';

/** On phones, an active gesture cancels the scroll itself. */
export function addBrowserScrollLock(_view: View | null, _isLocked: () => boolean): () => void {
  return noop;
}
