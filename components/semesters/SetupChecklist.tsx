import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING, type ToneName } from '@/constants/theme';
import { useDocuments } from '@/hooks/data/useDocuments';
import { useMembers } from '@/hooks/data/useMembers';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { findDefaultSemester } from '@/lib/semesters/semesterStatus';
import { getSetupProgress, SETUP_STEPS, type SetupStep } from '@/lib/semesters/setupProgress';
import { translate } from '@/locales/translate';

interface StepAppearance {
  icon: LucideIcon;
  tone: ToneName;
  hint: string;
  onPress: () => void;
}

/** Renders nothing once every step is complete. */
export function SetupChecklist(): ReactElement | null {
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { canWrite } = useWriteAccess('admin');
  const isDoneByStep = getSetupProgress(calendar, useMembers(), useDocuments('inviteCodes'));
  const doneCount = SETUP_STEPS.filter((step) => isDoneByStep[step]).length;
  const stepCount = SETUP_STEPS.length;
  if (!canWrite || doneCount === stepCount) return null;

  const semester = findDefaultSemester(calendar);
  const appearances: Record<SetupStep, StepAppearance> = {
    semester: {
      icon: CalendarDays,
      tone: 'indigo',
      hint: semester
        ? translate('semesters.checklist.activateHint', { name: semester.name })
        : translate('semesters.checklist.semesterHint'),
      onPress: () =>
        semester
          ? navigation.navigate('SemesterCalendar', { semesterId: semester.id })
          : navigation.navigate('SemesterEditor', {}),
    },
    periods: {
      icon: Clock,
      tone: 'orange',
      hint: translate('semesters.checklist.periodsHint'),
      onPress: () => navigation.navigate('PeriodTimes', {}),
    },
    invite: {
      icon: UserPlus,
      tone: 'purple',
      hint: translate('semesters.checklist.inviteHint'),
      onPress: () => navigation.navigate('InviteCodes'),
    },
  };

  function renderStep(step: SetupStep): ReactElement {
    const { icon, tone, hint, onPress } = appearances[step];
    const isDone = isDoneByStep[step];
    return (
      <ListRow
        key={step}
        title={translate(`semesters.checklist.${step}`)}
        titleColor={isDone ? 'caption' : 'heading'}
        subtitle={isDone ? translate('semesters.checklist.done') : hint}
        leading={
          <IconBox icon={isDone ? Check : icon} tone={isDone ? 'success' : tone} size={38} />
        }
        onPress={isDone ? undefined : onPress}
      />
    );
  }

  const progressText = translate('semesters.checklist.progress', { doneCount, stepCount });
  return (
    <Card gap={SPACING.small}>
      <Row>
        <AppText flex variant="cardTitle">
          {translate('semesters.checklist.title')}
        </AppText>
        <AppText variant="caption">{progressText}</AppText>
      </Row>
      <ProgressBar fraction={doneCount / stepCount} label={progressText} />
      <View>{SETUP_STEPS.map(renderStep)}</View>
    </Card>
  );
}
