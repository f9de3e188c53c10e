import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { translate } from '@/locales/translate';

import { TextField, type TextFieldProps } from './TextField';

/** `label` doubles as the placeholder. */
export function SearchField(props: TextFieldProps): ReactElement {
  const { label, value, onChange } = props;
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label={translate('fields.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
      {...props}
    />
  );
}
