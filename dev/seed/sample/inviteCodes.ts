import { range } from 'es-toolkit/math';

import { CODE_ALPHABET, CODE_LENGTHS } from '@/lib/codes';

import { getFutureInstant, getPastInstant, type SeedContext } from '../context';
import { createRandom } from '../random';
import type { Draft } from '../types';

export type InviteCodeKey = 'openTeacher' | 'openStaff' | 'expired' | 'usedUp' | 'revoked';

export function buildInviteCodes(
  context: SeedContext,
): Record<InviteCodeKey, Draft<'inviteCodes'>> {
  // Codes are document ids across all schools, so each prefix needs its own.
  const random = createRandom(context.prefix);

  function buildInviteCode(overrides: Partial<Draft<'inviteCodes'>>): Draft<'inviteCodes'> {
    const code = range(CODE_LENGTHS.invite)
      .map(() => random.pickItem([...CODE_ALPHABET]))
      .join('');
    return {
      id: code,
      code,
      role: 'teacher',
      expiresAt: getFutureInstant(context, 28),
      maxUses: 5,
      uses: 0,
      revoked: false,
      createdAt: getPastInstant(context, 2),
      ...overrides,
    };
  }

  return {
    openTeacher: buildInviteCode({}),
    openStaff: buildInviteCode({
      role: 'staff',
      maxUses: 2,
      createdAt: getPastInstant(context, 4),
    }),
    usedUp: buildInviteCode({
      role: 'staff',
      maxUses: 1,
      uses: 1,
      createdAt: getPastInstant(context, 9),
    }),
    revoked: buildInviteCode({ revoked: true, createdAt: getPastInstant(context, 12) }),
    expired: buildInviteCode({
      uses: 2,
      createdAt: getPastInstant(context, 45),
      expiresAt: getPastInstant(context, 31),
    }),
  };
}
