import { range } from 'es-toolkit/math';
import { LEVELS, LOCATION_TYPES, WEEKDAYS } from '@/constants/enums';
import { LIMITS } from '@/constants/limits';
import { USERS } from './support/baseline';
import { purgeDocument, seedDocument, setUpDatabase } from './support/database';
import { createIds, toTombstone } from './support/documents';
import {
  commitAs,
  expectInvalidFields,
  prepareWrite,
  saveAs,
  saveAsWriter,
} from './support/requests';
import { CHILD_SAMPLE_NAMES, SAMPLES, getWriterId } from './support/samples';

setUpDatabase();

const PERIOD_NUMBERS = range(1, LIMITS.periodCount + 1);
const PERIODS = PERIOD_NUMBERS.map((number) => ({ number, start: '09:00', end: '09:40' }));

function createTeachingChanges(count: number) {
  return range(count).map((index) => ({ date: '2026-09-14', note: `Change ${index}` }));
}

describe.each(CHILD_SAMPLE_NAMES)('%s', (name) => {
  test.each([
    ['an edit', SAMPLES[name]],
    ['a tombstone', toTombstone(SAMPLES[name])],
  ])("%s requires its parent's next version", async (_, document) => {
    await saveAsWriter(SAMPLES[name]);
    expect(await commitAs(getWriterId(document), [prepareWrite(document)])).toBe('denied');
    expect(await saveAsWriter(document)).toBe('allowed');
  });
});

test('a slot requires its own timetable, not another one', async () => {
  const slot = prepareWrite(SAMPLES.studentSlot);
  expect(await commitAs(USERS.owner, [slot, prepareWrite(SAMPLES.classTimetable)])).toBe('denied');
  expect(await commitAs(USERS.owner, [slot, prepareWrite(SAMPLES.studentTimetable)])).toBe(
    'allowed',
  );
});

test('a slot can be written with a timetable that is created over a tombstone', async () => {
  await seedDocument(toTombstone({ ...SAMPLES.studentTimetable, version: 4 }));
  expect(await saveAsWriter(SAMPLES.studentSlot)).toBe('allowed');
});

test('goal.teachingChanges grows up to its limit', async () => {
  const limit = LIMITS.teachingChangeCount;
  await seedDocument({ ...SAMPLES.goal, teachingChanges: createTeachingChanges(limit - 1) });
  await expectInvalidFields(
    SAMPLES.goal,
    { teachingChanges: createTeachingChanges(limit + 1) },
    { teachingChanges: createTeachingChanges(limit) },
  );
});

// Firestore allows 20 document look-ups per transaction and 1,000 expressions per write.
describe('the evaluation limits allow', () => {
  test.each([
    ['a new', purgeDocument],
    ['a stored', seedDocument],
  ])('%s student timetable with a new slot in every cell and location', async (_, seedState) => {
    await seedState(SAMPLES.studentTimetable);
    const staffIds = createIds(LIMITS.slotStaffCount);
    const slots = WEEKDAYS.flatMap((weekday) =>
      PERIOD_NUMBERS.flatMap((period) =>
        LOCATION_TYPES.map((location) =>
          prepareWrite(SAMPLES.studentSlot, { weekday, period, location, staffIds }),
        ),
      ),
    );
    const timetable = prepareWrite(SAMPLES.studentTimetable);
    expect(slots).toHaveLength(100);
    expect(await commitAs(USERS.owner, [timetable, ...slots])).toBe('allowed');
  });

  test('a new semester with every period and 20 full bell schedules', async () => {
    const semesterId = 'semester3';
    const writes = [
      prepareWrite(SAMPLES.semester, { id: semesterId }),
      ...PERIODS.map((period) => prepareWrite(SAMPLES.periodTime, { ...period, semesterId })),
      ...createIds(20).map((id) =>
        prepareWrite(SAMPLES.bellSchedule, { id, semesterId, periods: PERIODS }),
      ),
    ];
    expect(await commitAs(USERS.admin, writes)).toBe('allowed');
  });

  test('an edit of a full bell schedule', async () => {
    await seedDocument(SAMPLES.bellSchedule);
    expect(await saveAsWriter(SAMPLES.bellSchedule, { periods: PERIODS })).toBe('allowed');
  });

  test("a co-teacher's edit that fills every optional field of a goal", async () => {
    const teachingChanges = createTeachingChanges(LIMITS.teachingChangeCount);
    const editIds = createIds(LIMITS.editIdCount);
    await seedDocument({ ...SAMPLES.goal, editIds, teachingChanges: teachingChanges.slice(0, -5) });
    const outcome = await saveAs(USERS.coTeacher, SAMPLES.goal, {
      status: 'achieved',
      achievedDate: '2026-10-01',
      baseline: { date: '2026-09-01', level: 1 },
      levelLabels: LEVELS.map(String),
      teachingChanges,
    });
    expect(outcome).toBe('allowed');
  });
});
