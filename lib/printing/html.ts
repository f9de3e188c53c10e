import { escape } from 'es-toolkit/string/escape';

/** Markup in which every interpolated string has been escaped. Only `html` creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (typeof value !== 'object') return escape(String(value));
  return 'markup' in value ? value.markup : value.map(serializeValue).join('');
}

/** A template tag that escapes strings, concatenates arrays, and omits false, null and undefined. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  };
}

/** Escapes `text` and preserves its line breaks. */
export function renderMultilineText(text: string): Html {
  return html`${text.split(/\r?\n/).map((line, index) => [index > 0 && html`<br />`, line])}`;
}
