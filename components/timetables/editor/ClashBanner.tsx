import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useMember } from '@/hooks/session/useSession';
import { formatCellPosition } from '@/lib/timetables/cellPosition';
import type { StudentClash } from '@/lib/timetables/timetableWeek';
import { translate } from '@/locales/translate';

interface ClashBannerProps {
  clashes: readonly StudentClash[];
  semesterId: string;
  /** Compare shows the saved timetables, so it is not offered during an edit. */
  isDirty: boolean;
}

export function ClashBanner({
  clashes,
  semesterId,
  isDirty,
}: ClashBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const { role } = useMember();
  const [firstClash] = clashes;
  if (!firstClash) return null;

  const compareAction = {
    label: translate('timetables.compare'),
    onPress: () => navigation.navigate('Compare', { studentId: firstClash.student.id, semesterId }),
  };
  return (
    <Banner
      tone="error"
      title={translate('timetables.clashCount', { count: clashes.length })}
      message={translate('timetables.editor.firstClash', {
        count: clashes.length,
        name: firstClash.student.name,
        position: formatCellPosition(firstClash),
        otherCount: clashes.length - 1,
      })}
      action={isDirty || role === 'staff' ? undefined : compareAction}
    />
  );
}
