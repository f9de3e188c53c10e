import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';

import { OptionSheet } from '@/components/fields/OptionSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Option } from '@/components/ui/options';
import { Sheet } from '@/components/ui/Sheet';
import { useCallable } from '@/hooks/data/useCallable';
import { useDocuments } from '@/hooks/data/useDocuments';
import { useMembers } from '@/hooks/data/useMembers';
import { useUnlinkedAccounts } from '@/hooks/staff/useUnlinkedAccounts';
import { useToast } from '@/hooks/ui/useToast';
import { normalizeText } from '@/lib/text/search';
import { translate } from '@/locales/translate';
import type { Staff } from '@/types/roster';
import type { Membership } from '@/types/school';

import { EditFooter } from '../EditFooter';

interface LinkAccountSheetProps {
  staff: Staff;
  onClose: () => void;
}

const NO_ACCOUNT = '';

export function LinkAccountSheet({ staff, onClose }: LinkAccountSheetProps): ReactElement {
  const navigation = useNavigation();
  const accounts = useMembers().filter(({ role }) => role === 'staff');
  const otherStaff = useDocuments('staff').filter(({ id }) => id !== staff.id);
  const request = useCallable('linkStaffAccount');
  const { showToast } = useToast();
  const sameNameAccount = useUnlinkedAccounts().find(
    ({ displayName }) => normalizeText(displayName) === normalizeText(staff.name),
  );
  const [selectedValue, setSelectedValue] = useState(
    staff.membershipId ?? sameNameAccount?.userId ?? NO_ACCOUNT,
  );
  const sheetProps = { title: translate('staff.account.link'), subtitle: staff.name, onClose };

  function buildOption({ userId, displayName, staffId }: Membership): Option<string> {
    const linkedStaff = otherStaff.find(({ id }) => id === staffId);
    return {
      value: userId,
      label: displayName,
      description:
        linkedStaff && translate('staff.account.linkedElsewhere', { name: linkedStaff.name }),
    };
  }

  async function submitSelection(): Promise<void> {
    const userId = selectedValue === NO_ACCOUNT ? null : selectedValue;
    if (!(await request.call({ staffId: staff.id, userId }))) return;
    showToast(translate('common.saved'));
    onClose();
  }

  function openInviteCodes(): void {
    onClose();
    navigation.navigate('InviteCodes');
  }

  if (accounts.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <EmptyState
          icon={KeyRound}
          title={translate('staff.account.emptyTitle')}
          message={translate('staff.account.emptyMessage')}
          action={{ label: translate('staff.account.invite'), onPress: openInviteCodes }}
        />
      </Sheet>
    );
  }
  return (
    <OptionSheet
      {...sheetProps}
      role="radio"
      options={[
        { value: NO_ACCOUNT, label: translate('staff.account.none') },
        ...accounts.map(buildOption),
      ]}
      selectedValues={[selectedValue]}
      onSelect={setSelectedValue}
      footer={
        <EditFooter
          request={request}
          label={translate('staff.account.save')}
          onPress={submitSelection}
        />
      }
    />
  );
}
