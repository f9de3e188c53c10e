import fc from 'fast-check';

import { LOCATION_TYPES } from '@/constants/enums';
import { findLesson, getStudentLessons } from '@/lib/schedule/lessons';
import { getPlacement } from '@/lib/schedule/placement';
import { getUserDay } from '@/lib/schedule/userDay';
import { buildMembership } from '@/test/support/builders';
import { assertProperty } from '@/test/support/properties';
import { buildClassSlot, buildInheritedSlot, buildStudentSlot } from '@/test/support/schedules';

import { buildRosterSchedule, mina, MONDAY, MONDAY_PERIOD_1 } from './fixtures';

const teacher = buildMembership();
const locationArbitrary = fc.constantFrom(...LOCATION_TYPES);
const studentIdArbitrary = fc.constantFrom('mina', 'theo');
const fieldsArbitrary = fc.record({
  location: locationArbitrary,
  subject: fc.constantFrom('Math', 'Music'),
  room: fc.constantFrom('', '104'),
  teacherId: fc.constantFrom(null, 'teacher1', 'teacher2'),
});
const slotArbitrary = fc.oneof(
  fc
    .tuple(fc.constantFrom('inclusiveClass', 'specialClass'), fieldsArbitrary)
    .map(([classId, fields]) => buildClassSlot(classId, fields)),
  fc
    .tuple(studentIdArbitrary, fieldsArbitrary)
    .map(([studentId, fields]) => buildStudentSlot(studentId, fields)),
  fc
    .tuple(studentIdArbitrary, locationArbitrary)
    .map(([studentId, location]) => buildInheritedSlot(studentId, { location })),
);
/** Any combination of class, own and inherited slots in Monday's first period. */
const slotsArbitrary = fc.uniqueArray(slotArbitrary, {
  selector: (slot) => slot.id,
  minLength: 2,
  maxLength: 6,
});

test("a user's day does not depend on the order of the slots", () => {
  assertProperty(
    fc.property(slotsArbitrary, (slots) => {
      const reversedSchedule = buildRosterSchedule({ slots: [...slots].reverse() });
      expect(getUserDay(reversedSchedule, teacher, MONDAY)).toEqual(
        getUserDay(buildRosterSchedule({ slots }), teacher, MONDAY),
      );
    }),
  );
});

test('every slot id of a lesson resolves to that lesson', () => {
  assertProperty(
    fc.property(slotsArbitrary, (slots) => {
      const schedule = buildRosterSchedule({ slots });
      for (const lesson of getUserDay(schedule, teacher, MONDAY).ownLessons) {
        for (const slotId of [lesson.slotId, ...lesson.slotIds]) {
          expect(findLesson(schedule, MONDAY, slotId)).toBe(lesson);
        }
      }
    }),
  );
});

test('a student is in two flagged lessons in a clash, and otherwise in at most one', () => {
  const expectedFlags = { free: [], inclusive: [false], pulledOut: [false], clash: [true, true] };
  assertProperty(
    fc.property(slotsArbitrary, (slots) => {
      const schedule = buildRosterSchedule({ slots });
      const flags = getStudentLessons(schedule, mina, MONDAY).map((lesson) =>
        lesson.clashingStudentIds.includes(mina.id),
      );
      expect(flags).toEqual(expectedFlags[getPlacement(schedule, mina, MONDAY_PERIOD_1).status]);
    }),
  );
});

test("a teacher's day lists their student in each of the student's lessons", () => {
  assertProperty(
    fc.property(slotsArbitrary, (slots) => {
      const schedule = buildRosterSchedule({ slots });
      const entries = getUserDay(schedule, teacher, MONDAY).periods.flatMap(
        (period) => period.entries,
      );
      const listedLessons = entries
        .filter(({ students }) => students.includes(mina))
        .map(({ lesson }) => lesson);
      expect(listedLessons).toEqual(
        expect.arrayContaining(getStudentLessons(schedule, mina, MONDAY)),
      );
    }),
  );
});

test('replaceTimetableSlots gives the same day as a schedule built from the resulting slots', () => {
  const { timetableId } = buildStudentSlot(mina.id);
  assertProperty(
    fc.property(slotsArbitrary, slotsArbitrary, (storedSlots, otherSlots) => {
      const draftSlots = otherSlots.filter((slot) => slot.timetableId === timetableId);
      const retainedSlots = storedSlots.filter((slot) => slot.timetableId !== timetableId);
      const storedSchedule = buildRosterSchedule({ slots: storedSlots });
      const preview = storedSchedule.replaceTimetableSlots(timetableId, draftSlots);
      const expectedSchedule = buildRosterSchedule({ slots: [...retainedSlots, ...draftSlots] });
      expect(getUserDay(preview, teacher, MONDAY)).toEqual(
        getUserDay(expectedSchedule, teacher, MONDAY),
      );
    }),
  );
});
