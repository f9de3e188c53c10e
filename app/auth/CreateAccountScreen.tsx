import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BrandScreen } from '@/components/auth/BrandScreen';
import { FooterLink } from '@/components/auth/FooterLink';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS, NEXT_KEY_PROPS } from '@/components/auth/inputProps';
import { RequestError } from '@/components/auth/RequestError';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { useAuthRequest } from '@/hooks/auth/useAuthRequest';
import { useAuthActions } from '@/hooks/session/useAuthActions';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { createAccountSchema, PASSWORD_LENGTH_MESSAGE } from '@/lib/auth/schemas';
import { translate } from '@/locales/translate';

export function CreateAccountScreen(): ReactElement {
  const navigation = useNavigation();
  const { createAccount } = useAuthActions();
  const { control, handleSubmit, setFocus } = useSchemaForm(createAccountSchema, {
    displayName: '',
    email: '',
    password: '',
  });
  const { runRequest, isPending, errorMessage } = useAuthRequest();

  const submitForm = handleSubmit(({ displayName, email, password }) =>
    runRequest(() => createAccount(displayName, email, password)),
  );

  return (
    <BrandScreen
      title={translate('auth.createAccountTitle')}
      subtitle={translate('auth.createAccountIntro')}
      footer={
        <FooterLink
          prompt={translate('auth.haveAccount')}
          label={translate('auth.signIn')}
          onPress={navigation.goBack}
        />
      }
    >
      <FormTextField
        {...NAME_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
        control={control}
        name="displayName"
        label={translate('auth.name')}
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        {...NEXT_KEY_PROPS}
        control={control}
        name="email"
        label={translate('auth.email')}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        isPassword
        control={control}
        name="password"
        label={translate('auth.password')}
        hint={PASSWORD_LENGTH_MESSAGE}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <RequestError message={errorMessage} onRetry={submitForm} />
      <Button label={translate('auth.createAccount')} isLoading={isPending} onPress={submitForm} />
    </BrandScreen>
  );
}
