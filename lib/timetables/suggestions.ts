import { compact, uniq, uniqBy } from 'es-toolkit/array';

import { createSearchMatcher, normalizeText } from '@/lib/text/search';

const MAX_SUGGESTION_COUNT = 10;

/** Returns the distinct `recentValues` that complete `typedText`, in their given order. */
export function listSuggestions(recentValues: readonly string[], typedText: string): string[] {
  const matchesTypedText = createSearchMatcher(typedText);
  return uniqBy(uniq(compact(recentValues)), normalizeText)
    .filter((value) => value !== typedText && matchesTypedText(value))
    .slice(0, MAX_SUGGESTION_COUNT);
}
