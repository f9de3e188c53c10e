import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { NEXT_KEY_PROPS } from '@/components/auth/inputProps';
import { FormDateField } from '@/components/forms/FormDateField';
import { FormSwitchRow } from '@/components/forms/FormSwitchRow';
import { FormTextField } from '@/components/forms/FormTextField';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';
import type { AnnouncementFormValues } from '@/lib/announcements/announcementForm';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';

import { DeliveryFields } from './DeliveryFields';

interface AnnouncementFieldsProps {
  form: UseFormReturn<AnnouncementFormValues>;
  isNew: boolean;
  minDate: IsoDate | null;
}

export function AnnouncementFields({
  form,
  isNew,
  minDate,
}: AnnouncementFieldsProps): ReactElement {
  const { control, getValues, setFocus } = form;
  return (
    <>
      <Card>
        <FormTextField
          {...NEXT_KEY_PROPS}
          control={control}
          name="title"
          label={translate('announcements.form.title')}
          placeholder={translate('announcements.form.titlePlaceholder')}
          autoFocus={getValues('title') === ''}
          onSubmitEditing={() => setFocus('body')}
        />
        <FormTextField
          multiline
          control={control}
          name="body"
          label={translate('announcements.form.body')}
          placeholder={translate('announcements.form.bodyPlaceholder')}
          hint={translate('announcements.form.bodyHint')}
          style={styles.body}
        />
      </Card>
      {isNew ? (
        <DeliveryFields control={control} />
      ) : (
        <Banner message={translate('announcements.form.editNote')} />
      )}
      <Card gap={SPACING.tiny} style={styles.visibilityCard}>
        <FormSwitchRow
          control={control}
          name="pinned"
          label={translate('announcements.form.pinned')}
          hint={translate('announcements.form.pinnedHint')}
        />
        <FormDateField
          isClearable
          control={control}
          name="visibleUntil"
          label={translate('announcements.form.visibleUntil')}
          hint={translate('announcements.form.visibleUntilHint')}
          min={minDate ?? undefined}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 132 },
  visibilityCard: { paddingTop: SPACING.tiny },
});
