import './mockAppModules';

import { findFocusedRoute } from '@react-navigation/native';
import { cleanup, fireEvent, screen } from '@testing-library/react-native';

import { joinRoutes, signedOutRoutes } from '@/app/auth/routes';
import { getMemberState } from '@/app/navigation/linking';
import { getRoleRoutes } from '@/app/navigation/routeRegistry';
import { setErrorReporter } from '@/services/errorReporting';

import {
  advanceTimers,
  CURRENT_TIME,
  endSampleSession,
  renderApp,
  SAMPLE_SCHOOL,
  startSampleSession,
} from './renderApp';
import { SCREEN_CASES, TEACHER_TAB_CASES } from './screenCases';

// getServerFeatures is the only callable that a screen invokes on mount.
jest.mock('@/services/firebase/callables', () => ({
  callFunction: async () => ({ hasEmail: true }),
}));

const { admin, teacher, aide } = SAMPLE_SCHOOL.accounts;

/** `linkLabel` names the button on Sign-in that opens the route. */
const SIGNED_OUT_CASES = {
  SignIn: { linkLabel: null, expectedText: 'Sign in' },
  CreateAccount: { linkLabel: /^Create/, expectedText: 'Your name' },
  ResetPassword: { linkLabel: /^Forgot/, expectedText: 'Send reset link' },
};

const recordError = jest.fn();

function listRouteNames(role) {
  const { tabRoutes, stackRoutes } = getRoleRoutes(role);
  return [...tabRoutes, ...stackRoutes].map(({ name }) => name);
}

function resolveRouteName(path, role) {
  return findFocusedRoute(getMemberState(path, getRoleRoutes(role)))?.name;
}

function expectTextWithoutErrors(expectedText) {
  expect(recordError.mock.calls).toEqual([]);
  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: CURRENT_TIME });
  await endSampleSession();

  recordError.mockClear();
  setErrorReporter(recordError);
  jest.spyOn(console, 'error').mockImplementation(recordError);
  jest.spyOn(console, 'warn').mockImplementation(recordError);
});

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
});

describe.each([admin, teacher, aide])('role $role', (account) => {
  test.each(listRouteNames(account.role))('%s mounts with its data', async (routeName) => {
    expect(Object.keys(SCREEN_CASES)).toContain(routeName);
    const { path: casePath, expectedText } = SCREEN_CASES[routeName];
    const path = typeof casePath === 'string' ? casePath : casePath(account.userId);
    expect(resolveRouteName(path, account.role)).toBe(routeName);

    await startSampleSession(account);
    await renderApp(path);
    expectTextWithoutErrors(expectedText);
  });
});

test.each(TEACHER_TAB_CASES)('$path mounts with its data', async ({ path, expectedText }) => {
  await startSampleSession(teacher);
  await renderApp(path);
  expectTextWithoutErrors(expectedText);
});

test.each(signedOutRoutes)('$name mounts when signed out', async ({ name }) => {
  const { linkLabel, expectedText } = SIGNED_OUT_CASES[name];
  await renderApp();
  if (linkLabel) fireEvent.press(screen.getByRole('button', { name: linkLabel }));
  await advanceTimers();
  expectTextWithoutErrors(expectedText);
});

test.each(joinRoutes)('$name mounts for an account without a school', async () => {
  await startSampleSession({ userId: 'lee', email: 'lee@birch.test', displayName: 'Lee' });
  await renderApp();
  expectTextWithoutErrors(/This is how colleagues will see you/);
});
