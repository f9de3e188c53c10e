import { type AuthRequest, type DiscoveryDocument, Prompt } from 'expo-auth-session';

/** Declared here, because importing `expo-auth-session/providers/google` enlarges the start-up bundle. */
export const GOOGLE_ENDPOINTS: DiscoveryDocument = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

export const CONSENT_OPTIONS = {
  scopes: ['openid', 'profile', 'email'],
  prompt: Prompt.SelectAccount,
};

/** Opens Google's consent page. Resolves to the redirect's `parameterName`, or null on cancel. */
export async function requestConsent(
  request: AuthRequest,
  parameterName: 'code' | 'id_token',
): Promise<string | null> {
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error(`Google authorization failed: ${result.error?.code}`);
  }
  if (result.type !== 'success') return null;

  const value = result.params[parameterName];
  if (!value) throw new Error(`Google's redirect has no ${parameterName} parameter`);
  return value;
}
