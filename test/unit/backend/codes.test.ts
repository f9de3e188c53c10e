import { generateCode } from '@/backend/src/generateCode';
import { formatCode, getCodeKind, getInviteCodeState, normalizeCode } from '@/lib/codes';

test.each([
  'k7qm4xwd',
  ' K7QM 4XWD\n',
  'k7qm-4xwd',
  'K7QM–4XWD',
  'K7QM\u200B4XWD',
  'Ｋ７ＱＭ４ＸＷＤ',
])('normalizeCode accepts %j', (text) => {
  expect(normalizeCode(text)).toBe('K7QM4XWD');
});

test.each([
  ['k7qm', 'K7QM'],
  ['K7QM4XWD', 'K7QM-4XWD'],
  ['K7QM-4XWD ABCDEFGH', 'K7QM-4XWD-ABCD-EFGH'],
])('formatCode groups %s as %s', (code, expected) => {
  expect(formatCode(code)).toBe(expected);
});

test.each(['invite', 'subscription'])('getCodeKind recognizes a generated %s code', (kind) => {
  expect(getCodeKind(formatCode(generateCode(kind)))).toBe(kind);
});

test.each(['', 'K7QM4XW', 'K7QM/XWD'])('getCodeKind returns null for %j', (text) => {
  expect(getCodeKind(text)).toBeNull();
});

test('generated codes contain no look-alike characters', () => {
  const codes = Array.from({ length: 200 }, () => generateCode('subscription'));
  expect(codes.join('')).not.toMatch(/[01ILO]/);
});

test.each([
  [{}, 'active'],
  [{ expiresAt: 1000 }, 'expired'],
  [{ uses: 2 }, 'usedUp'],
  [{ revoked: true }, 'revoked'],
])('getInviteCodeState with %j is %s', (fields, expected) => {
  const invite = { expiresAt: 1001, uses: 1, maxUses: 2, revoked: false, ...fields };
  expect(getInviteCodeState(invite, 1000)).toBe(expected);
});
