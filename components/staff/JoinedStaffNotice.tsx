import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useUnlinkedAccounts } from '@/hooks/staff/useUnlinkedAccounts';
import { translate } from '@/locales/translate';

/** For administrators: reports the staff accounts that are not linked yet. */
export function JoinedStaffNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { canWrite } = useWriteAccess('admin');
  const accounts = useUnlinkedAccounts();
  const [firstAccount] = accounts;
  if (!canWrite || !firstAccount) return null;
  return (
    <Banner
      icon={Link}
      message={translate('staff.joined.message', {
        count: accounts.length,
        name: firstAccount.displayName,
      })}
      action={{
        label: translate('staff.joined.action'),
        onPress: () => navigation.navigate('StaffOverview'),
      }}
    />
  );
}
