import { LinkifyIt } from 'linkify-it';

export interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

const WEB_SCHEMAS = ['http:', 'https:'];

const linkifier = new LinkifyIt();

/** Splits `text` at its http and https URLs. The segments concatenate to `text`. */
export function splitLinks(text: string): TextSegment[] {
  const matches = linkifier.match(text)?.filter(({ schema }) => WEB_SCHEMAS.includes(schema)) ?? [];
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { index, lastIndex, schema, raw } of matches) {
    // Keyboards capitalize a line's first letter, and Android opens only lowercase schemes.
    const url = schema + raw.slice(schema.length);
    segments.push({ text: text.slice(offset, index), url: null }, { text: raw, url });
    offset = lastIndex;
  }
  segments.push({ text: text.slice(offset), url: null });
  return segments.filter((segment) => segment.text !== '');
}
