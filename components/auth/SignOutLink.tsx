import type { ReactElement } from 'react';

import { useAccount } from '@/hooks/session/useSession';
import { useSignOut } from '@/hooks/session/useSignOut';
import { translate } from '@/locales/translate';

import { FooterLink } from './FooterLink';

export function SignOutLink(): ReactElement {
  const email = useAccount()?.email ?? '';
  const signOut = useSignOut();
  return (
    <FooterLink
      prompt={translate('auth.join.signedInAs', { email })}
      label={translate('auth.signOut.action')}
      onPress={signOut}
    />
  );
}
