import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { FormPickerField } from '@/components/forms/FormPickerField';
import { FormSelectField } from '@/components/forms/FormSelectField';
import { FormTextField } from '@/components/forms/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { LOCATION_TYPES } from '@/constants/enums';
import { useDocuments } from '@/hooks/data/useDocuments';
import { getGradeOptions } from '@/lib/students/grades';
import type { StudentFormInput, StudentFormValues } from '@/lib/students/studentForm';
import { sortByName } from '@/lib/text/search';
import { translate } from '@/locales/translate';

interface StudentFieldsProps {
  control: Control<StudentFormInput, unknown, StudentFormValues>;
  autoFocus: boolean;
}

export function StudentFields({ control, autoFocus }: StudentFieldsProps): ReactElement {
  const classes = sortByName(useDocuments('schoolClasses'));
  return (
    <>
      <SectionLabel label={translate('students.editor.aboutSection')} />
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={translate('students.fields.name')}
          autoFocus={autoFocus}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormPickerField
          control={control}
          name="grade"
          label={translate('students.fields.grade')}
          options={getGradeOptions()}
        />
        <FormTextField
          control={control}
          name="category"
          label={translate('students.fields.category')}
          hint={translate('students.fields.categoryHint')}
          autoComplete="off"
        />
      </Card>
      <SectionLabel label={translate('students.editor.classesSection')} />
      <Card>
        {LOCATION_TYPES.map((kind) => (
          <FormSelectField
            key={kind}
            control={control}
            name={`${kind}ClassId`}
            label={translate(`timetables.locations.${kind}`)}
            placeholder={translate('students.fields.noClass')}
            options={classes
              .filter((schoolClass) => schoolClass.kind === kind)
              .map(({ id, name }) => ({ value: id, label: name }))}
            isClearable
          />
        ))}
        {classes.length === 0 && (
          <AppText variant="caption">{translate('students.fields.noClassesHint')}</AppText>
        )}
      </Card>
    </>
  );
}
