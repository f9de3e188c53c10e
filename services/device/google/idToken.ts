import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { CONSENT_OPTIONS, GOOGLE_ENDPOINTS, requestConsent } from './consent';

/** Google redirects an installed app to the URL scheme that equals its application id. */
function getRedirectUri(): string {
  const applicationId = Platform.select({
    ios: Constants.expoConfig?.ios?.bundleIdentifier,
    android: Constants.expoConfig?.android?.package,
  });
  return `${applicationId}:/oauthredirect`;
}

/** Installed apps use the authorization code flow with PKCE. */
export function createGoogleIdTokenRequester(clientId: string): () => Promise<string | null> {
  return async () => {
    const redirectUri = getRedirectUri();
    const request = new AuthRequest({ ...CONSENT_OPTIONS, clientId, redirectUri, usePKCE: true });
    const code = await requestConsent(request, 'code');
    if (code === null) return null;

    const { idToken } = await exchangeCodeAsync(
      { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier ?? '' } },
      GOOGLE_ENDPOINTS,
    );
    if (!idToken) throw new Error("Google's token response has no id_token");
    return idToken;
  };
}
