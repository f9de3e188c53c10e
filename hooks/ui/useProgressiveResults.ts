import { useDeferredValue } from 'react';

/**
 * Returns only the first `initialCount` results in the render that follows a change of `filter`,
 * and all of them in the next. A virtualized list would otherwise replace its whole window, which
 * is mostly off screen, before it shows anything.
 */
export function useProgressiveResults<Item>(
  results: readonly Item[],
  filter: unknown,
  initialCount: number,
): readonly Item[] {
  return useDeferredValue(filter) === filter ? results : results.slice(0, initialCount);
}
