import useLatestCallback from 'use-latest-callback';

/**
 * Calls the latest `onPress` without the press event. The handler keeps its identity, so a control
 * that is given an inline function does not render its views again.
 */
export function usePressHandler(onPress: () => void): () => void {
  return useLatestCallback(() => onPress());
}
