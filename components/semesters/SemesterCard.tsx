import { type ReactElement, type ReactNode, useMemo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { ToneName } from '@/constants/theme';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { getSemesterProgress } from '@/lib/calendar/schoolDays';
import { formatDateRange } from '@/lib/format/dates';
import { getSemesterStatus, type SemesterStatus } from '@/lib/semesters/semesterStatus';
import { isDateInRange } from '@/lib/time/dates';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

interface SemesterCardProps {
  semester: Semester;
  showsYears?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

const STATUS_TONES: Record<SemesterStatus, ToneName> = {
  active: 'success',
  upcoming: 'sky',
  inactive: 'warning',
  ended: 'neutral',
};

export function SemesterCard({
  semester,
  showsYears,
  onPress,
  children,
}: SemesterCardProps): ReactElement {
  const calendar = useCalendar();
  const today = useSchoolDate();
  const { dayNumber, dayCount } = useMemo(
    () => getSemesterProgress(calendar, semester, today),
    [calendar, semester, today],
  );
  const status = getSemesterStatus(semester, today);
  const isInProgress = isDateInRange(today, semester) && dayNumber > 0;
  const dates = formatDateRange(semester, showsYears ? 'withYear' : undefined);
  const dayText = isInProgress
    ? translate('semesters.progress', { dayNumber, dayCount })
    : translate('semesters.schoolDayCount', { count: dayCount });

  return (
    <Card onPress={onPress} gap={10}>
      <Column gap={0}>
        <Row>
          <AppText flex variant="cardTitle">
            {semester.name}
          </AppText>
          <Badge label={translate(`semesters.status.${status}`)} tone={STATUS_TONES[status]} />
        </Row>
        <AppText variant="caption">{`${dates} · ${dayText}`}</AppText>
      </Column>
      {isInProgress && (
        <ProgressBar fraction={dayNumber / dayCount} label={translate('semesters.progressLabel')} />
      )}
      {children}
    </Card>
  );
}
