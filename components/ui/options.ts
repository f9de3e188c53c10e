import type { LucideIcon } from 'lucide-react-native';

export type OptionValue = string | number;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  /** A second line, in option lists only. */
  description?: string;
  /** In chips only. */
  icon?: LucideIcon;
}

export interface SingleChoiceProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: NoInfer<Value>) => void;
}

export interface MultipleChoiceProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: NoInfer<Value>[]) => void;
}

export function findOptionLabel<Value extends OptionValue>(
  options: readonly Option<Value>[],
  value: Value | null,
): string | undefined {
  return options.find((option) => option.value === value)?.label;
}
