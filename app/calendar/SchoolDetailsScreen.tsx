import { pick } from 'es-toolkit/object/pick';
import { type ReactElement, useState } from 'react';

import { FormTextField } from '@/components/forms/FormTextField';
import { useFieldBinding } from '@/components/forms/useFieldBinding';
import { TimeZoneField } from '@/components/school/TimeZoneField';
import { SettingsSaveButton } from '@/components/semesters/SettingsSaveButton';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useEdits } from '@/hooks/data/useEdits';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useSchool } from '@/hooks/session/useSession';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { useToast } from '@/hooks/ui/useToast';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { buildUpdate } from '@/lib/documents/changes';
import { formatTimeZone, schoolSchema } from '@/lib/semesters/schoolForm';
import { translate } from '@/locales/translate';

export function SchoolDetailsScreen(): ReactElement {
  const [base] = useState(useSchool());
  const goBack = useGoBack();
  const { saveEdit } = useEdits();
  const { showToast } = useToast();
  const { canWrite } = useWriteAccess('admin');
  const { control, handleSubmit, formState } = useSchemaForm(
    schoolSchema,
    pick(base, ['name', 'timeZone']),
  );
  const timeZoneField = useFieldBinding(control, 'timeZone').valueProps;
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const title = translate('semesters.schoolDetails.title');

  const submitForm = handleSubmit(async (values) => {
    if (!(await saveEdit({ summary: title, change: buildUpdate('schools', base, values) }))) return;
    showToast(translate('semesters.schoolDetails.saved'));
    allowLeaving();
    goBack();
  });

  return (
    <Screen
      title={title}
      subtitle={base.name}
      footer={
        <SettingsSaveButton
          label={translate('semesters.schoolDetails.save')}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {canWrite || formState.isDirty ? (
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={translate('semesters.schoolDetails.name')}
            autoCapitalize="words"
          />
          <TimeZoneField {...timeZoneField} />
        </Card>
      ) : (
        <ListCard>
          <ListRow title={translate('semesters.schoolDetails.name')} subtitle={base.name} />
          <ListRow
            title={translate('semesters.schoolDetails.timeZone')}
            subtitle={formatTimeZone(base.timeZone)}
          />
        </ListCard>
      )}
    </Screen>
  );
}
