import { deburr } from 'es-toolkit/string/deburr';

// Creating a collator is slow, and `localeCompare` with options creates one per comparison.
const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Removes case, Latin accents, whitespace and apostrophes (keyboards type either ' or ’). */
export function normalizeText(text: string): string {
  // The final NFC keeps Hangul syllables composed, so that 하 does not match 한.
  return deburr(text.normalize('NFKC').toLowerCase())
    .normalize('NFC')
    .replace(/[\s'’]/g, '');
}

/** Splits `query` into normalized words. */
export function getSearchTerms(query: string): string[] {
  return query
    .split(/[\s,]+/)
    .map(normalizeText)
    .filter((term) => term !== '');
}

/**
 * Returns a predicate that is true when every word of `query` occurs in one of its arguments.
 * A blank `query` matches everything.
 */
export function createSearchMatcher(query: string): (...fields: string[]) => boolean {
  const terms = getSearchTerms(query);
  if (terms.length === 0) return () => true;

  return (...fields) => {
    const normalizedFields = fields.map(normalizeText);
    return terms.every((term) => normalizedFields.some((field) => field.includes(term)));
  };
}

/** Orders by the device's locale, with numbers by value: "3-2" precedes "3-10". */
export function compareNames(first: string, second: string): number {
  return nameCollator.compare(first, second);
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => compareNames(first.name, second.name));
}
