import { type ReactElement, useEffect } from 'react';

import { DeleteAccountLink } from '@/components/account/DeleteAccountLink';
import { BrandScreen } from '@/components/auth/BrandScreen';
import { CODE_INPUT_PROPS, NAME_INPUT_PROPS, NEXT_KEY_PROPS } from '@/components/auth/inputProps';
import { JoinError } from '@/components/auth/JoinError';
import { SignOutLink } from '@/components/auth/SignOutLink';
import { FormTextField } from '@/components/forms/FormTextField';
import { RefusedEditList } from '@/components/sync/RefusedEditList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useRedeemCode } from '@/hooks/auth/useRedeemCode';
import { useAccount, useOwnMembership } from '@/hooks/session/useSession';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { joinSchoolSchema } from '@/lib/auth/schemas';
import { translate } from '@/locales/translate';

export function JoinSchoolScreen(): ReactElement {
  const accountName = useAccount()?.displayName ?? '';
  const wasRemoved = useOwnMembership()?.status === 'removed';
  const { redeemCode, isJoining, errorReason } = useRedeemCode();
  const { control, handleSubmit, setFocus, getValues, setValue } = useSchemaForm(joinSchoolSchema, {
    displayName: accountName,
    code: '',
  });
  const submitForm = handleSubmit(redeemCode);

  // A new account's name is stored after sign-up, so it can arrive after this screen mounts.
  useEffect(() => {
    if (!getValues('displayName')) setValue('displayName', accountName);
  }, [accountName, getValues, setValue]);

  return (
    <BrandScreen
      title={translate('auth.join.title')}
      subtitle={translate('auth.join.intro')}
      footer={
        <Column gap={0}>
          <SignOutLink />
          <DeleteAccountLink />
        </Column>
      }
    >
      {wasRemoved && (
        <Banner
          tone="warning"
          title={translate('auth.join.removedTitle')}
          message={translate('auth.join.removedMessage')}
        />
      )}
      <FormTextField
        {...NAME_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
        control={control}
        name="displayName"
        label={translate('auth.name')}
        hint={translate('auth.join.nameHint')}
        onSubmitEditing={() => setFocus('code')}
      />
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={control}
        name="code"
        label={translate('auth.join.code')}
        hint={translate('auth.join.codeHint')}
        onSubmitEditing={() => submitForm()}
      />
      {errorReason && <JoinError reason={errorReason} onRetry={submitForm} />}
      <Button label={translate('auth.join.submit')} isLoading={isJoining} onPress={submitForm} />
      <RefusedEditList />
    </BrandScreen>
  );
}
