import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import { CALLABLE_SCHEMAS } from '@/lib/callableSchemas';

const VALID_INPUTS = {
  redeemCode: { code: 'K7QM4XWD', displayName: 'Dana', timeZone: 'Asia/Seoul' },
  createInviteCode: {
    role: 'staff',
    validDays: LIMITS.inviteValidDays,
    maxUses: LIMITS.inviteUseCount,
  },
  emailInviteCode: {
    code: 'K7QM4XWD',
    recipients: Array(LIMITS.inviteRecipientCount).fill('ana@cedar.test'),
  },
  renameStaff: { staffId: 'staff1', name: 'a'.repeat(LIMITS.shortTextLength) },
  setTeachers: {
    collection: 'students',
    id: 'student1',
    ownerTeacherId: 'teacher1',
    coTeacherIds: Array(LIMITS.coTeacherCount).fill('teacher2'),
  },
};

test.each(Object.entries(VALID_INPUTS))('%s accepts an input at its limits', (name, input) => {
  expect(v.safeParse(CALLABLE_SCHEMAS[name], input).success).toBe(true);
});

test.each([
  ['redeemCode', 'a blank name', { displayName: '  ' }],
  ['redeemCode', 'an unknown time zone', { timeZone: 'Mars/Olympus' }],
  ['createInviteCode', 'the administrator role', { role: 'admin' }],
  ['createInviteCode', 'too many days', { validDays: LIMITS.inviteValidDays + 1 }],
  ['createInviteCode', 'too many uses', { maxUses: LIMITS.inviteUseCount + 1 }],
  ['createInviteCode', 'zero uses', { maxUses: 0 }],
  ['createInviteCode', 'fractional uses', { maxUses: 1.5 }],
  ['emailInviteCode', 'two addresses in one entry', { recipients: ['a@cedar.test,b@cedar.test'] }],
  [
    'emailInviteCode',
    'too many recipients',
    { recipients: Array(LIMITS.inviteRecipientCount + 1).fill('ana@cedar.test') },
  ],
  ['renameStaff', 'a path as an id', { staffId: 'staff1/notes/1' }],
  ['renameStaff', 'too many UTF-16 units', { name: '🙂'.repeat(LIMITS.shortTextLength / 2 + 1) }],
  ['setTeachers', 'another collection', { collection: 'memberships' }],
  [
    'setTeachers',
    'too many co-teachers',
    { coTeacherIds: Array(LIMITS.coTeacherCount + 1).fill('teacher2') },
  ],
])('%s rejects %s', (name, _description, fields) => {
  expect(v.safeParse(CALLABLE_SCHEMAS[name], { ...VALID_INPUTS[name], ...fields }).success).toBe(
    false,
  );
});
