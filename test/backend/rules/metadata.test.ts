import { without } from 'es-toolkit/array';
import { LIMITS } from '@/constants/limits';
import { seedDocument, setUpDatabase } from './support/database';
import { createIds, toTombstone } from './support/documents';
import { expectInvalidFields, saveAsWriter } from './support/requests';
import { SAMPLE_NAMES, SAMPLES } from './support/samples';

setUpDatabase();

describe.each(SAMPLE_NAMES)('%s', (name) => {
  const sample = SAMPLES[name];

  test('denies an unknown key', () => expectInvalidFields(sample, { unknown: 1 }));

  test('denies a client time as updatedAt', () =>
    expectInvalidFields(sample, { updatedAt: Date.UTC(2099, 0, 1) }));

  test('denies the deleted flag on a whole document', () =>
    expectInvalidFields(sample, { deleted: true }));

  test('requires every key', async () => {
    const optionalKeys = [];
    for (const key of without(Object.keys(sample), 'collection', 'id')) {
      const outcome = await saveAsWriter(sample, { id: sample.id, [key]: undefined });
      if (outcome === 'allowed') optionalKeys.push(key);
    }
    expect(optionalKeys).toEqual([]);
    expect(await saveAsWriter(sample)).toBe('allowed');
  });
});

test.each(SAMPLE_NAMES.filter((name) => 'version' in SAMPLES[name]))(
  '%s denies a stale version',
  async (name) => {
    await seedDocument({ ...SAMPLES[name], version: 3 });
    await expectInvalidFields(SAMPLES[name], { version: 3 }, { version: 4 });
  },
);

describe('revisions', () => {
  const { record } = SAMPLES;

  test('version starts at 1', () => expectInvalidFields(record, { version: 2 }, { version: 1 }));

  test('version cannot skip a number', async () => {
    await seedDocument({ ...record, version: 3 });
    await expectInvalidFields(record, { version: 5 }, { version: 4 });
  });

  test('version restarts over a tombstone', async () => {
    await seedDocument(toTombstone({ ...record, version: 3 }));
    await expectInvalidFields(record, { version: 4 }, { version: 1 });
  });

  test.each([
    ['no id', [], ['a']],
    ['two ids', ['a', 'b'], ['a']],
    ['a number', [1], ['1']],
    ['an id of more than 128 characters', ['x'.repeat(129)], ['x'.repeat(128)]],
  ])('editIds of a new document denies %s', (_, invalidIds, validIds) =>
    expectInvalidFields(record, { editIds: invalidIds }, { editIds: validIds }),
  );

  test.each([
    ['no appended id', ['a', 'b']],
    ['a dropped id', ['b', 'c']],
    ['a replaced id', ['a', 'x', 'c']],
  ])('editIds of an edit denies %s', async (_, editIds) => {
    await seedDocument({ ...record, editIds: ['a', 'b'] });
    await expectInvalidFields(record, { editIds }, { editIds: ['a', 'b', 'c'] });
  });

  test('editIds grows up to its limit', async () => {
    const editIds = createIds(LIMITS.editIdCount);
    await seedDocument({ ...record, editIds: editIds.slice(0, -1) });
    await expectInvalidFields(record, { editIds: editIds.slice(1) }, { editIds });
  });

  test('editIds drops its oldest id beyond its limit', async () => {
    const editIds = createIds(LIMITS.editIdCount + 1);
    await seedDocument({ ...record, editIds: editIds.slice(0, -1) });
    await expectInvalidFields(record, { editIds }, { editIds: editIds.slice(1) });
  });
});
