import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BrandScreen } from '@/components/auth/BrandScreen';
import { FooterLink } from '@/components/auth/FooterLink';
import { EMAIL_INPUT_PROPS, NEXT_KEY_PROPS } from '@/components/auth/inputProps';
import { RequestError } from '@/components/auth/RequestError';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { useAuthRequest } from '@/hooks/auth/useAuthRequest';
import { useAuthActions } from '@/hooks/session/useAuthActions';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { signInSchema } from '@/lib/auth/schemas';
import { translate } from '@/locales/translate';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const { signInWithPassword, signInWithGoogle } = useAuthActions();
  const { control, handleSubmit, setFocus } = useSchemaForm(signInSchema, {
    email: '',
    password: '',
  });
  const passwordRequest = useAuthRequest();
  const googleRequest = useAuthRequest();

  const submitForm = handleSubmit(({ email, password }) => {
    googleRequest.clearError();
    return passwordRequest.runRequest(() => signInWithPassword(email, password));
  });

  function continueWithGoogle(): void {
    passwordRequest.clearError();
    if (signInWithGoogle) void googleRequest.runRequest(signInWithGoogle);
  }

  return (
    <BrandScreen
      hasLargeHeading
      title={translate('common.appName')}
      subtitle={translate('auth.tagline')}
      footer={
        <FooterLink
          prompt={translate('auth.newHere')}
          label={translate('auth.createAccountTitle')}
          onPress={() => navigation.navigate('CreateAccount')}
        />
      }
    >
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
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <RequestError message={passwordRequest.errorMessage} onRetry={submitForm} />
      <Button
        label={translate('auth.signIn')}
        isLoading={passwordRequest.isPending}
        onPress={submitForm}
      />
      <RequestError message={googleRequest.errorMessage} onRetry={continueWithGoogle} />
      {signInWithGoogle && (
        <Button
          variant="secondary"
          label={translate('auth.continueWithGoogle')}
          isLoading={googleRequest.isPending}
          onPress={continueWithGoogle}
        />
      )}
      <Button
        variant="text"
        label={translate('auth.forgotPassword')}
        onPress={() => navigation.navigate('ResetPassword')}
        style={styles.resetLink}
      />
    </BrandScreen>
  );
}

const styles = StyleSheet.create({ resetLink: { marginVertical: -10 } });
