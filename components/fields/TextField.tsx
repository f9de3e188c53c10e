import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { FONTS, MAX_FONT_SCALES, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { useTheme } from '@/hooks/ui/useTheme';
import { translate } from '@/locales/translate';

import { Field, type FieldProps } from './Field';
import { InputBox } from './InputBox';

/** `maxLength` is omitted because it silently truncates pasted text. Schemas enforce lengths. */
export interface TextFieldProps
  extends
    Omit<FieldProps, 'focusRef'>,
    Omit<TextInputProps, 'onChange' | 'onChangeText' | 'maxLength' | 'secureTextEntry'> {
  value: string;
  onChange: (value: string) => void;
  isPassword?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const PASSWORD_PROPS: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  flex,
  onChange,
  onFocus,
  onBlur,
  isPassword = false,
  icon,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      flex={flex}
      // iOS scrolls only single-line inputs above the keyboard by itself.
      scrollsOnKeyboardShow={isFocused && inputProps.multiline}
    >
      <InputBox isFocused={isFocused} hasError={Boolean(error)}>
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALES.content}
          placeholderTextColor={colors.caption}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && PASSWORD_PROPS)}
          {...inputProps}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={translate(isRevealed ? 'fields.hidePassword' : 'fields.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </InputBox>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: SPACING.gap,
    borderRadius: 11,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.heading,
    // InputBox draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, maxHeight: 260, lineHeight: 22, textAlignVertical: 'top' },
  icon: { paddingLeft: SPACING.gap },
}));
