import Check from 'lucide-react-native/icons/check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { type ReactElement, useState } from 'react';

import { PlanReadOnlyLine } from '@/components/plans/PlanReadOnlyLine';
import { Button } from '@/components/ui/Button';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { type DatedLesson, isRecordable } from '@/lib/lessons/datedLesson';
import { translate } from '@/locales/translate';
import type { LessonLog, LessonPlan } from '@/types/teaching';

import { OpenEditorButton } from './OpenEditorButton';
import { ReflectionSheet } from './ReflectionSheet';

interface LessonFooterProps {
  lesson: DatedLesson;
  log: LessonLog | null;
  ownPlan: LessonPlan | null;
}

/** The main action: planning before the lesson's date, and marking it as taught from then on. */
export function LessonFooter({ lesson, log, ownPlan }: LessonFooterProps): ReactElement {
  const today = useSchoolDate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { canWrite } = useWriteAccess();

  if (!isRecordable(lesson, today))
    return canWrite ? <OpenEditorButton lesson={lesson} ownPlan={ownPlan} /> : <PlanReadOnlyLine />;
  return (
    <>
      {canWrite ? (
        <ReflectionButton log={log} onPress={() => setIsSheetOpen(true)} />
      ) : (
        <PlanReadOnlyLine />
      )}
      {isSheetOpen && (
        <ReflectionSheet lesson={lesson} log={log} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function ReflectionButton({
  log,
  onPress,
}: {
  log: LessonLog | null;
  onPress: () => void;
}): ReactElement {
  if (!log?.taught)
    return <Button icon={Check} label={translate('lessons.taught.mark')} onPress={onPress} />;
  const label = translate(
    log.reflection ? 'lessons.taught.editReflection' : 'lessons.taught.addReflection',
  );
  return <Button variant="secondary" icon={MessageSquareText} label={label} onPress={onPress} />;
}
