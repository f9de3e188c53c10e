import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { ScrollView } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import type { SlotContent } from '@/lib/timetables/slotDrafts';
import { listSuggestions } from '@/lib/timetables/suggestions';
import { translate } from '@/locales/translate';

interface SuggestedTextFieldProps {
  control: Control<SlotContent>;
  name: 'subject' | 'room';
  recentSlots: readonly SlotContent[];
  onSubmit: () => void;
}

export function SuggestedTextField({
  control,
  name,
  recentSlots,
  onSubmit,
}: SuggestedTextFieldProps): ReactElement {
  const { field } = useController({ control, name });
  const suggestions = listSuggestions(
    recentSlots.map((slot) => slot[name]),
    field.value,
  );
  return (
    <Column gap={SPACING.small}>
      <FormTextField
        control={control}
        name={name}
        label={translate(`timetables.slot.${name}`)}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          <Row
            role="group"
            aria-label={translate(`timetables.slot.recent.${name}`)}
            gap={SPACING.small}
          >
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion}
                role="button"
                label={suggestion}
                isSelected={suggestion === field.value}
                onPress={() => field.onChange(suggestion)}
              />
            ))}
          </Row>
        </ScrollView>
      )}
    </Column>
  );
}
