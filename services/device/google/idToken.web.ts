import { AuthRequest, makeRedirectUri, ResponseType } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { CONSENT_OPTIONS, requestConsent } from './consent';

// Google redirects its popup to the app. This passes the result to the opener before the
// navigator rewrites the URL.
maybeCompleteAuthSession();

/** A browser cannot hold the client secret for a code exchange, so it requests the ID token. */
export function createGoogleIdTokenRequester(clientId: string): () => Promise<string | null> {
  return () => {
    const request = new AuthRequest({
      ...CONSENT_OPTIONS,
      clientId,
      redirectUri: makeRedirectUri(),
      responseType: ResponseType.IdToken,
      usePKCE: false,
      extraParams: { nonce: randomUUID() },
    });
    return requestConsent(request, 'id_token');
  };
}
