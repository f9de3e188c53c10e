import { useFonts } from 'expo-font';

import { FONTS } from '@/constants/theme';

/** Returns true once loading has settled. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.regular]: require('@/assets/fonts/Inter-Regular.ttf'),
    [FONTS.semibold]: require('@/assets/fonts/Inter-SemiBold.ttf'),
    [FONTS.heavy]: require('@/assets/fonts/Inter-ExtraBold.ttf'),
  });
  return isLoaded || error !== null;
}
