import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { BrandScreen } from '@/components/auth/BrandScreen';
import { FooterLink } from '@/components/auth/FooterLink';
import { EMAIL_INPUT_PROPS } from '@/components/auth/inputProps';
import { RequestError } from '@/components/auth/RequestError';
import { FormTextField } from '@/components/forms/FormTextField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAuthRequest } from '@/hooks/auth/useAuthRequest';
import { useAuthActions } from '@/hooks/session/useAuthActions';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { resetPasswordSchema } from '@/lib/auth/schemas';
import { translate } from '@/locales/translate';

export function ResetPasswordScreen(): ReactElement {
  const navigation = useNavigation();
  const { sendPasswordReset } = useAuthActions();
  const { control, handleSubmit } = useSchemaForm(resetPasswordSchema, { email: '' });
  const { runRequest, isPending, errorMessage } = useAuthRequest();
  const [recipient, setRecipient] = useState<string | null>(null);

  const submitForm = handleSubmit(({ email }) =>
    runRequest(async () => {
      setRecipient(null);
      await sendPasswordReset(email);
      setRecipient(email);
    }),
  );

  return (
    <BrandScreen
      title={translate('auth.reset.title')}
      subtitle={translate('auth.reset.intro')}
      footer={<FooterLink label={translate('auth.backToSignIn')} onPress={navigation.goBack} />}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={translate('auth.email')}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <RequestError message={errorMessage} onRetry={submitForm} />
      {recipient !== null && (
        <Banner
          tone="success"
          title={translate('auth.reset.sentTitle')}
          message={translate('auth.reset.sentMessage', { email: recipient })}
        />
      )}
      <Button label={translate('auth.reset.send')} isLoading={isPending} onPress={submitForm} />
    </BrandScreen>
  );
}
