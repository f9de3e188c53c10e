import { useWindowDimensions } from 'react-native';

/** In a narrower window, two adjacent week grids would truncate most subjects. */
const MIN_WINDOW_WIDTH = 1200;

export function useIsSideBySide(): boolean {
  return useWindowDimensions().width >= MIN_WINDOW_WIDTH;
}
