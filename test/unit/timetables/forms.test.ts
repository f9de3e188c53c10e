import * as v from 'valibot';

import { createClassSchema, createSlotSchema } from '@/lib/timetables/schemas';
import { listSuggestions } from '@/lib/timetables/suggestions';

import { buildDraft } from './fixtures';

describe('createSlotSchema', () => {
  test('requires a subject', () => {
    const { issues } = v.safeParse(createSlotSchema(undefined), buildDraft({ subject: '  ' }));
    expect(issues).toMatchObject([{ path: [{ key: 'subject' }], message: 'Enter a subject.' }]);
  });

  test('clears the fields that an inherited slot reads from its class', () => {
    const draft = buildDraft({
      inherited: true,
      subject: 'Math',
      room: '12',
      teacherId: 'teacher1',
      note: 'Sit in front',
    });
    expect(v.parse(createSlotSchema(undefined), draft)).toMatchObject({
      subject: '',
      room: '',
      teacherId: null,
      note: 'Sit in front',
    });
  });

  test('rejects the location of the cell’s other slot', () => {
    const { issues } = v.safeParse(
      createSlotSchema('special'),
      buildDraft({ location: 'special' }),
    );
    expect(issues).toMatchObject([{ path: [{ key: 'location' }] }]);
  });
});

test('createClassSchema rejects a duplicate name in any case', () => {
  const schema = createClassSchema([{ name: 'Sunflower', kind: 'special', grade: 3 }]);
  expect(
    v.safeParse(schema, { name: ' sunflower', kind: 'special', grade: 3 }).issues,
  ).toMatchObject([{ path: [{ key: 'name' }] }]);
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
