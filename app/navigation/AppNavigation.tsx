import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { OpeningSchoolScreen } from '@/app/auth/OpeningSchoolScreen';
import { joinRoutes, signedOutRoutes } from '@/app/auth/routes';
import { useRoleChangeToast } from '@/hooks/session/useRoleChangeToast';
import { useOwnMembership, useSessionStatus } from '@/hooks/session/useSession';

import { GuestNavigation } from './GuestNavigation';
import { deferIncomingLinks } from './pendingLink';

export function AppNavigation(): ReactElement | null {
  const status = useSessionStatus();
  const role = useOwnMembership()?.role;

  useEffect(() => {
    if (status !== 'starting') hideSplashScreen();
  }, [status]);

  useEffect(() => (status === 'member' ? undefined : deferIncomingLinks()), [status]);

  useRoleChangeToast(status === 'member' ? role : undefined);

  // Each `key` discards the navigation state when the set of permitted routes changes.
  switch (status) {
    case 'starting':
      return null;
    case 'signedOut':
      return <GuestNavigation key={status} routes={signedOutRoutes} />;
    case 'loadingMembership':
      return <OpeningSchoolScreen />;
    case 'noSchool':
      return <GuestNavigation key={status} routes={joinRoutes} />;
    case 'member': {
      // Required here, so that Sign-in does not evaluate Today and its libraries.
      const {
        MemberNavigation,
      }: typeof import('./MemberNavigation') = require('./MemberNavigation');
      return <MemberNavigation key={role} />;
    }
  }
}
