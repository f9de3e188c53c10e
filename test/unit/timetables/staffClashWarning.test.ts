import { WEEKDAYS } from '@/constants/enums';
import { findSaveClashes, formatStaffClashWarning } from '@/lib/timetables/staffClashWarning';
import { getTimetableKey } from '@/lib/timetables/timetableOwners';
import { buildStaff } from '@/test/support/builders';

import { buildDraft } from './fixtures';
import { buildRosterSchedule, inclusiveClass, specialClass } from './roster';

const schedule = buildRosterSchedule({ staff: [buildStaff({ id: 'rosa', name: 'Rosa' })] });
const saves = [inclusiveClass, specialClass].map((owner) => ({
  base: { key: getTimetableKey(owner, 'semester1'), timetable: null, slots: [] },
  slots: WEEKDAYS.map((weekday) =>
    buildDraft({ weekday, location: owner.kind, staffIds: ['rosa'] }),
  ),
  ownerName: owner.name,
}));

test('a clash between two timetables of one save counts once', () => {
  expect(findSaveClashes(schedule, saves)).toHaveLength(WEEKDAYS.length);
});

test('the warning lists three clashes and counts the rest', () => {
  expect(formatStaffClashWarning(schedule, findSaveClashes(schedule, saves)).split('\n\n')).toEqual(
    [
      expect.stringContaining('Rosa is in two places on Monday'),
      expect.stringContaining('Tuesday'),
      expect.stringContaining('Wednesday'),
      'And 2 more.',
    ],
  );
});
