import { difference } from 'es-toolkit/array';
import { STUDENT_READERS } from './support/baseline';
import { purgeDocument, seedDocument, setUpDatabase } from './support/database';
import { toTombstone } from './support/documents';
import { expectInvalidFields, getAs, listReaders, saveAsWriter } from './support/requests';
import { CHILD_SAMPLE_NAMES, DELETABLE_SAMPLE_NAMES, SAMPLES } from './support/samples';

setUpDatabase();

describe.each(DELETABLE_SAMPLE_NAMES)('the tombstone of a %s', (name) => {
  const tombstone = toTombstone(SAMPLES[name]);

  test.each([
    ['retained text', { text: 'Private' }],
    ['a false deleted flag', { deleted: false }],
    ['a client time as updatedAt', { updatedAt: 0 }],
  ])('denies %s', async (_, invalidFields) => {
    await seedDocument(SAMPLES[name]);
    await expectInvalidFields(tombstone, invalidFields);
  });

  test.each([
    ['a new document', SAMPLES[name]],
    ['another tombstone', tombstone],
  ])('can be overwritten by %s', async (_, document) => {
    await seedDocument(tombstone);
    expect(await saveAsWriter(document)).toBe('allowed');
  });
});

describe.each(difference(DELETABLE_SAMPLE_NAMES, CHILD_SAMPLE_NAMES))(
  'the versioned tombstone of a %s',
  (name) => {
    const tombstone = toTombstone(SAMPLES[name]);

    test('increments the version', async () => {
      await seedDocument(SAMPLES[name]);
      await expectInvalidFields(tombstone, { version: 1 }, { version: 2 });
    });

    test('requires a stored document', async () => {
      await purgeDocument(tombstone);
      expect(await saveAsWriter(tombstone)).toBe('denied');
      await seedDocument(SAMPLES[name]);
      expect(await saveAsWriter(tombstone)).toBe('allowed');
    });
  },
);

test.each(CHILD_SAMPLE_NAMES)('a missing %s can be tombstoned', async (name) => {
  await purgeDocument(SAMPLES[name]);
  expect(await saveAsWriter(toTombstone(SAMPLES[name]))).toBe('allowed');
});

test.each([
  ['periodTime', 'semester2_1'],
  ['periodTime', 'semester1_11'],
  ['bellSchedule', 'semester1_1'],
  ['studentSlot', 'semester1_student_student2_1_1_special'],
  ['studentSlot', 'semester1_student_student1_6_1_special'],
] as const)('the tombstone of a %s cannot occupy the id %s', (name, id) =>
  expectInvalidFields(toTombstone(SAMPLES[name]), { id }),
);

test('the readers of a studentSlot read its tombstone', async () => {
  await seedDocument(toTombstone(SAMPLES.studentSlot));
  const readers = await listReaders((userId) => getAs(userId, SAMPLES.studentSlot));
  expect(readers).toEqual(STUDENT_READERS);
});
