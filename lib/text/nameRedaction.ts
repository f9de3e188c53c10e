import { normalizeText } from './search';

export type NameRedactor = (text: string) => string;

const REPLACEMENT = '…';
const MIN_NAME_LENGTH = 2;
const CASED_WORD_PATTERN = /[\p{Lu}\p{Ll}][\p{Lu}\p{Ll}\p{M}'’]*/gu;
/** Matches scripts without case, such as Hangul, in which particles attach directly to a name. */
const UNCASED_WORD_PATTERN = /\p{Lo}[\p{Lo}\p{Lm}\p{M}]*/gu;
const ADJACENT_REPLACEMENTS_PATTERN = /…([\s,-]*…)+/g;
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;

function findWords(text: string, pattern: RegExp): string[] {
  return text.match(pattern) ?? [];
}

/** Example: "Ha-neul Kim" gives ha, neul, kim, haneul and haneulkim. */
function listCasedVariants(name: string): string[] {
  const joinedWords = [...name.split(/\s+/), name].map((part) =>
    findWords(part, CASED_WORD_PATTERN).join(''),
  );
  return [...findWords(name, CASED_WORD_PATTERN), ...joinedWords].map(normalizeText);
}

/** Adds the given name of a name written without a space: 김하늘 gives 김하늘 and 하늘. */
function listUncasedVariants(name: string): string[] {
  return findWords(name, UNCASED_WORD_PATTERN).flatMap((word) =>
    word === name ? [word, word.slice(-MIN_NAME_LENGTH)] : [word],
  );
}

function listVariants(names: readonly string[], expandName: (name: string) => string[]): string[] {
  return names.flatMap(expandName).filter((variant) => variant.length >= MIN_NAME_LENGTH);
}

/**
 * Returns a function that replaces every part of the students' names in a text, ignoring case,
 * accents and a possessive ending. It returns an empty string for a text that consists only of names.
 */
export function createNameRedactor(students: readonly { name: string }[]): NameRedactor {
  const names = students.map(({ name }) => name.normalize('NFC'));
  const casedVariants = new Set(listVariants(names, listCasedVariants));
  const uncasedVariants = listVariants(names, listUncasedVariants);

  function containsName(word: string): boolean {
    const camelCaseParts = word.split(/(?=\p{Lu})/u);
    return [word, ...camelCaseParts]
      .map(normalizeText)
      .some((part) => casedVariants.has(part) || casedVariants.has(part.replace(/s$/, '')));
  }

  return (text) => {
    const composedText = text.normalize('NFC');
    const redactedText = uncasedVariants
      .reduce((result, variant) => result.replaceAll(variant, REPLACEMENT), composedText)
      .replace(CASED_WORD_PATTERN, (word) => (containsName(word) ? REPLACEMENT : word));
    if (redactedText === composedText) return text;
    if (!ALPHANUMERIC_PATTERN.test(redactedText)) return '';
    return redactedText.replace(ADJACENT_REPLACEMENTS_PATTERN, REPLACEMENT);
  };
}
