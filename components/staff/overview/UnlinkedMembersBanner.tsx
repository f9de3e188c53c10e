import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useUnlinkedAccounts } from '@/hooks/staff/useUnlinkedAccounts';
import { translate } from '@/locales/translate';

/** Lists, for administrators, the staff accounts that have no `staffId`. */
export function UnlinkedMembersBanner(): ReactElement | null {
  const { canWrite } = useWriteAccess('admin');
  const names = useUnlinkedAccounts().map(({ displayName }) => displayName);
  if (!canWrite || names.length === 0) return null;
  return (
    <Banner
      icon={Link}
      message={translate('staff.overview.unlinkedAccounts', {
        count: names.length,
        names: names.join(', '),
      })}
    />
  );
}
