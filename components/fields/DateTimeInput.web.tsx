import { type ReactElement, useState } from 'react';

import { FONTS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

import { ClearButton } from './FieldButton';
import { InputBox } from './InputBox';
import type { DateTimeInputProps } from './inputProps';

// Without a maximum, Chromium accepts six-digit years.
const LATEST_DATE = '9999-12-31';
const COMPACT_CLASS = 'compact-date-time';
const COMPACT_CSS = `.${COMPACT_CLASS}::-webkit-calendar-picker-indicator { display: none }`;

/** The input reports the typed year 27 as 0027, which means 2027. */
function expandYear(date: string): string {
  return date.replace(/^0\d/, '20');
}

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  onClear,
  min,
  max,
  error,
  compact,
}: DateTimeInputProps): ReactElement {
  const { scheme, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Holds the entry as typed. On blur the input shows `value` again.
  const [typedValue, setTypedValue] = useState<string | null>(null);

  function handleChange(inputValue: string): void {
    setTypedValue(inputValue);
    if (inputValue === '') onClear?.();
    else onChange(mode === 'date' ? expandYear(inputValue) : inputValue);
  }

  function handleBlur(): void {
    setTypedValue(null);
    setIsFocused(false);
  }

  return (
    <InputBox isFocused={isFocused} hasError={Boolean(error)}>
      <style href={COMPACT_CLASS} precedence="default">
        {COMPACT_CSS}
      </style>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={typedValue ?? value ?? ''}
        min={min}
        max={mode === 'date' ? (max ?? LATEST_DATE) : undefined}
        onChange={(event) => handleChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        className={compact ? COMPACT_CLASS : undefined}
        style={{
          flex: 1,
          width: 0,
          alignSelf: 'stretch',
          padding: compact ? 0 : SPACING.gap,
          border: 'none',
          outline: 'none',
          background: 'none',
          color: value ? colors.heading : colors.caption,
          colorScheme: scheme,
          fontFamily: compact ? FONTS.semibold : FONTS.regular,
          fontSize: compact ? 14 : 16,
          textAlign: compact ? 'center' : 'start',
        }}
      />
      {onClear && value ? <ClearButton label={label} onPress={onClear} /> : null}
    </InputBox>
  );
}
