import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { Fragment, type ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TileGrid } from '@/components/ui/TileGrid';
import { useMember, useSchool } from '@/hooks/session/useSession';
import { translate } from '@/locales/translate';
import type { Role } from '@/types/primitives';

import { HUB_ENTRIES, HUB_SECTIONS, type HubEntry } from './hubRegistry';

function renderEntries(section: HubEntry['section'], role: Role): ReactElement[] {
  const entries = HUB_ENTRIES.filter(
    (entry) => entry.section === section && entry.roles.includes(role),
  );
  return entries.map(({ Component }, index) => <Component key={index} />);
}

export function SchoolScreen(): ReactElement {
  const navigation = useNavigation();
  const { role } = useMember();
  const school = useSchool();

  return (
    <Screen
      eyebrow={translate(`school.roles.${role}`)}
      title={school.name}
      headerActions={[
        {
          icon: UserRound,
          label: translate('account.title'),
          onPress: () => navigation.navigate('Account'),
        },
      ]}
    >
      {renderEntries('summary', role)}
      {HUB_SECTIONS.map((section) => {
        const tiles = renderEntries(section, role);
        if (tiles.length === 0) return null;
        return (
          <Fragment key={section}>
            <SectionLabel label={translate(`school.sections.${section}`)} />
            <TileGrid>{tiles}</TileGrid>
          </Fragment>
        );
      })}
    </Screen>
  );
}
