import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { EMAIL_INPUT_PROPS } from '@/components/auth/inputProps';
import { FormTextField } from '@/components/forms/FormTextField';
import { RequestFooter } from '@/components/members/RequestFooter';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { useCallable } from '@/hooks/data/useCallable';
import { useToast } from '@/hooks/ui/useToast';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { formatCode } from '@/lib/codes';
import { parseRecipients, recipientsFormSchema } from '@/lib/members/recipients';
import { translate } from '@/locales/translate';
import type { InviteCode } from '@/types/school';

interface EmailInviteSheetProps {
  invite: InviteCode;
  onClose: () => void;
}

export function EmailInviteSheet({ invite, onClose }: EmailInviteSheetProps): ReactElement {
  const request = useCallable('emailInviteCode');
  const { showToast } = useToast();
  const { control, handleSubmit } = useSchemaForm(recipientsFormSchema, { recipients: '' });
  const recipientCount = parseRecipients(useWatch({ control, name: 'recipients' })).length;
  const remainingUseCount = invite.maxUses - invite.uses;

  const submitForm = handleSubmit(async ({ recipients }) => {
    if (!(await request.call({ code: invite.code, recipients }))) return;
    showToast(translate('invites.email.done', { count: recipients.length }));
    onClose();
  });

  return (
    <Sheet
      title={translate('invites.email.title')}
      subtitle={translate('invites.email.subtitle', { code: formatCode(invite.code) })}
      isDirty={recipientCount > 0}
      onClose={onClose}
      footer={
        <RequestFooter
          request={request}
          icon={Send}
          label={translate('invites.email.submit')}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        multiline
        autoFocus
        autoComplete="off"
        control={control}
        name="recipients"
        label={translate('invites.email.recipients')}
        placeholder={translate('invites.email.placeholder')}
        hint={translate('invites.email.hint')}
      />
      {recipientCount > remainingUseCount && (
        <Banner
          tone="warning"
          message={translate('invites.email.tooFewUses', { count: remainingUseCount })}
        />
      )}
    </Sheet>
  );
}
