import type { ReactElement } from 'react';

import { FormTextField } from '@/components/forms/FormTextField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useDeleteAccount } from '@/hooks/session/useDeleteAccount';
import { useSchool } from '@/hooks/session/useSession';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { createSchoolDeletionSchema } from '@/lib/members/schoolDeletionForm';
import { translate } from '@/locales/translate';

/** Deletes the account of a school's only member, and the school with it. */
export function DeleteSchoolSheet({ onClose }: { onClose: () => void }): ReactElement {
  const school = useSchool();
  const { deleteAccount, isPending } = useDeleteAccount();
  const { control, handleSubmit } = useSchemaForm(createSchoolDeletionSchema(school.name), {
    schoolName: '',
  });
  const submitForm = handleSubmit(({ schoolName }) =>
    deleteAccount({ schoolName, successorId: null }),
  );
  return (
    <Sheet
      title={translate('account.delete.title')}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={translate('account.delete.submitWithSchool')}
          isLoading={isPending}
          onPress={submitForm}
        />
      }
    >
      <Banner
        tone="warning"
        title={translate('account.delete.schoolTitle')}
        message={translate('account.delete.schoolMessage')}
      />
      <FormTextField
        control={control}
        name="schoolName"
        label={translate('account.delete.schoolName', { schoolName: school.name })}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
    </Sheet>
  );
}
