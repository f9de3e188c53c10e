import { memoize } from 'es-toolkit/function';
import { I18n, type TranslateOptions } from 'i18n-js';

import { en } from './en';

type PluralForms = { one: string; other: string };

type KeyPaths<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends string | PluralForms
    ? `${Key}`
    : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & (string | number)];

export type TranslationKey = KeyPaths<typeof en>;

const i18n = new I18n({ en });

// The default interpolation rescans inserted values, so it would expand a `%{…}` typed by a user.
i18n.interpolate = (_i18n: I18n, message: string, values: TranslateOptions): string =>
  message.replace(/%\{(\w+)\}/g, (_placeholder: string, name: string) => String(values[name]));

const translateStaticText = memoize((key: TranslationKey): string => i18n.t(key));

/** `values.count` selects the plural form. */
export function translate(key: TranslationKey, values?: Record<string, string | number>): string {
  return values ? i18n.t(key, values) : translateStaticText(key);
}
