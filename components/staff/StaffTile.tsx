import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';

import { Tile } from '@/components/ui/Tile';
import { useDocuments } from '@/hooks/data/useDocuments';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { countStaffOnDuty } from '@/lib/staff/dayCoverage';
import { translate } from '@/locales/translate';

function formatSubtitle(staffCount: number, onDutyCount: number): string {
  if (staffCount === 0) return translate('staff.tile.empty');
  if (onDutyCount === 0) return translate('staff.tile.nobodyOnDuty');
  return translate('staff.tile.onDuty', { count: onDutyCount });
}

export function StaffTile(): ReactElement {
  const navigation = useNavigation();
  const isSchoolLoaded = useIsSchoolLoaded();
  const staffCount = useDocuments('staff').length;
  const onDutyCount = countStaffOnDuty(useSchedule(), useSchoolDate());
  return (
    <Tile
      icon={HeartHandshake}
      tone="teal"
      title={translate('staff.title')}
      subtitle={
        isSchoolLoaded ? formatSubtitle(staffCount, onDutyCount) : translate('common.loading')
      }
      onPress={() => navigation.navigate('StaffOverview')}
    />
  );
}
