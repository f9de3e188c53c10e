import { describeOverlap } from '@/lib/conflicts/describeOverlap';
import { buildSlot } from '@/test/support/builders';

const namesById = new Map([['rosa', 'Rosa Alvarez']]);
const mathSlot = buildSlot({
  ownerType: 'class',
  weekday: 1,
  period: 2,
  subject: 'Math',
  room: 'Room 104',
});

function describeSlots(mine: unknown, theirs: unknown) {
  return describeOverlap({ collection: 'slots', field: null, mine, theirs }, namesById);
}

test('describes a slot by position, subject and room', () => {
  expect(describeSlots(mathSlot, { ...mathSlot, subject: 'Art' })).toEqual({
    title: 'Monday, period 2',
    mine: 'Math, Room 104',
    theirs: 'Art, Room 104',
  });
});

test('against a deleted slot, lists the note that would be lost', () => {
  expect(describeSlots(null, { ...mathSlot, note: 'Bring coins' })).toMatchObject({
    mine: 'No lesson (moved or deleted)',
    theirs: expect.stringContaining('Note: Bring coins'),
  });
});

test('the title of a student’s slot names its location', () => {
  const studentSlot = { ...mathSlot, ownerType: 'student', location: 'special' };
  expect(describeSlots(studentSlot, null).title).toBe('Monday, period 2 · Special class');
});

test('adds the fields in which two slots differ', () => {
  expect(describeSlots({ ...mathSlot, staffIds: ['rosa'] }, mathSlot)).toMatchObject({
    mine: 'Math, Room 104\nSupport staff: Rosa Alvarez',
    theirs: 'Math, Room 104\nSupport staff: Empty',
  });
});

test.each([
  ['text', 'Counts %{count} coins', 'Counts %{count} coins'],
  ['text', 'other', 'other'],
  ['area', 'dailyLiving', 'Daily living'],
  ['targetDate', '2026-10-30', 'Oct 30, 2026'],
  ['achievedDate', null, 'Empty'],
  ['archived', false, 'No'],
  ['level', 0, '0'],
  ['coTeacherIds', ['rosa', 'missing'], 'Rosa Alvarez, No longer listed'],
  ['baseline', { date: '2026-09-01', level: 1 }, 'Date: Sep 1, 2026, Level: 1'],
])('formats %s = %j as %j', (field, mine, expected) => {
  const overlap = { collection: 'goals', field, mine, theirs: null } as const;
  expect(describeOverlap(overlap, namesById).mine).toBe(expected);
});

test('omits ids and metadata from a whole document', () => {
  const mine = { id: 'goal-1', studentId: 'mina', version: 3, text: 'Counts coins' };
  const overlap = { collection: 'goals', field: null, mine, theirs: null } as const;
  expect(describeOverlap(overlap, namesById).mine).toBe('Text: Counts coins');
});
