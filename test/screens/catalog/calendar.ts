import type { Page } from '@playwright/test';

import type { SampleSchool } from '@/dev/seed';

import type { CatalogScreen } from '../screenCatalog';

function getCalendarPath(school: SampleSchool) {
  return `/semesters/${school.semesterId}`;
}

function createButtonPress(name: string) {
  return (page: Page) => page.getByRole('button', { name }).click();
}

export const screens: CatalogScreen[] = [
  { name: 'semesters', role: 'admin', path: '/semesters', readyText: 'Summer semester' },
  { name: 'semester-new', role: 'admin', path: '/semester-editor', readyText: 'Copy period times' },
  {
    name: 'semester-edit',
    role: 'admin',
    path: (school) => `/semester-editor?semesterId=${school.semesterId}`,
    readyText: 'has timetables',
  },
  { name: 'semester-calendar', role: 'admin', path: getCalendarPath, readyText: 'Semester break' },
  {
    name: 'semester-calendar-read-only',
    role: 'aide',
    path: getCalendarPath,
    readyText: 'Semester break',
  },
  {
    name: 'semester-inactive',
    role: 'admin',
    path: (school) => `/semesters/${school.previousSemesterId}`,
    readyText: 'Make active',
  },
  {
    name: 'semester-day-off',
    role: 'admin',
    path: getCalendarPath,
    openSheet: createButtonPress('Thursday, October 15'),
    readyText: 'flagged to move',
  },
  {
    name: 'semester-date-menu',
    role: 'admin',
    path: getCalendarPath,
    openSheet: createButtonPress('Friday, October 23'),
    readyText: 'Add to this date',
  },
  {
    name: 'school-details',
    role: 'admin',
    path: '/school-details',
    readyText: 'America / Chicago',
  },
  { name: 'periods', role: 'admin', path: '/period-times', readyText: '4 h of lessons' },
  {
    name: 'periods-error',
    role: 'admin',
    path: '/period-times',
    setUp: async (page) => {
      await page.getByRole('radio', { name: 'Short day' }).click();
      await page.getByLabel('Period 2 starts').fill('09:20');
    },
    readyText: 'Overlaps period 1',
  },
  {
    name: 'periods-generator',
    role: 'admin',
    path: '/period-times',
    openSheet: createButtonPress('Generate periods'),
    readyText: 'Use these times',
  },
  {
    name: 'periods-shift',
    role: 'admin',
    path: '/period-times',
    openSheet: createButtonPress('Label or shift period 3'),
    readyText: 'By how many minutes',
  },
  {
    name: 'periods-schedule',
    role: 'admin',
    path: '/period-times',
    openSheet: createButtonPress('New bell schedule'),
    readyText: 'When it rings',
  },
  {
    name: 'periods-preview',
    role: 'admin',
    path: '/period-times',
    openSheet: createButtonPress('What rings when'),
    readyText: 'Wednesday, October 14',
  },
];
