import { useEffect, useRef } from 'react';

import { useToast } from '@/hooks/ui/useToast';
import { translate } from '@/locales/translate';
import type { Role } from '@/types/primitives';

/** Explains why the app returned to Today. `role` is undefined outside a school. */
export function useRoleChangeToast(role: Role | undefined): void {
  const { showToast } = useToast();
  const previousRole = useRef(role);

  useEffect(() => {
    if (role && previousRole.current && role !== previousRole.current) {
      const roleName = translate(`school.roles.${role}`);
      showToast(translate('recovery.newRole', { roleName }), { tone: 'info' });
    }
    previousRole.current = role;
  }, [role, showToast]);
}
