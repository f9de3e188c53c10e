import { sumBy } from 'es-toolkit/math/sumBy';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSemesterCopy } from '@/hooks/timetables/useSemesterCopy';
import { useToast } from '@/hooks/ui/useToast';
import type { SemesterCopy } from '@/lib/timetables/copyTimetables';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

import { SemesterChips } from '../SemesterChips';
import { SemesterLoadState } from '../SemesterLoadState';

interface CopySemesterSheetProps {
  targetSemester: Semester;
  /** Ordered by start date. */
  earlierSemesters: readonly Semester[];
  onClose: () => void;
}

export function CopySemesterSheet({
  targetSemester,
  earlierSemesters,
  onClose,
}: CopySemesterSheetProps): ReactElement {
  const { showToast } = useToast();
  const [sourceSemesterId, setSourceSemesterId] = useState(
    (earlierSemesters.at(-1) ?? targetSemester).id,
  );
  const { loadStatus, copies, saveCopies } = useSemesterCopy(sourceSemesterId, targetSemester.id);
  const count = copies.length;

  async function copyTimetables(): Promise<void> {
    if (!(await saveCopies())) return;
    onClose();
    showToast(translate('timetables.copySemester.copied', { count }));
  }

  return (
    <Sheet
      title={translate('timetables.copySemester.title')}
      subtitle={translate('timetables.copySemester.hint', { name: targetSemester.name })}
      onClose={onClose}
      footer={
        count > 0 && (
          <Button
            label={translate('timetables.copySemester.confirm', { count })}
            onPress={copyTimetables}
          />
        )
      }
    >
      <SemesterChips
        semesters={earlierSemesters}
        value={sourceSemesterId}
        onChange={setSourceSemesterId}
      />
      {loadStatus === 'loaded' ? (
        <CopyList copies={copies} />
      ) : (
        <SemesterLoadState status={loadStatus} />
      )}
    </Sheet>
  );
}

function CopyList({ copies }: { copies: readonly SemesterCopy[] }): ReactElement {
  if (copies.length === 0)
    return (
      <EmptyState
        icon={CopyCheck}
        title={translate('timetables.copySemester.emptyTitle')}
        message={translate('timetables.copySemester.emptyMessage')}
      />
    );

  const omittedSlotCount = sumBy(copies, (copy) => copy.omittedSlotCount);
  return (
    <>
      {omittedSlotCount > 0 && (
        <Banner
          tone="warning"
          message={translate('timetables.omittedSlots', { count: omittedSlotCount })}
        />
      )}
      <ListCard>
        {copies.map(({ owner, slots }) => (
          <ListRow
            key={owner.id}
            title={owner.name}
            subtitle={translate('timetables.lessonCount', { count: slots.length })}
          />
        ))}
      </ListCard>
    </>
  );
}
