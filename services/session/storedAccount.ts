import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { parseOrNull } from '@/lib/validation/parseOrNull';

import { parseStoredJson, STORAGE_PREFIX } from '../sync/userStorage';
import type { Account } from './sessionStore';

// Firebase Auth reports its persisted user only after a network request, which can take a minute
// to fail. This record lets the app open the user's stored copy without waiting for it.
const ACCOUNT_KEY = `${STORAGE_PREFIX}account`;

const accountSchema = v.object({ userId: v.string(), email: v.string(), displayName: v.string() });

export async function readStoredAccount(): Promise<Account | null> {
  const text = await AsyncStorage.getItem(ACCOUNT_KEY);
  return parseOrNull(accountSchema, parseStoredJson(text ?? ''));
}

export function writeStoredAccount(account: Account | null): Promise<void> {
  return account
    ? AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account))
    : AsyncStorage.removeItem(ACCOUNT_KEY);
}
