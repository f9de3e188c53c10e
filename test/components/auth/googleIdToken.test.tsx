import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';

import { createGoogleIdTokenRequester } from '@/services/device/google/idToken';

jest.mock('expo-constants', () => ({
  expoConfig: { ios: { bundleIdentifier: 'app.stepbell' }, android: { package: 'app.stepbell' } },
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: require('node:crypto').randomFillSync,
  digestStringAsync: async (_algorithm: string, text: string) =>
    require('node:crypto').createHash('sha256').update(text).digest('base64'),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'id-token' })),
}));

const requestIdToken = createGoogleIdTokenRequester('client-id');

function mockRedirect(query: string, state?: string) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?${query}&state=${state ?? new URL(url).searchParams.get('state')}`,
  }));
}

test('exchanges the code with the verifier of its PKCE challenge', async () => {
  mockRedirect('code=auth-code');

  expect(await requestIdToken()).toBe('id-token');

  const [consentUrl] = jest.mocked(openAuthSessionAsync).mock.lastCall!;
  const [exchange] = jest.mocked(exchangeCodeAsync).mock.lastCall!;
  const challenge = createHash('sha256')
    .update(exchange.extraParams!.code_verifier!)
    .digest('base64url');
  expect(exchange).toMatchObject({ code: 'auth-code', redirectUri: 'app.stepbell:/oauthredirect' });
  expect(new URL(consentUrl).searchParams.get('code_challenge')).toBe(challenge);
});

test('resolves to null when the user denies consent', async () => {
  mockRedirect('error=access_denied');
  expect(await requestIdToken()).toBeNull();
});

test('rejects a redirect with a different state', async () => {
  mockRedirect('code=auth-code', 'other-state');
  await expect(requestIdToken()).rejects.toThrow('state_mismatch');
});
