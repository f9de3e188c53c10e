import { createClassSchema, createSlotSchema } from '@/lib/timetables/schemas';
import { listSuggestions } from '@/lib/timetables/suggestions';

import { buildDraft } from './fixtures';

describe('createSlotSchema', () => {
  test('requires a subject', () => {
    const { error } = createSlotSchema(undefined).safeParse(buildDraft({ subject: '  ' }));
    expect(error?.issues).toMatchObject([{ path: ['subject'], message: 'Enter a subject.' }]);
  });

  test('clears the fields that an inherited slot reads from its class', () => {
    const draft = buildDraft({
      inherited: true,
      subject: 'Math',
      room: '12',
      teacherId: 'teacher1',
      note: 'Sit in front',
    });
    expect(createSlotSchema(undefined).parse(draft)).toMatchObject({
      subject: '',
      room: '',
      teacherId: null,
      note: 'Sit in front',
    });
  });

  test('rejects the location of the cell’s other slot', () => {
    const { error } = createSlotSchema('special').safeParse(buildDraft({ location: 'special' }));
    expect(error?.issues).toMatchObject([{ path: ['location'] }]);
  });
});

test('createClassSchema rejects a duplicate name in any case', () => {
  const schema = createClassSchema([{ name: 'Sunflower', kind: 'special', grade: 3 }]);
  expect(
    schema.safeParse({ name: ' sunflower', kind: 'special', grade: 3 }).error?.issues,
  ).toMatchObject([{ path: ['name'] }]);
});

describe('listSuggestions', () => {
  test('lists each value once, in its most recent spelling', () => {
    expect(listSuggestions(['Math', '', 'Art', 'math'], '')).toEqual(['Math', 'Art']);
  });

  test('keeps the alternatives to a chosen value', () => {
    expect(listSuggestions(['Math', 'Art'], 'Math')).toEqual(['Math', 'Art']);
  });

  test('filters by the typed text', () => {
    expect(listSuggestions(['Math', 'Música', 'Art'], 'mus')).toEqual(['Música']);
  });
});
