import { randomInt } from 'node:crypto';

import { CODE_ALPHABET, CODE_LENGTHS, type CodeKind } from '@/lib/codes';

export function generateCode(kind: CodeKind): string {
  return Array.from({ length: CODE_LENGTHS[kind] }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}
