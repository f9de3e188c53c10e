import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { IconBox } from '@/components/ui/IconBox';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { LOCATION_TYPES } from '@/constants/enums';
import type { Comparison } from '@/lib/compare/comparison';
import { getShortName } from '@/lib/format/shortNames';
import type { Placement } from '@/lib/schedule/types';
import { formatCellPosition } from '@/lib/timetables/cellPosition';
import { translate } from '@/locales/translate';
import type { LocationType } from '@/types/primitives';

interface ResolveSheetProps {
  comparison: Comparison;
  clashes: readonly Placement[];
  onResolve: (location: LocationType) => void;
  onClose: () => void;
}

const LOCATION_ICONS = { inclusive: Users, special: DoorOpen };

function listSubjects(clashes: readonly Placement[], location: LocationType): string[] {
  const slots = clashes.map((clash) => clash.slots.find((slot) => slot.location === location));
  return uniq(compact(slots).map(({ subject }) => subject));
}

/** Renders nothing when `clashes` is empty, as after a co-teacher has resolved them. */
export function ResolveSheet({
  comparison,
  clashes,
  onResolve,
  onClose,
}: ResolveSheetProps): ReactElement | null {
  const [firstClash] = clashes;
  if (!firstClash) return null;

  const count = clashes.length;
  const name = getShortName(comparison.student.name);
  const position = formatCellPosition(firstClash);
  const ownClashCount = clashes.filter(({ ownSlots }) => ownSlots.length > 0).length;
  return (
    <Sheet
      title={translate('compare.clashes.sheetTitle', { count })}
      subtitle={translate('compare.clashes.question', { count, name, position })}
      onClose={onClose}
    >
      <ListCard>
        {LOCATION_TYPES.map((location) => (
          <ListRow
            key={location}
            leading={<IconBox icon={LOCATION_ICONS[location]} />}
            title={comparison.grids[location].title}
            subtitle={listSubjects(clashes, location).join(', ')}
            onPress={() => onResolve(location)}
          />
        ))}
      </ListCard>
      <AppText variant="caption">
        {ownClashCount > 0
          ? translate('compare.clashes.removesLesson', { count: ownClashCount, name })
          : translate('compare.clashes.keepsClasses', { name })}
      </AppText>
    </Sheet>
  );
}
