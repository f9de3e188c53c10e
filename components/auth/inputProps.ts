import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const NAME_INPUT_PROPS = {
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
} satisfies TextInputProps;

export const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'go',
} satisfies TextInputProps;

/** Keeps the keyboard open while `onSubmitEditing` focuses the next field. */
export const NEXT_KEY_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps;
