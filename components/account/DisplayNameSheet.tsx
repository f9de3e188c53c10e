import type { ReactElement } from 'react';

import { NAME_INPUT_PROPS } from '@/components/auth/inputProps';
import { FormTextField } from '@/components/forms/FormTextField';
import { RequestFooter } from '@/components/members/RequestFooter';
import { Sheet } from '@/components/ui/Sheet';
import { useCallable } from '@/hooks/data/useCallable';
import { useAuthActions } from '@/hooks/session/useAuthActions';
import { useMember } from '@/hooks/session/useSession';
import { useToast } from '@/hooks/ui/useToast';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { displayNameSchema } from '@/lib/auth/schemas';
import { translate } from '@/locales/translate';

export function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { displayName } = useMember();
  const { reloadAccount } = useAuthActions();
  const request = useCallable('updateDisplayName');
  const { showToast } = useToast();
  const { control, handleSubmit, formState } = useSchemaForm(displayNameSchema, { displayName });

  const submitForm = handleSubmit(async (values) => {
    if (!(await request.call(values))) return;
    void reloadAccount();
    showToast(translate('common.saved'));
    onClose();
  });

  return (
    <Sheet
      title={translate('account.name.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <RequestFooter request={request} label={translate('common.save')} onPress={submitForm} />
      }
    >
      <FormTextField
        {...NAME_INPUT_PROPS}
        autoFocus
        control={control}
        name="displayName"
        label={translate('auth.name')}
        hint={translate('auth.join.nameHint')}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
