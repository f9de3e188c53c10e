import BellRing from 'lucide-react-native/icons/bell-ring';
import Sun from 'lucide-react-native/icons/sun';
import { type ReactElement, useState } from 'react';

import { DateField } from '@/components/fields/DateField';
import { FieldPair } from '@/components/fields/FieldPair';
import { PickerField } from '@/components/fields/PickerField';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import { type DateBells, getBells } from '@/lib/calendar/bells';
import type { Calendar } from '@/lib/calendar/calendar';
import type { NoLessonsStatus } from '@/lib/calendar/dateStatus';
import { formatDate } from '@/lib/format/dates';
import { getGradeOptions } from '@/lib/students/grades';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';
import type { IsoDate } from '@/types/primitives';

import { PeriodList } from './PeriodList';

interface BellPreviewSheetProps {
  calendar: Calendar;
  semester: Semester;
  initialDate: IsoDate;
  subtitle?: string;
  onClose: () => void;
}

function describeNoBells(status: NoLessonsStatus): string {
  if (status.kind === 'dayOff') return translate('periods.preview.dayOff', { name: status.name });
  if (status.kind === 'weekend') return translate('periods.preview.weekend');
  return translate('periods.preview.noSemester');
}

function DateBellsResult({ date, bells }: { date: IsoDate; bells: DateBells }): ReactElement {
  if (bells.kind !== 'schoolDay') return <Banner icon={Sun} message={describeNoBells(bells)} />;
  if (bells.periods.length === 0)
    return <Banner message={translate('periods.preview.noPeriods')} />;
  return (
    <>
      <Row wrap justify="space-between" gap={SPACING.small} aria-live="polite">
        <AppText variant="cardTitle">{formatDate(date, 'long')}</AppText>
        <Badge
          icon={BellRing}
          tone={bells.bellSchedule ? 'sky' : 'brand'}
          label={bells.bellSchedule?.name ?? translate('periods.regular')}
        />
      </Row>
      <PeriodList periods={bells.periods} />
    </>
  );
}

export function BellPreviewSheet({
  calendar,
  semester,
  initialDate,
  subtitle,
  onClose,
}: BellPreviewSheetProps): ReactElement {
  const [date, setDate] = useState(initialDate);
  const [grade, setGrade] = useState<number | null>(null);
  return (
    <Sheet title={translate('periods.preview.title')} subtitle={subtitle} onClose={onClose}>
      <FieldPair>
        <DateField
          label={translate('periods.preview.date')}
          value={date}
          onChange={setDate}
          min={semester.startDate}
          max={semester.endDate}
        />
        <PickerField
          label={translate('periods.preview.grade')}
          placeholder={translate('periods.preview.noGrade')}
          options={getGradeOptions()}
          value={grade}
          onChange={setGrade}
          onClear={() => setGrade(null)}
        />
      </FieldPair>
      <DateBellsResult date={date} bells={getBells(calendar, date, grade)} />
    </Sheet>
  );
}
