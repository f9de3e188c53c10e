export { PeriodTimesScreen } from './PeriodTimesScreen';
export { SchoolDetailsScreen } from './SchoolDetailsScreen';
export { SemesterCalendarScreen } from './SemesterCalendarScreen';
export { SemesterEditorScreen } from './SemesterEditorScreen';
export { SemestersScreen } from './SemestersScreen';
