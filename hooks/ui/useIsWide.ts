import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/constants/theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= SIZES.wideBreakpoint;
}
