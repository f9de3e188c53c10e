import { differenceBy } from 'es-toolkit/array/differenceBy';
import { uniq } from 'es-toolkit/array/uniq';
import { type ReactElement, useState } from 'react';

import { Field } from '@/components/fields/Field';
import { FormTextField } from '@/components/forms/FormTextField';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import { useDocuments } from '@/hooks/data/useDocuments';
import { useStaffEdits } from '@/hooks/staff/useStaffEdits';
import { useUnlinkedAccounts } from '@/hooks/staff/useUnlinkedAccounts';
import { useSchemaForm } from '@/hooks/ui/useSchemaForm';
import { createStaffSchema } from '@/lib/staff/staffSchema';
import { normalizeText } from '@/lib/text/search';
import { translate } from '@/locales/translate';
import type { Staff } from '@/types/roster';

import { EditFooter } from './EditFooter';

interface StaffNameSheetProps {
  /** The entry to rename. Without it, the sheet creates one. */
  staff?: Staff;
  onCreated?: (staffId: string) => void;
  onClose: () => void;
}

export function StaffNameSheet({ staff, onCreated, onClose }: StaffNameSheetProps): ReactElement {
  const [base] = useState(staff);
  const { createStaff, renameStaff, renameRequest } = useStaffEdits();
  const otherNames = useDocuments('staff')
    .filter(({ id }) => id !== base?.id)
    .map(({ name }) => name);
  const joinedNames = uniq(useUnlinkedAccounts().map(({ displayName }) => displayName));
  const suggestedNames = base ? [] : differenceBy(joinedNames, otherNames, normalizeText);
  const { control, handleSubmit, formState, setValue } = useSchemaForm(
    createStaffSchema(otherNames),
    {
      name: base?.name ?? '',
    },
  );

  const submitForm = handleSubmit(async ({ name }) => {
    if (base) {
      if (await renameStaff(base, name)) onClose();
      return;
    }
    const staffId = await createStaff(name);
    if (staffId === null) return;
    onClose();
    onCreated?.(staffId);
  });

  return (
    <Sheet
      title={translate(base ? 'staff.name.rename' : 'staff.name.add')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <EditFooter
          request={{ isPending: formState.isSubmitting, errorMessage: renameRequest.errorMessage }}
          label={translate('common.save')}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={translate('staff.name.label')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      {suggestedNames.length > 0 && (
        <Field label={translate('staff.name.suggestions')}>
          <Row wrap gap={SPACING.small}>
            {suggestedNames.map((name) => (
              <Chip
                key={name}
                role="button"
                label={name}
                onPress={() => setValue('name', name, { shouldValidate: true })}
              />
            ))}
          </Row>
        </Field>
      )}
    </Sheet>
  );
}
