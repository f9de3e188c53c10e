import type { ReactElement } from 'react';

import { CODE_INPUT_PROPS } from '@/components/auth/inputProps';
import { FormTextField } from '@/components/forms/FormTextField';
import { SeatsCard } from '@/components/members/SeatsCard';
import { SubscriptionCard } from '@/components/subscription/SubscriptionCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCallable } from '@/hooks/data/useCallable';
import { useSchool } from '@/hooks/session/useSession';
import { useToast } from '@/hooks/ui/useToast';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { renewalFormSchema } from '@/lib/members/renewalForm';
import { translate } from '@/locales/translate';
import type { FailureReason } from '@/services/serverError';

export function SubscriptionScreen(): ReactElement {
  const school = useSchool();
  const { call, isPending } = useCallable('renewSubscription');
  const { showToast } = useToast();
  const { control, handleSubmit, setError, reset } = useSchemaForm(renewalFormSchema, { code: '' });

  function showCodeError(defaultMessage: string, reason: FailureReason): void {
    const hasAdvice = reason === 'codeNotFound' || reason === 'codeExpired';
    const message = hasAdvice ? translate(`subscription.renew.${reason}`) : defaultMessage;
    setError('code', { message }, { shouldFocus: true });
  }

  const submitForm = handleSubmit(async (values) => {
    if (!(await call(values, showCodeError))) return;
    reset();
    showToast(translate('subscription.renew.done'));
  });

  return (
    <Screen
      title={translate('subscription.title')}
      subtitle={school.name}
      footer={
        <Button
          label={translate('subscription.renew.submit')}
          isLoading={isPending}
          onPress={submitForm}
        />
      }
    >
      <SubscriptionCard />
      <SeatsCard />
      <SectionLabel label={translate('subscription.renew.section')} />
      <Card>
        <FormTextField
          {...CODE_INPUT_PROPS}
          control={control}
          name="code"
          label={translate('subscription.renew.code')}
          placeholder={translate('subscription.renew.codePlaceholder')}
          hint={translate('subscription.renew.codeHint')}
          onSubmitEditing={() => submitForm()}
        />
      </Card>
    </Screen>
  );
}
