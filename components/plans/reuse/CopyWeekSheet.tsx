import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { usePlanningData } from '@/hooks/plans/usePlanningData';
import { listIncludedCopies, previewWeekCopy } from '@/lib/plans/planCopies';
import { formatWeekRange } from '@/lib/plans/plannerLabels';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';

import { CopyPreviewList } from './CopyPreviewList';
import { SaveCopiesButton } from './SaveCopiesButton';

interface CopyWeekSheetProps {
  /** Any date of the week that receives the copies. */
  date: IsoDate;
  onClose: () => void;
}

export function CopyWeekSheet({ date, onClose }: CopyWeekSheetProps): ReactElement {
  const previews = previewWeekCopy(usePlanningData(), date);
  return (
    <Sheet
      title={translate('plans.copy.week')}
      subtitle={translate('plans.copy.weekHint', { range: formatWeekRange(date) })}
      onClose={onClose}
      footer={<SaveCopiesButton copies={listIncludedCopies(previews)} onSaved={onClose} />}
    >
      <CopyPreviewList previews={previews} />
    </Sheet>
  );
}
