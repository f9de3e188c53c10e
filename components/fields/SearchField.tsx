import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { translate } from '@/locales/translate';

import { TextField, type TextFieldProps } from './TextField';

/** `label` doubles as the placeholder. */
export function SearchField({ value, onChange, ...fieldProps }: TextFieldProps): ReactElement {
  // In a sheet, `value` arrives one commit after the keystroke. A native input would revert to the
  // stale value in between, which moves the cursor and ends the keyboard's composition.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function changeText(nextText: string): void {
    setText(nextText);
    onChange(nextText);
  }

  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={fieldProps.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text !== '' && (
          <IconButton
            icon={X}
            label={translate('fields.clearSearch')}
            onPress={() => changeText('')}
          />
        )
      }
      {...fieldProps}
      value={text}
      onChange={changeText}
    />
  );
}
