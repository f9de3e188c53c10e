export const MINUTES_INPUT_PROPS = {
  inputMode: 'numeric',
  selectTextOnFocus: true,
  returnKeyType: 'done',
} as const;
