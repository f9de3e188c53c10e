import type { EpochMillis } from '@/types/primitives';
import type { InviteCode } from '@/types/school';

export type InviteCodeState = 'active' | 'revoked' | 'usedUp' | 'expired';

export type CodeKind = 'invite' | 'subscription';

/** Excludes 0, O, 1, I and L, which are easily confused. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const CODE_LENGTHS: Record<CodeKind, number> = { invite: 8, subscription: 16 };

/** Whitespace, hyphens, and the dashes and zero-width spaces that pasted text can contain. */
const SEPARATOR_PATTERN = /[\s\u200B\u2010-\u2015\u2212-]/g;

/** Converts a typed or pasted code to its stored form: upper case, without separators. */
export function normalizeCode(text: string): string {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
}

/** Formats `code` for display, in groups of four characters. */
export function formatCode(code: string): string {
  return normalizeCode(code).replace(/.{4}(?=.)/g, '$&-');
}

/** Returns null when `text` has the format of neither kind of code. */
export function getCodeKind(text: string): CodeKind | null {
  const code = normalizeCode(text);
  if (!/^[A-Z0-9]+$/.test(code)) return null;
  if (code.length === CODE_LENGTHS.invite) return 'invite';
  return code.length === CODE_LENGTHS.subscription ? 'subscription' : null;
}

/** Only an `active` code can be redeemed. */
export function getInviteCodeState(
  invite: Pick<InviteCode, 'revoked' | 'uses' | 'maxUses' | 'expiresAt'>,
  now: EpochMillis,
): InviteCodeState {
  if (invite.revoked) return 'revoked';
  if (invite.uses >= invite.maxUses) return 'usedUp';
  return now < invite.expiresAt ? 'active' : 'expired';
}
