import { useWindowDimensions } from 'react-native';

import { SIZES } from '@/constants/theme';

export function useIsNarrow(): boolean {
  return useWindowDimensions().width < SIZES.narrowBreakpoint;
}
