import * as v from 'valibot';

import {
  createDateSchema,
  createEmailSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTimeSchema,
} from '@/lib/validation/fields';

function getErrorMessage(schema: v.GenericSchema, input: unknown) {
  return v.safeParse(schema, input).issues?.[0].message;
}

test('required text rejects whitespace', () => {
  expect(getErrorMessage(createRequiredTextSchema(), '   ')).toBe('Fill this in to continue.');
});

test('text is trimmed before its length is checked', () => {
  expect(v.parse(createRequiredTextSchema(4), '  Mina ')).toBe('Mina');
});

test('the length error names the limit', () => {
  expect(getErrorMessage(createOptionalTextSchema(2_000), 'a'.repeat(2_001))).toContain('2,000');
});

test('length is measured in UTF-16 code units, like the security rules', () => {
  expect(v.safeParse(createOptionalTextSchema(3), '🎉🎉').success).toBe(false);
});

test('an e-mail address is trimmed and lowercased', () => {
  expect(v.parse(createEmailSchema(), ' Dana@Maple.org ')).toBe('dana@maple.org');
});

test('an e-mail address may contain an apostrophe', () => {
  expect(getErrorMessage(createEmailSchema(), "o'neil@maple.org")).toBeUndefined();
});

test.each([null, '', '2027-02-29'])('the date %p is rejected', (date) => {
  expect(getErrorMessage(createDateSchema(), date)).toBe('Choose a date.');
});

test.each([null, '24:00', '09:00:30'])('the time %p is rejected', (time) => {
  expect(getErrorMessage(createTimeSchema(), time)).toBe('Choose a time.');
});
