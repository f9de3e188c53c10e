import AsyncStorage from '@react-native-async-storage/async-storage';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import * as v from 'valibot';

import { createSerialRunner } from '@/lib/serialRunner';
import { parseOrNull } from '@/lib/validation/parseOrNull';

import { getEnvironment } from '../environment';
import { reportError } from '../errorReporting';
import { getFirebaseFunctions } from '../firebase/app';
import { callFunction } from '../firebase/callables';
import type { PushReceiver } from '../pushChannel';
import { RetryTimer } from '../sync/retryTimer';
import { parseStoredJson, STORAGE_PREFIX } from '../sync/userStorage';
import { sessionStore } from './sessionStore';

/** Outlives its user's session until `unregister` succeeds, which can be several launches later. */
const REGISTRATION_KEY = `${STORAGE_PREFIX}pushRegistration`;
/** A vendor's SDK may wait indefinitely for a connection, which would block later operations. */
const CHANNEL_TIMEOUT_MS = 30_000;

const registrationSchema = v.object({ userId: v.string(), token: v.nullable(v.string()) });

type Registration = v.InferOutput<typeof registrationSchema>;

const runSerially = createSerialRunner();
const unregisterRetryTimer = new RetryTimer(() => void unregisterSignedOutUser());

/** Serializes operations, so that one user's `unregister` cannot revoke the next user's token. */
async function runChannelOperation(
  operation: (channel: PushReceiver) => Promise<void>,
): Promise<void> {
  const { pushChannel } = getEnvironment().services;
  if (pushChannel) await runSerially(() => operation(pushChannel)).catch(reportError);
}

async function readRegistration(): Promise<Registration | null> {
  const text = await AsyncStorage.getItem(REGISTRATION_KEY);
  return parseOrNull(registrationSchema, parseStoredJson(text ?? ''));
}

function isSignedIn(userId: string): boolean {
  return sessionStore.getState().account?.userId === userId;
}

async function removeStaleRegistration(channel: PushReceiver): Promise<void> {
  const registration = await readRegistration();
  if (!registration || isSignedIn(registration.userId)) return;
  try {
    await withTimeout(() => channel.unregister(), CHANNEL_TIMEOUT_MS);
    await AsyncStorage.removeItem(REGISTRATION_KEY);
    unregisterRetryTimer.resetDelay();
  } catch {
    unregisterRetryTimer.scheduleRetry();
  }
}

/** Registers this device for `userId`. The server removes its token from every other account. */
export function registerDevice(userId: string): Promise<void> {
  return runChannelOperation(async (channel) => {
    await removeStaleRegistration(channel);
    const token = await withTimeout(() => channel.register(), CHANNEL_TIMEOUT_MS);
    const registration: Registration = { userId, token };
    await AsyncStorage.setItem(REGISTRATION_KEY, JSON.stringify(registration));
    if (token && isSignedIn(userId))
      await callFunction(getFirebaseFunctions(), 'registerPushToken', { token });
  });
}

/** Removes this device's token from the server. Call it while still signed in. */
export async function removeServerPushToken(): Promise<void> {
  const token = (await readRegistration())?.token;
  if (token) await callFunction(getFirebaseFunctions(), 'unregisterPushToken', { token });
}

/** Ends the channel's delivery for a user who is no longer signed in. Retries until it succeeds. */
export function unregisterSignedOutUser(): Promise<void> {
  return runChannelOperation(removeStaleRegistration);
}
