import { create } from 'zustand';

export interface GoogleProfile {
  name: string;
  email: string;
}

interface ConsentState {
  /** Set while the consent page is open. Null as `profile` cancels the request. */
  resolveConsent: ((profile: GoogleProfile | null) => void) | null;
}

export const useConsentState = create<ConsentState>(() => ({ resolveConsent: null }));

/** The Auth emulator accepts a JSON object of claims in place of a signed ID token. */
function createUnsignedIdToken(profile: GoogleProfile): string {
  const email = profile.email.trim().toLowerCase();
  const claims = { sub: email, email, email_verified: true, name: profile.name.trim() };
  return JSON.stringify(claims);
}

export async function requestGoogleIdToken(): Promise<string | null> {
  const profile = await new Promise<GoogleProfile | null>((resolveConsent) => {
    useConsentState.setState({ resolveConsent });
  });
  useConsentState.setState({ resolveConsent: null });
  return profile && createUnsignedIdToken(profile);
}
