import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING, type ToneName } from '@/constants/theme';
import { translate } from '@/locales/translate';

export interface ChecklistStep {
  title: string;
  hint: string;
  icon: LucideIcon;
  tone: ToneName;
  isDone: boolean;
  onPress: () => void;
}

interface ChecklistCardProps {
  title: string;
  steps: readonly ChecklistStep[];
  /** Keeps the card short, for a user whose lessons follow it. */
  hidesDoneSteps?: boolean;
}

function renderStep({ title, hint, icon, tone, isDone, onPress }: ChecklistStep): ReactElement {
  return (
    <ListRow
      key={title}
      title={title}
      titleColor={isDone ? 'caption' : 'heading'}
      subtitle={isDone ? translate('today.checklist.done') : hint}
      leading={<IconBox icon={isDone ? Check : icon} tone={isDone ? 'success' : tone} size={38} />}
      onPress={isDone ? undefined : onPress}
    />
  );
}

/** Renders nothing once every step is done. */
export function ChecklistCard({
  title,
  steps,
  hidesDoneSteps,
}: ChecklistCardProps): ReactElement | null {
  const remainingSteps = steps.filter(({ isDone }) => !isDone);
  if (remainingSteps.length === 0) return null;

  const listedSteps = hidesDoneSteps ? remainingSteps : steps;
  const stepCount = steps.length;
  const doneCount = stepCount - remainingSteps.length;
  const progressText = translate('today.checklist.progress', { doneCount, stepCount });
  return (
    <Card gap={SPACING.small}>
      <Row>
        <AppText flex variant="cardTitle">
          {title}
        </AppText>
        <AppText variant="caption">{progressText}</AppText>
      </Row>
      <ProgressBar fraction={doneCount / stepCount} label={progressText} />
      <View>{listedSteps.map(renderStep)}</View>
    </Card>
  );
}
