import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { FormTextField } from '@/components/forms/FormTextField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import type { PlanEditorSource } from '@/hooks/plans/usePlanEditorSource';
import { usePlanForm } from '@/hooks/plans/usePlanForm';
import { PLAN_SECTION_NAMES } from '@/lib/plans/planContent';
import { translate } from '@/locales/translate';

import { PlanReadOnlyLine } from '../PlanReadOnlyLine';
import { LessonSection } from './LessonSection';
import { ObjectivesField } from './ObjectivesField';
import { PreviousPlanCard } from './PreviousPlanCard';

export function PlanEditor({ draftKey, initialState }: PlanEditorSource): ReactElement {
  const { form, isNew, isDraftRestored, submitForm } = usePlanForm(draftKey, initialState);
  const basePlan = initialState.base ?? undefined;
  const { canWrite } = useWriteAccess(basePlan);
  return (
    <Screen
      title={translate(isNew ? 'plans.newPlan' : 'plans.editPlan')}
      footer={
        canWrite ? (
          <Button
            icon={Check}
            label={translate('plans.editor.save')}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        ) : (
          <PlanReadOnlyLine plan={basePlan} />
        )
      }
    >
      {isDraftRestored && <Banner message={translate('plans.editor.draftRestored')} />}
      <LessonSection form={form} />
      {isNew && canWrite && <PreviousPlanCard form={form} />}
      <ObjectivesField form={form} />
      <SectionLabel label={translate('lessons.plan.title')} />
      <Card>
        {PLAN_SECTION_NAMES.map((name) => (
          <FormTextField
            key={name}
            multiline
            control={form.control}
            name={name}
            label={translate(`plans.sections.${name}`)}
            placeholder={translate(`plans.editor.placeholders.${name}`)}
          />
        ))}
      </Card>
    </Screen>
  );
}
