import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';

import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { PlanReadOnlyLine } from '@/components/plans/PlanReadOnlyLine';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useLessonLogEdits } from '@/hooks/lessons/useLessonLogEdits';
import { useHaptics } from '@/hooks/ui/useHaptics';
import { useToast } from '@/hooks/ui/useToast';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import type { RecordableLesson } from '@/lib/lessons/datedLesson';
import { reflectionSchema } from '@/lib/lessons/reflectionForm';
import { formatLessonPosition } from '@/lib/lessons/lessonLabels';
import { translate } from '@/locales/translate';
import type { LessonLog } from '@/types/teaching';

interface ReflectionSheetProps {
  lesson: RecordableLesson;
  log: LessonLog | null;
  onClose: () => void;
}

/** Marks the lesson as taught, with an optional reflection. */
export function ReflectionSheet({ lesson, log, onClose }: ReflectionSheetProps): ReactElement {
  const [baseLog] = useState(log);
  const { saveLog } = useLessonLogEdits();
  const { canWrite } = useWriteAccess();
  const { playHaptic } = useHaptics();
  const { showToast } = useToast();
  const { control, handleSubmit, formState } = useSchemaForm(reflectionSchema, {
    reflection: baseLog?.reflection ?? '',
  });

  const submitForm = handleSubmit(async ({ reflection }) => {
    if (!(await saveLog(lesson, baseLog, { taught: true, reflection }))) return;
    playHaptic('success');
    showToast(translate(baseLog?.taught ? 'common.saved' : 'lessons.taught.marked'));
    onClose();
  });

  return (
    <Sheet
      title={translate('lessons.taught.title')}
      subtitle={`${lesson.subject} · ${formatLessonPosition(lesson)}`}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        canWrite ? (
          <Button
            icon={Check}
            label={translate(baseLog?.taught ? 'common.save' : 'lessons.taught.mark')}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        ) : (
          <PlanReadOnlyLine />
        )
      }
    >
      <FormTextField
        multiline
        control={control}
        name="reflection"
        label={translate('lessons.taught.reflectionField')}
        placeholder={translate('lessons.taught.reflectionPlaceholder')}
      />
    </Sheet>
  );
}
