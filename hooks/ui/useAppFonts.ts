import { noop } from 'es-toolkit/function/noop';
import { loadAsync, useFonts } from 'expo-font';

import { FONTS } from '@/constants/theme';

const FONT_SOURCES = {
  [FONTS.regular]: require('@/assets/fonts/Inter-Regular.ttf'),
  [FONTS.semibold]: require('@/assets/fonts/Inter-SemiBold.ttf'),
  [FONTS.heavy]: require('@/assets/fonts/Inter-ExtraBold.ttf'),
};

/** Starts loading before the first render, which a browser then runs in parallel with it. */
export function preloadAppFonts(): void {
  loadAsync(FONT_SOURCES).catch(noop);
}

/** Returns true once loading has settled. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
