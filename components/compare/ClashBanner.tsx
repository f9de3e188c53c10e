import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ReadOnlyLine } from '@/components/ui/ReadOnlyLine';
import { useMemberName } from '@/hooks/data/useMembers';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import type { Comparison } from '@/lib/compare/comparison';
import { getShortName } from '@/lib/format/shortNames';
import { formatCellPosition } from '@/lib/timetables/cellPosition';
import { translate } from '@/locales/translate';

interface ClashBannerProps {
  comparison: Comparison;
  onResolveAll: () => void;
}

export function ClashBanner({
  comparison: { student, clashes },
  onResolveAll,
}: ClashBannerProps): ReactElement | null {
  const { canWrite, readOnlyReason } = useWriteAccess(student);
  const getMemberName = useMemberName();
  const [firstClash] = clashes;
  if (!firstClash) return null;

  const count = clashes.length;
  const resolveAction = {
    label: translate('compare.clashes.resolve', { count }),
    onPress: onResolveAll,
  };
  const readOnlyMessage =
    readOnlyReason === 'expired'
      ? translate('compare.clashes.expired')
      : translate('compare.clashes.askOwner', {
          name: getShortName(student.name),
          ownerName: getMemberName(student.ownerTeacherId),
        });
  return (
    <>
      <Banner
        tone="error"
        icon={TriangleAlert}
        message={translate('compare.clashes.banner', {
          count,
          position: formatCellPosition(firstClash),
        })}
        action={canWrite ? resolveAction : undefined}
      />
      {!canWrite && <ReadOnlyLine message={readOnlyMessage} />}
    </>
  );
}
