import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

/** The fields, in any document or draft, that hold text typed by a user. */
const TEXT_FIELDS = new Set([
  'name',
  'title',
  'subject',
  'room',
  'label',
  'levelLabels',
  'text',
  'body',
  'comment',
  'note',
  'activities',
  'materials',
  'evaluation',
  'reflection',
  'summary',
  'displayName',
  'recipients',
]);

function collectText(value: unknown, field: string): string[] {
  if (typeof value === 'string') return TEXT_FIELDS.has(field) && value ? [value] : [];
  if (Array.isArray(value)) return value.flatMap((item) => collectText(item, field));
  // An attachment's `name` comes from its file, not from the user.
  if (!isPlainObject(value) || field === 'attachment') return [];
  // `category` is free text on a student, which has a grade, and an enum on a record.
  const studentCategory = 'grade' in value ? collectText(value.category, 'text') : [];
  return [
    ...Object.entries(value).flatMap(([name, item]) => collectText(item, name)),
    ...studentCategory,
  ];
}

/** Returns the typed text found anywhere in `value`, one field per line. */
export function extractTypedText(value: unknown): string {
  return [...new Set(collectText(value, 'text'))].join('\n');
}

/** Returns the typed text that is still legible in damaged JSON. */
export function recoverTypedText(damagedJson: string): string {
  const texts = [...damagedJson.matchAll(/"(\w+)":"((?:[^"\\]|\\.)+)/g)]
    .filter(([, field = '']) => TEXT_FIELDS.has(field))
    .map(([, , text = '']) =>
      text.replace(/\\(.)/g, (_escape, character: string) =>
        character === 'n' ? '\n' : character,
      ),
    );
  return [...new Set(texts)].join('\n');
}
