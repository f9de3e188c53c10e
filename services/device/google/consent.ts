import { type AuthRequest, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

export const CONSENT_OPTIONS = {
  scopes: ['openid', 'profile', 'email'],
  prompt: Prompt.SelectAccount,
};

/** Opens Google's consent page. Resolves to the redirect's `parameterName`, or null on cancel. */
export async function requestConsent(
  request: AuthRequest,
  parameterName: 'code' | 'id_token',
): Promise<string | null> {
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error(`Google authorization failed: ${result.error?.code}`);
  }
  if (result.type !== 'success') return null;

  const value = result.params[parameterName];
  if (!value) throw new Error(`Google's redirect has no ${parameterName} parameter`);
  return value;
}
