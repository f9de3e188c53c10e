import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { translate } from '@/locales/translate';

import { InputBox } from './InputBox';

interface FieldValueProps {
  /** Undefined while the field is empty. */
  text: string | undefined;
  placeholder?: string;
  icon?: LucideIcon;
  /** Centers smaller text and omits the icon. */
  compact?: boolean;
}

interface FieldButtonProps extends FieldValueProps {
  label: string;
  error?: string;
  onPress: () => void;
  onClear?: () => void;
}

/** Two compact fields share a row, where a larger time would wrap between its digits. */
const COMPACT_MAX_FONT_SCALE = 1.4;

/** An input box that shows the current value and opens a picker. */
export function FieldButton({
  label,
  error,
  onPress,
  onClear,
  text,
  placeholder,
  icon,
  compact,
}: FieldButtonProps): ReactElement {
  return (
    <InputBox hasError={Boolean(error)}>
      <Touchable
        aria-label={text ? translate('fields.labeledValue', { label, value: text }) : label}
        onPress={onPress}
        style={styles.button}
      >
        <FieldValue text={text} placeholder={placeholder} icon={icon} compact={compact} />
      </Touchable>
      {onClear && text ? <ClearButton label={label} onPress={onClear} /> : null}
    </InputBox>
  );
}

export function FieldValue({
  text,
  placeholder = translate('fields.choose'),
  icon = ChevronDown,
  compact,
}: FieldValueProps): ReactElement {
  return (
    <Row gap={SPACING.small} style={compact ? styles.compactValue : styles.value}>
      <AppText
        flex
        variant={compact ? 'strong' : 'input'}
        align={compact ? 'center' : undefined}
        color={text ? 'heading' : 'caption'}
        numberOfLines={3}
        maxFontSizeMultiplier={compact ? COMPACT_MAX_FONT_SCALE : undefined}
      >
        {text ?? placeholder}
      </AppText>
      {!compact && <Icon icon={icon} />}
    </Row>
  );
}

export function ClearButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return <IconButton icon={X} label={translate('fields.clear', { label })} onPress={onPress} />;
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  value: { padding: SPACING.gap },
  compactValue: { padding: SPACING.tiny },
});
