import * as Sentry from '@sentry/react-native';

import { startCrashReports } from '@/services/crashReports/startCrashReports';
import { reportError } from '@/services/errorReporting';
import { ServerError } from '@/services/serverError';

const PRIVATE_TEXT = 'Mina had a meltdown';
const PRIVATE_TEXT_PATTERN = /mina\b|meltdown/i;

const mockSendEnvelope = jest.fn();

// The real SDK builds and processes each event. Only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  return { ...sdk, init: (options) => sdk.init({ ...options, transport }) };
});

/** Resolves to the envelope that the SDK sends as a result of `action`. */
function captureEnvelope(action: () => void): Promise<unknown[]> {
  return new Promise((resolve) => {
    mockSendEnvelope.mockImplementation(async (envelope) => resolve(envelope));
    action();
  });
}

function getException([, [[, event]]]) {
  return event.exception.values.at(-1);
}

beforeAll(async () => {
  // In development mode, the SDK sends stack traces to Metro for symbolication.
  globalThis.__DEV__ = false;
  ErrorUtils.setGlobalHandler(jest.fn());
  startCrashReports('https://publickey@sentry.invalid/1');
  await captureEnvelope(() => reportError(new Error('Reported before the SDK is loaded')));
});

afterAll(() => Sentry.close());

test('a failed sync is reported with its reason', async () => {
  const envelope = await captureEnvelope(() => reportError(new ServerError('permissionDenied')));
  expect(getException(envelope)).toMatchObject({ type: 'ServerError', value: 'permissionDenied' });
});

test('an unhandled error is reported with its type and stack', async () => {
  const envelope = await captureEnvelope(() =>
    ErrorUtils.getGlobalHandler()(new TypeError(PRIVATE_TEXT), false),
  );
  expect(getException(envelope)).toMatchObject({
    type: 'TypeError',
    value: 'Message omitted',
    stacktrace: {
      frames: expect.arrayContaining([expect.objectContaining({ function: 'captureEnvelope' })]),
    },
  });
});

test.each([
  ['the message', new Error(`Cannot save "${PRIVATE_TEXT}"`)],
  [
    'message lines that resemble stack frames',
    new Error('Cannot save:\n at meltdown (Mina 10:30:15)\nmina@home.js:1:2'),
  ],
  ['the cause', new ServerError('invalidArgument', new Error(PRIVATE_TEXT))],
  [
    'properties',
    Object.assign(new Error('Failed'), { name: 'Mina', code: PRIVATE_TEXT, text: PRIVATE_TEXT }),
  ],
  ['a thrown string', PRIVATE_TEXT],
  ['a thrown object', { name: 'Mina', text: PRIVATE_TEXT }],
])('typed text in %s is not sent', async (_description, error) => {
  const envelope = await captureEnvelope(() => reportError(error));
  expect(JSON.stringify(envelope)).not.toMatch(PRIVATE_TEXT_PATTERN);
});

test('typed text that the SDK collects around an error is not sent', async () => {
  Sentry.addBreadcrumb({ category: 'touch', message: PRIVATE_TEXT });
  const envelope = await captureEnvelope(() =>
    Sentry.captureEvent({
      exception: { values: [{ type: 'RangeError' }] },
      message: PRIVATE_TEXT,
      transaction: PRIVATE_TEXT,
      request: { url: 'https://stepbell.invalid/students?query=Mina' },
      user: { username: 'Mina' },
      tags: { label: PRIVATE_TEXT },
      extra: { arguments: [PRIVATE_TEXT] },
      contexts: { device: { name: 'Mina’s iPad', model: 'iPad14,1' } },
    }),
  );
  expect(JSON.stringify(envelope)).not.toMatch(PRIVATE_TEXT_PATTERN);
});
