import { noop } from 'es-toolkit/function/noop';
import type { View } from 'react-native';

/**
 * Prevents touches on `view` from scrolling while `isLocked` returns true, and returns a function
 * that removes the lock. `touch-action` cannot do this, as it is read only when a touch starts.
 */
export function addBrowserScrollLock(view: View | null, isLocked: () => boolean): () => void {
  if (!(view instanceof HTMLElement)) return noop;
  const preventScroll = (event: TouchEvent): void => {
    if (isLocked() && event.cancelable) event.preventDefault();
  };
  view.addEventListener('touchmove', preventScroll, { passive: false });
  return () => view.removeEventListener('touchmove', preventScroll);
}
