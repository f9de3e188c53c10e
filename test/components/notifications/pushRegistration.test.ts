import AsyncStorage from '@react-native-async-storage/async-storage';
import { signOut } from 'firebase/auth';

import { setEnvironment } from '@/services/environment';
import { setErrorReporter } from '@/services/errorReporting';
import { callFunction } from '@/services/firebase/callables';
import { ServerError } from '@/services/serverError';
import { registerDevice } from '@/services/session/pushRegistration';
import { applyAuthUser, endSession } from '@/services/session/sessionLifecycle';

jest.mock('firebase/auth', () => ({ signOut: jest.fn() }));
jest.mock('@/services/firebase/callables', () => ({ callFunction: jest.fn() }));
jest.mock('@/services/firebase/firestoreServer', () => ({}));
jest.mock('@/services/firebase/app', () => ({
  getFirebaseAuth: () => ({ currentUser: null }),
  getFirebaseFunctions: jest.fn(),
}));

/** Longer than the maximum retry delay and the channel's timeout. */
const SETTLE_TIME_MS = 60_000;

/** The completed requests to Firebase and to the channel, in order. */
let requests: string[] = [];
let isOnline: boolean;

async function sendRequest(name: string) {
  if (!isOnline) throw new ServerError('unreachable');
  requests.push(name);
}

const pushChannel = {
  register: jest.fn(() => sendRequest('register').then(() => 'token1')),
  unregister: jest.fn(() => sendRequest('unregister')),
  onReceive: jest.fn(),
};

function settleRequests() {
  return jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
}

async function signInAndRegister(userId: string) {
  await applyAuthUser({ uid: userId });
  void registerDevice(userId);
  await settleRequests();
}

beforeEach(async () => {
  jest.useFakeTimers();
  setErrorReporter(jest.fn());
  setEnvironment({ settings: { firebase: {} }, services: { pushChannel } });
  callFunction.mockImplementation((_functions, name, { token }) => sendRequest(`${name} ${token}`));
  signOut.mockImplementation(async () => {
    requests.push('signOut');
    void applyAuthUser(null);
  });
  await AsyncStorage.clear();
  isOnline = true;
  await signInAndRegister('teacher1');
  requests = [];
});

test('a registration sends the token to the server', async () => {
  await registerDevice('teacher1');
  expect(requests).toEqual(['register', 'registerPushToken token1']);
});

test('a channel without a token sends nothing to the server', async () => {
  pushChannel.register.mockResolvedValueOnce(null);
  await registerDevice('teacher1');
  expect(requests).toEqual([]);
});

test('a sign-out removes the token from the server and then from the channel', async () => {
  await endSession();
  await settleRequests();
  expect(requests).toEqual(['unregisterPushToken token1', 'signOut', 'unregister']);
});

test('an offline sign-out unregisters once when the connection returns', async () => {
  isOnline = false;
  await endSession();
  await settleRequests();
  isOnline = true;
  await settleRequests();
  expect(requests).toEqual(['signOut', 'unregister']);
});

test('an offline sign-out unregisters at the next launch', async () => {
  isOnline = false;
  await endSession();
  await settleRequests();
  jest.clearAllTimers();
  isOnline = true;
  await applyAuthUser(null);
  await settleRequests();
  expect(requests).toEqual(['signOut', 'unregister']);
});

test('a server that does not answer does not prevent the sign-out', async () => {
  callFunction.mockReturnValueOnce(new Promise(jest.fn()));
  void endSession();
  await settleRequests();
  expect(requests).toEqual(['signOut', 'unregister']);
});

test('a revoked session unregisters', async () => {
  await applyAuthUser(null);
  await settleRequests();
  expect(requests).toEqual(['unregister']);
});

test('a launch as the same user keeps the registration', async () => {
  await applyAuthUser({ uid: 'teacher1' });
  await settleRequests();
  expect(requests).toEqual([]);
});

test('a second account registers after the first is unregistered', async () => {
  await signInAndRegister('teacher2');
  expect(requests).toEqual(['unregister', 'register', 'registerPushToken token1']);
});

test('the retry of a failed unregistration keeps the second account’s token', async () => {
  isOnline = false;
  await applyAuthUser({ uid: 'teacher2' });
  await settleRequests();
  isOnline = true;
  pushChannel.unregister.mockRejectedValueOnce(new Error('The vendor is unavailable'));
  await registerDevice('teacher2');
  await settleRequests();
  expect(requests).toEqual(['register', 'registerPushToken token1']);
});
