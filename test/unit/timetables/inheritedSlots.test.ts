import { formatSubjects, relocateSlot } from '@/lib/timetables/inheritedSlots';
import { buildInheritedDraft } from '@/lib/timetables/slotDrafts';

import { buildDraft, MONDAY, TUESDAY, WEDNESDAY } from './fixtures';

const reading = buildDraft({ ...MONDAY, location: 'special', subject: 'Reading', room: '104' });
const classSlots = [
  reading,
  { ...reading, ...TUESDAY },
  { ...reading, ...WEDNESDAY, subject: 'Math' },
];
const inheritedSlot = { ...buildInheritedDraft(MONDAY, 'special'), note: 'Large print' };

test('a relocated slot stays inherited where the class holds the same lesson', () => {
  expect(relocateSlot(inheritedSlot, TUESDAY, classSlots)).toEqual({
    ...inheritedSlot,
    ...TUESDAY,
  });
});

test('a relocated slot becomes an own lesson where the class holds another lesson', () => {
  expect(relocateSlot(inheritedSlot, WEDNESDAY, classSlots)).toEqual({
    ...reading,
    ...WEDNESDAY,
    note: 'Large print',
  });
});

test('an inherited slot is named after its class slot', () => {
  expect(formatSubjects([inheritedSlot], classSlots)).toBe('Reading');
});
