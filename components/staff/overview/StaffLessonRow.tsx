import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { formatTimeRange } from '@/lib/format/times';
import type { StaffLesson } from '@/lib/staff/dayCoverage';
import { narrowLessonToStaff } from '@/lib/staff/weekSummary';
import { getSubjectTone } from '@/lib/subjectTone';
import type { TimeSpan } from '@/lib/time/clockTimes';
import { formatLessonDetails, getLessonTitle } from '@/lib/today/lessonText';
import { translate } from '@/locales/translate';

interface StaffLessonRowProps extends StaffLesson {
  /** The lesson's times are rendered only when they differ from these. */
  period: TimeSpan;
}

export const StaffLessonRow = memo(function StaffLessonRow({
  staff,
  lesson,
  hasClash,
  period,
}: StaffLessonRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const title = getLessonTitle(lesson);
  const hasOwnTimes = lesson.start !== period.start || lesson.end !== period.end;
  const details = compact([
    title,
    formatLessonDetails(narrowLessonToStaff(lesson, staff.id), []),
    hasOwnTimes && formatTimeRange(lesson),
  ]);
  return (
    <Card
      tone={getSubjectTone(title)}
      gap={0}
      style={[styles.card, hasClash && styles.clash]}
      onPress={() => navigation.navigate('StaffDetail', { staffId: staff.id })}
    >
      <Row gap={SPACING.small}>
        <AppText flex variant="cardTitle" numberOfLines={2}>
          {staff.name}
        </AppText>
        {hasClash && (
          <Badge
            variant="surface"
            tone="error"
            icon={TriangleAlert}
            label={translate('staff.clash')}
          />
        )}
      </Row>
      <AppText numberOfLines={3}>{details.join(' · ')}</AppText>
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: {
    maxWidth: SIZES.contentWidth,
    paddingVertical: 10,
    marginBottom: SPACING.small,
    borderRadius: RADII.button,
  },
  clash: { borderWidth: 2, borderColor: colors.clash },
}));
