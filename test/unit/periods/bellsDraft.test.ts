import { getBells } from '@/lib/calendar/bells';
import { buildBellsChanges, buildBellsCopy } from '@/lib/periods/bellsChanges';
import {
  applyDraft,
  createBellsDraft,
  getSchedulePeriods,
  REGULAR_SCHEDULE_ID,
  removeSchedule,
  setPeriodLabel,
  setScheduleSpans,
  upsertSchedule,
} from '@/lib/periods/bellsDraft';
import { listInvalidScheduleIds } from '@/lib/periods/bellsErrors';
import {
  createScheduleSchema,
  getScheduleDetails,
  getScheduleValues,
} from '@/lib/periods/scheduleForm';
import { getFieldErrors } from '@/test/support/fieldErrors';
import { GRIFFITHS_SCHOOL } from '@/test/support/publishedSchools';
import { buildSchedule, parsePeriodSpans } from '@/test/support/schedules';

const calendar = buildSchedule(GRIFFITHS_SCHOOL);
const settings = calendar.getSemesterSettings('semester1');
const draft = createBellsDraft(settings);
const ONE_PERIOD = parsePeriodSpans('08:00-08:30');

describe('a draft', () => {
  test('starts a new schedule as a copy of the regular periods', () => {
    const nextDraft = upsertSchedule(
      draft,
      getScheduleDetails('new', getScheduleValues(undefined)),
    );
    expect(nextDraft.bellSchedules.at(-1).periods[3]).toEqual({
      number: 4,
      start: '11:13',
      end: '12:07',
    });
  });

  test('keeps a label when the times are replaced', () => {
    const nextDraft = setScheduleSpans(
      setPeriodLabel(draft, 1, 'Advisory'),
      REGULAR_SCHEDULE_ID,
      ONE_PERIOD,
    );
    expect(nextDraft.periods).toEqual([{ ...ONE_PERIOD[0], label: 'Advisory' }]);
  });

  test('restores an edited schedule’s times when a regular period is added back', () => {
    const afterDeletion = setScheduleSpans(draft, REGULAR_SCHEDULE_ID, draft.periods.slice(0, 5));
    const afterEdit = setScheduleSpans(afterDeletion, 'wednesday', ONE_PERIOD);
    const afterRestore = setScheduleSpans(afterEdit, REGULAR_SCHEDULE_ID, draft.periods);
    expect(getSchedulePeriods(afterRestore, 'wednesday').at(-1)).toMatchObject({
      number: 6,
      start: '12:14',
    });
  });

  test('previews the bells of a grade', () => {
    const preview = applyDraft(
      calendar,
      calendar.activeSemester,
      setScheduleSpans(draft, 'grade8', ONE_PERIOD),
    );
    expect(getBells(preview, '2026-10-13', 8)).toMatchObject({ periods: ONE_PERIOD });
  });

  test.each([
    ['no periods', []],
    ['an overlap', parsePeriodSpans('08:00-09:00 08:30-09:30')],
  ])('is invalid when a schedule has %s', (_name, spans) => {
    const preview = applyDraft(
      calendar,
      calendar.activeSemester,
      setScheduleSpans(draft, 'grade8', spans),
    );
    expect(listInvalidScheduleIds(preview.getSemesterSettings('semester1'))).toEqual(['grade8']);
  });
});

describe('the changes of a draft', () => {
  test('omit unchanged documents', () => {
    expect(buildBellsChanges('semester1', settings, removeSchedule(draft, 'grade8'))).toMatchObject(
      [{ id: 'grade8', fields: null }],
    );
  });

  test('do not renumber periods after a deletion', () => {
    const nextDraft = setScheduleSpans(draft, REGULAR_SCHEDULE_ID, draft.periods.slice(4));
    const writes = buildBellsChanges('semester1', settings, nextDraft).filter(
      ({ fields }) => fields,
    );
    expect(writes.map(({ id }) => id)).toEqual(['semester1_5', 'semester1_6']);
  });

  test('give a copied schedule a new id in the new semester', () => {
    expect(buildBellsCopy('spring', settings, () => 'newId').at(-1)).toMatchObject({
      id: 'newId',
      fields: { semesterId: 'spring', name: 'Wednesday', weekdays: [3] },
    });
  });
});

describe('the schedule form', () => {
  function getErrors(values, id = 'new') {
    return getFieldErrors(createScheduleSchema(id, settings), {
      ...getScheduleValues(undefined),
      name: 'Assembly',
      ...values,
    });
  }

  test('rejects a used name in any case', () => {
    expect(getErrors({ name: ' minimum DAY ' })).toEqual({
      name: 'There’s already a schedule named Minimum day.',
    });
  });

  test('accepts a schedule’s own name', () => {
    expect(getErrors({ name: 'Minimum day' }, 'minimumDay')).toEqual({});
  });

  test('requires a weekday for a weekly schedule', () => {
    expect(getErrors({ recurrence: 'weekly' })).toHaveProperty('weekdays');
  });

  test('names the schedule that would tie', () => {
    expect(getErrors({ recurrence: 'everyday', grades: [7, 8] })).toEqual({
      grades: 'Grade 8 already rings every day for the same grades.',
    });
  });

  test('accepts a grade’s own schedule on a weekday that has one for all grades', () => {
    expect(getErrors({ recurrence: 'weekly', weekdays: [3], grades: [0] })).toEqual({});
  });

  test('ignores hidden weekdays', () => {
    expect(getErrors({ recurrence: 'dates', weekdays: [3] })).toEqual({});
  });
});
