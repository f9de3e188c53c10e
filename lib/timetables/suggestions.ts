import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { createSearchMatcher, normalizeText } from '@/lib/text/search';

const MAX_SUGGESTION_COUNT = 10;

/** The distinct `recentValues` that match `typedText`, or all of them once it equals one. */
export function listSuggestions(recentValues: readonly string[], typedText: string): string[] {
  const values = uniqBy(uniq(compact(recentValues)), normalizeText);
  const matchesTypedText = createSearchMatcher(values.includes(typedText) ? '' : typedText);
  return values.filter((value) => matchesTypedText(value)).slice(0, MAX_SUGGESTION_COUNT);
}
