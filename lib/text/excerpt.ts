/** Longer than two lines on the widest layout, so the view's ellipsis hides the cut. */
const EXCERPT_LENGTH = 400;

/** Returns the start of `text` with each run of whitespace collapsed to one space. */
export function getExcerpt(text: string): string {
  return text.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ').trim();
}
