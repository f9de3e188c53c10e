import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { FormTextField } from '@/components/forms/FormTextField';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipGroup';
import { Column } from '@/components/ui/Layout';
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
        <ChipRow isScrollable role="group" label={translate(`timetables.slot.recent.${name}`)}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              role="button"
              label={suggestion}
              isSelected={suggestion === field.value}
              onPress={() => field.onChange(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
