import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
  useController,
} from 'react-hook-form';

/** The props of a field, with `control` and `name` instead of `value`, `onChange` and `error`. */
export type BoundProps<Props extends { value: unknown }, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Props['value']>;
};

export type ClearableBoundProps<
  Props extends { value: unknown },
  Values extends FieldValues,
  Output,
> = BoundProps<Props, Values, Output> & {
  /** Shows a button that sets the value to null. */
  isClearable?: boolean;
};

interface FieldBinding {
  valueProps: {
    /** `BoundProps` checks the value type through `name`. */
    value: FieldValues[string];
    onChange: (value: unknown) => void;
    error: string | undefined;
    focusRef: RefCallBack;
  };
  onBlur: () => void;
  /** Undefined unless the field `isClearable`. */
  onClear: (() => void) | undefined;
}

export function useFieldBinding<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
  { isClearable }: { isClearable?: boolean } = {},
): FieldBinding {
  const {
    field: { value, onChange, ref, onBlur },
    fieldState,
  } = useController({ control, name });
  return {
    valueProps: { value, onChange, error: fieldState.error?.message, focusRef: ref },
    onBlur,
    onClear: isClearable ? () => onChange(null) : undefined,
  };
}
