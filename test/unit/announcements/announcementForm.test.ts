import * as v from 'valibot';

import {
  createAnnouncementSchema,
  getAnnouncementFormValues,
  getEditedFields,
} from '@/lib/announcements/announcementForm';
import { buildAnnouncement } from '@/test/support/builders';
import { getFieldErrors } from '@/test/support/fieldErrors';

const NOW = Date.parse('2026-10-14T15:00Z');

const announcement = buildAnnouncement({ title: 'Fire drill', body: 'At 10:15.' });
const values = getAnnouncementFormValues(announcement);
const schema = createAnnouncementSchema('2026-10-14');

test('a blank title is refused', () => {
  expect(getFieldErrors(schema, { ...values, title: '  ' })).toEqual({
    title: 'Give the announcement a title.',
  });
});

test('an overlong body is refused with its limit', () => {
  expect(getFieldErrors(schema, { ...values, body: 'a'.repeat(20_001) }).body).toContain('20,000');
});

test("the body's inner line breaks are kept", () => {
  expect(v.parse(schema, { ...values, body: ' One\n\nTwo\n' }).body).toBe('One\n\nTwo');
});

test('a visibleUntil before minDate is refused', () => {
  expect(getFieldErrors(schema, { ...values, visibleUntil: '2026-10-13' })).toEqual({
    visibleUntil: 'Choose today or a later day.',
  });
});

test('a past visibleUntil is accepted when minDate is null', () => {
  expect(
    getFieldErrors(createAnnouncementSchema(null), { ...values, visibleUntil: '2026-10-13' }),
  ).toEqual({});
});

test('a changed body sets editedAt', () => {
  expect(getEditedFields(announcement, { ...values, body: 'At 11:00.' }, NOW).editedAt).toBe(NOW);
});

test('pinning does not set editedAt', () => {
  expect(getEditedFields(announcement, { ...values, pinned: true }, NOW).editedAt).toBeNull();
});
