import { memoize } from 'es-toolkit/function/memoize';
import { I18n } from 'i18n-js';

import { en } from './en';

type PluralForms = { one: string; other: string };

type KeyPaths<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends string | PluralForms
    ? `${Key}`
    : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & (string | number)];

export type TranslationKey = KeyPaths<typeof en>;

const i18n = new I18n();

// The constructor would deep-copy every string at start-up.
i18n.translations = { en };

// `translate` interpolates instead: the default rescans inserted values, so it would expand a
// `%{…}` typed by a user.
i18n.interpolate = (_i18n: I18n, template: string): string => template;

const getTemplate = memoize(
  ([key, count]: [TranslationKey, number | undefined]): string => i18n.t(key, { count }),
  { getCacheKey: String },
);

/** `values.count` selects the plural form. */
export function translate(
  key: TranslationKey,
  values?: Record<string, string | number> & { count?: number },
): string {
  const template = getTemplate([key, values?.count]);
  if (!values) return template;
  return template.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));
}
