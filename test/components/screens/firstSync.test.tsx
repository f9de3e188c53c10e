import './mockAppModules';

import { act, cleanup, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';

import { formatDate } from '@/lib/format/dates';
import { FakeConnection } from '@/test/support/sync/fakeServer';

import {
  CURRENT_TIME,
  endSampleSession,
  renderApp,
  SAMPLE_SCHOOL,
  startSampleSession,
} from './renderApp';
import { SCREEN_CASES } from './screenCases';

const SEMESTERS_DELAY_MS = 3_000;

/** Opens `path` during a first sync whose semesters arrive after the screen mounts. */
async function openBeforeSemestersLoad(path) {
  const { fetchScope } = FakeConnection.prototype;
  const fetchSpy = jest.spyOn(FakeConnection.prototype, 'fetchScope');
  fetchSpy.mockImplementation(async function fetchWithDelay(scope) {
    if (scope.collection === 'semesters') await delay(SEMESTERS_DELAY_MS);
    return fetchScope.call(this, scope);
  });
  await startSampleSession(SAMPLE_SCHOOL.accounts.teacher);
  fetchSpy.mockRestore();
  await renderApp(path);
  await act(() => jest.advanceTimersByTimeAsync(SEMESTERS_DELAY_MS));
}

beforeEach(() => jest.useFakeTimers({ now: CURRENT_TIME }));

afterEach(async () => {
  cleanup();
  await endSampleSession();
});

test('the progress report defaults to the semester range', async () => {
  await openBeforeSemestersLoad(SCREEN_CASES.ProgressReport.path);
  expect(screen.getByRole('radio', { name: 'Semester' })).toBeChecked();
});

test('a new goal targets the end of the semester', async () => {
  const { endDate } = SAMPLE_SCHOOL.data.semesters.find(
    ({ id }) => id === SAMPLE_SCHOOL.semesterId,
  );
  await openBeforeSemestersLoad(SCREEN_CASES.GoalEditor.path);
  expect(screen.getByText(formatDate(endDate), { exact: false })).toBeOnTheScreen();
});
