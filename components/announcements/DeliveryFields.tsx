import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { FormSwitchRow } from '@/components/forms/FormSwitchRow';
import { ListCard } from '@/components/ui/ListCard';
import { useHasEmail } from '@/hooks/data/useHasEmail';
import type { AnnouncementFormValues } from '@/lib/announcements/announcementForm';
import { translate } from '@/locales/translate';

export function DeliveryFields({
  control,
}: {
  control: Control<AnnouncementFormValues>;
}): ReactElement {
  const hasEmail = useHasEmail();
  // A draft that is restored offline can request e-mail before `hasEmail` is known.
  const sendEmail = useWatch({ control, name: 'sendEmail' });
  return (
    <ListCard>
      <FormSwitchRow
        control={control}
        name="notify"
        label={translate('announcements.form.notify')}
        hint={translate('announcements.form.notifyHint')}
      />
      {(hasEmail || sendEmail) && (
        <FormSwitchRow
          control={control}
          name="sendEmail"
          label={translate('announcements.form.sendEmail')}
          hint={translate('announcements.form.sendEmailHint')}
        />
      )}
    </ListCard>
  );
}
