export interface NamedPerson {
  id: string;
  name: string;
}

const GIVEN_NAME_PATTERN = /^[\p{L}\p{M}'’-]{2,}$/u;
const HONORIFIC_PATTERN = /^(mr|mrs|ms|mx|miss|dr)$/i;

/** Returns the first word, or all of `name` when that word is not a given name ("Núñez, José"). */
export function getShortName(name: string): string {
  const [firstWord = ''] = name.trim().split(/\s+/);
  const isGivenName = GIVEN_NAME_PATTERN.test(firstWord) && !HONORIFIC_PATTERN.test(firstWord);
  return isGivenName ? firstWord : name.trim();
}

/** Joins short names. A short name that also matches one of `people` or `peers` is written in full. */
export function formatShortNames(
  people: readonly NamedPerson[],
  peers: readonly NamedPerson[] = [],
): string {
  const candidates = [...people, ...peers].map(({ id, name }) => ({
    id,
    shortName: getShortName(name),
  }));
  const names = people.map(({ id, name }) => {
    const shortName = getShortName(name);
    const isAmbiguous = candidates.some(
      (other) => other.id !== id && other.shortName === shortName,
    );
    return isAmbiguous ? name : shortName;
  });
  return names.join(names.some((name) => name.includes(',')) ? '; ' : ', ');
}
