import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AttachmentField } from '@/components/attachments/AttachmentField';
import { FormDateField } from '@/components/forms/FormDateField';
import { FormPickerField } from '@/components/forms/FormPickerField';
import { FormTextField } from '@/components/forms/FormTextField';
import { useFieldBinding } from '@/components/forms/useFieldBinding';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ReadOnlyLine } from '@/components/ui/ReadOnlyLine';
import { Screen } from '@/components/ui/Screen';
import { useAttachmentPicker } from '@/hooks/attachments/useAttachmentPicker';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { type RecordFormOptions, useRecordForm } from '@/hooks/records/useRecordForm';
import { RECORD_CATEGORY_OPTIONS } from '@/lib/records/categoryOptions';
import { translate } from '@/locales/translate';

export function RecordForm(options: RecordFormOptions): ReactElement {
  const { student, record } = options;
  const { control, submitForm, isSubmitting, isDraftRestored } = useRecordForm(options);
  const { value: attachment, onChange: setAttachment } = useFieldBinding(
    control,
    'attachment',
  ).valueProps;
  const picker = useAttachmentPicker(setAttachment);
  const { canWrite, readOnlyReason } = useWriteAccess(record ?? undefined);
  const readOnlyKey =
    readOnlyReason === 'expired' ? 'refusals.subscriptionExpired' : 'records.notAuthor';
  return (
    <Screen
      title={translate(record ? 'records.edit' : 'records.new')}
      subtitle={student.name}
      footer={
        canWrite ? (
          <Button
            label={translate('records.save')}
            isLoading={isSubmitting}
            disabled={picker.isPicking}
            onPress={submitForm}
          />
        ) : (
          <ReadOnlyLine message={translate(readOnlyKey)} />
        )
      }
    >
      {isDraftRestored && <Banner message={translate('records.draftRestored')} />}
      <Card>
        <FormTextField
          control={control}
          name="text"
          label={translate('records.fields.text')}
          placeholder={translate('records.fields.textPlaceholder')}
          multiline
          autoFocus={!record}
          style={styles.text}
        />
        <FormPickerField
          control={control}
          name="category"
          label={translate('records.fields.category')}
          options={RECORD_CATEGORY_OPTIONS}
        />
        <FormDateField control={control} name="date" label={translate('records.fields.date')} />
      </Card>
      {canWrite && (
        <AttachmentField
          attachment={attachment}
          picker={picker}
          onRemove={() => setAttachment(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 132 } });
