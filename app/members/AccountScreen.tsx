import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useAccount, useMember, useSchool } from '@/hooks/session/useSession';
import { useSignOut } from '@/hooks/session/useSignOut';
import { translate } from '@/locales/translate';

export function AccountScreen(): ReactElement {
  const member = useMember();
  const school = useSchool();
  const account = useAccount();
  const signOut = useSignOut();

  return (
    <Screen title={translate('account.title')} subtitle={school.name}>
      <Card>
        <Row>
          <IconBox icon={UserRound} />
          <Column flex gap={0}>
            <AppText variant="cardTitle">{member.displayName}</AppText>
            <AppText variant="caption">{account?.email}</AppText>
          </Column>
        </Row>
      </Card>
      <Button
        variant="secondary"
        icon={LogOut}
        label={translate('auth.signOut.action')}
        onPress={signOut}
      />
    </Screen>
  );
}
