import { type ReactElement, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import type { PlanFormHandle } from '@/hooks/plans/usePlanForm';
import { useFormLink } from '@/hooks/plans/usePlanLinkFields';
import { usePlanningData } from '@/hooks/plans/usePlanningData';
import { usePlanStudentNames } from '@/hooks/plans/usePlanStudentNames';
import { formatLessonPosition } from '@/lib/lessons/lessonLabels';
import { resolvePlanLesson } from '@/lib/plans/planner';
import { getSubjectTone } from '@/lib/subjectTone';
import { translate } from '@/locales/translate';

import { LessonFields } from './LessonFields';

/** Summarizes a prefilled lesson. Its fields appear on request, or when validation fails. */
export function LessonSection({ form }: { form: PlanFormHandle }): ReactElement {
  const data = usePlanningData();
  const link = useFormLink(form);
  const { control } = form;
  const [subject, slotId, studentIds] = useWatch({
    control,
    name: ['subject', 'slotId', 'studentIds'],
  });
  const [isExpanded, setIsExpanded] = useState(slotId === null);
  const { isSubmitted, isSubmitSuccessful } = useFormState({ control });
  const studentNames = usePlanStudentNames({ studentIds });

  if (!link || isExpanded || (isSubmitted && !isSubmitSuccessful))
    return <LessonFields form={form} />;
  return (
    <Card tone={getSubjectTone(link.lessonSubject)}>
      <Row>
        <Column flex gap={2}>
          <AppText variant="cardTitle">{subject}</AppText>
          <AppText>{formatLessonPosition(resolvePlanLesson(data, link))}</AppText>
          {studentNames ? <AppText>{studentNames}</AppText> : null}
        </Column>
        <Button
          compact
          variant="secondary"
          label={translate('plans.editor.change')}
          aria-label={translate('plans.editor.changeLesson')}
          onPress={() => setIsExpanded(true)}
        />
      </Row>
    </Card>
  );
}
