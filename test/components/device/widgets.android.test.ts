import { AppRegistry } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { homeScreenWidgets } from '@/services/device/widgets/widgets';
import { startDeviceSchedule } from '@/services/deviceSchedule/deviceSchedule';
import { sessionStore } from '@/services/session/sessionStore';
import { advancePastDebounce, MONDAY_MORNING, signInTeacher } from '@/test/support/deviceSchedule';
import { getDrawnTrees, listTreeTexts } from '@/test/support/fakeWidgetModules';

const TUESDAY_MORNING = Date.parse('2026-09-15T07:00Z');
const TUESDAY_TEXTS = [
  'Tuesday',
  'Sep 15',
  ...['9:00', '9:40', 'Reading', 'Room 104'],
  ...['9:50', '10:30', 'Math', 'Room 106'],
];

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

async function syncScheduleAt(now) {
  jest.setSystemTime(now);
  signInTeacher();
  await advancePastDebounce();
}

/** Runs the registered task as Android does, and returns the texts that it draws. */
async function runWidgetTask(widgetAction, widgetName, size = { width: 340, height: 180 }) {
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({ widgetAction, widgetName, widgetId: 2, ...size });
  return listTreeTexts(getDrawnTrees(widgetName).light);
}

beforeAll(() => {
  jest.useFakeTimers();
  homeScreenWidgets.registerHeadlessTask();
  startDeviceSchedule();
});

test("acceptance 11: an added Today widget lists today's periods with their times", async () => {
  await syncScheduleAt(TUESDAY_MORNING);
  expect(await runWidgetTask('WIDGET_ADDED', 'Today')).toEqual(TUESDAY_TEXTS);
});

test('a periodic update on Tuesday lists Tuesday when the app last ran on Monday at 23:59', async () => {
  await syncScheduleAt(Date.parse('2026-09-14T23:59Z'));
  jest.setSystemTime(TUESDAY_MORNING);
  expect(await runWidgetTask('WIDGET_UPDATE', 'Today')).toEqual(TUESDAY_TEXTS);
});

test('a resized Today widget counts the periods that do not fit', async () => {
  await syncScheduleAt(TUESDAY_MORNING);
  const texts = await runWidgetTask('WIDGET_RESIZED', 'Today', { width: 150, height: 110 });
  expect(texts).toEqual(['Tue', '+1 more', '9:00', '9:40', 'Reading', 'Room 104']);
});

test('a sync redraws the Weekly widget with five columns', async () => {
  await syncScheduleAt(MONDAY_MORNING);
  expect(listTreeTexts(getDrawnTrees('Weekly').light).join(', ')).toBe(
    'This week, Sep 14 – Sep 18, 1, 2, Mon, Tue, Reading, Math, Wed, Thu, Fri',
  );
});

describe.each(['Today', 'Weekly'])('the %s widget', (widgetName) => {
  beforeEach(() => syncScheduleAt(TUESDAY_MORNING));

  test('opens the app on a tap', () => {
    expect(getDrawnTrees(widgetName).light.props.clickAction).toBe('OPEN_APP');
  });

  test('describes its lessons to a screen reader', () => {
    expect(getDrawnTrees(widgetName).light.props.accessibilityLabel).toMatch(
      /Tuesday.*Reading.*Math/,
    );
  });

  test('has a light and a dark variant', () => {
    expect(getDrawnTrees(widgetName)).toMatchObject({
      light: { props: { backgroundColor: LIGHT_THEME.colors.card } },
      dark: { props: { backgroundColor: DARK_THEME.colors.card } },
    });
  });

  test('shows "No timetable" after sign-out', async () => {
    sessionStore.setState({ account: null });
    await advancePastDebounce();
    expect(listTreeTexts(getDrawnTrees(widgetName).light).slice(1)).toEqual(['No timetable']);
  });
});
