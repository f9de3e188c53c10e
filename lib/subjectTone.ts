import { SUBJECT_TONES, type ToneName } from '@/constants/theme';

import { normalizeText } from './text/search';

// With this seed, Reading, Math, Science, Art, Music, Speech, PE and Social get distinct tones.
const HASH_SEED = 27_566_486;
const HASH_MULTIPLIER = 0x9e3779b1;
const HASH_RANGE = 2 ** 32;

/** Returns the same tone on every device. Case, accents and whitespace are ignored. */
export function getSubjectTone(subject: string): ToneName {
  let hash = HASH_SEED;
  for (const character of normalizeText(subject)) {
    hash = Math.imul(hash ^ character.charCodeAt(0), HASH_MULTIPLIER) >>> 0;
  }
  const toneIndex = Math.floor((hash / HASH_RANGE) * SUBJECT_TONES.length);
  return SUBJECT_TONES[toneIndex] ?? SUBJECT_TONES[0];
}
