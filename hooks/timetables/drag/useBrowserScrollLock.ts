import { useEffect } from 'react';
import { Platform, type View } from 'react-native';

/**
 * Prevents touches on `view` from scrolling while `isLocked` returns true. A browser reads
 * `touch-action` only when a touch starts; on phones, an active gesture cancels the scroll itself.
 */
export function useBrowserScrollLock(view: View | null, isLocked: () => boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !(view instanceof HTMLElement)) return;
    const preventScroll = (event: TouchEvent): void => {
      if (isLocked() && event.cancelable) event.preventDefault();
    };
    view.addEventListener('touchmove', preventScroll, { passive: false });
    return () => view.removeEventListener('touchmove', preventScroll);
  }, [view, isLocked]);
}
