import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import type { Comparison } from '@/lib/compare/comparison';
import { listMissedSubjects, listSettingTotals } from '@/lib/compare/summary';
import { getShortName } from '@/lib/format/shortNames';
import { translate } from '@/locales/translate';

import { MissedSubjectList } from './MissedSubjectList';
import { SettingTotalsCard } from './SettingTotalsCard';

export function ComparisonSummary({ comparison }: { comparison: Comparison }): ReactElement {
  const calendar = useCalendar();
  return (
    <>
      <SettingTotalsCard totals={listSettingTotals(calendar, comparison)} />
      <SectionLabel label={translate('compare.missed.title')} />
      <MissedSubjectList
        studentName={getShortName(comparison.student.name)}
        missedSubjects={listMissedSubjects(calendar, comparison)}
      />
    </>
  );
}
