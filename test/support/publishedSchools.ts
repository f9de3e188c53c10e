import { buildBellSchedule, buildCalendarDay, buildSemester } from './builders';
import { buildDayOff, buildPeriodTimes, parsePeriodSpans } from './schedules';

/** A Korean elementary school in 2022 (school.jbedu.kr/ksguam). Grades 5 and 6 are regular. */
export const KOREAN_SCHOOL = {
  periodTimes: buildPeriodTimes(
    '09:00-09:40 09:50-10:30 10:40-11:20 11:30-12:10 13:00-13:40 13:50-14:30',
  ),
  bellSchedules: [
    buildBellSchedule({
      id: 'lowerGrades',
      name: 'Grades 1–2',
      grades: [1, 2],
      everyday: true,
      periods: parsePeriodSpans('09:00-09:40 09:50-10:30 10:40-11:20 11:30-12:10 12:50-13:30'),
    }),
    buildBellSchedule({
      id: 'middleGrades',
      name: 'Grades 3–4',
      grades: [3, 4],
      everyday: true,
      periods: parsePeriodSpans(
        '08:55-09:35 09:45-10:25 10:35-11:15 11:25-12:05 12:15-12:55 13:35-14:15',
      ),
    }),
  ],
};

/** Griffiths Middle School (dusd.net/griffiths). */
export const GRIFFITHS_SCHOOL = {
  periodTimes: buildPeriodTimes(
    '07:55-08:49 08:53-09:55 10:15-11:09 11:13-12:07 12:41-13:35 13:44-14:38',
  ),
  bellSchedules: [
    buildBellSchedule({
      id: 'grade8',
      name: 'Grade 8',
      grades: [8],
      everyday: true,
      periods: parsePeriodSpans(
        '07:55-08:49 08:53-09:55 10:15-11:09 11:43-12:37 12:41-13:35 13:44-14:38',
      ),
    }),
    buildBellSchedule({
      id: 'wednesday',
      name: 'Wednesday',
      weekdays: [3],
      periods: parsePeriodSpans(
        '07:55-08:32 08:36-09:21 09:41-10:18 10:22-10:59 11:03-11:40 12:14-12:51',
      ),
    }),
    buildBellSchedule({
      id: 'minimumDay',
      name: 'Minimum day',
      periods: parsePeriodSpans(
        '07:55-08:33 08:37-09:21 09:25-10:03 10:22-11:00 11:04-11:42 11:46-12:24',
      ),
    }),
  ],
};

export const BAYLESS_SEMESTER = buildSemester({ startDate: '2024-08-20', endDate: '2024-12-20' });

/** Bayless School District in fall 2024 (baylessk12.org). */
export const BAYLESS_CALENDAR = {
  semesters: [BAYLESS_SEMESTER],
  calendarDays: [
    buildDayOff('2024-09-02', 'Labor Day'),
    buildDayOff('2024-10-18'),
    buildDayOff('2024-11-01'),
    buildDayOff('2024-11-05'),
    buildCalendarDay({ startDate: '2024-11-27', endDate: '2024-11-29', name: 'Thanksgiving' }),
  ],
};
