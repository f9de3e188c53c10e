const MAX_STEM_LENGTH = 60;

/** Replaces the characters of `title` that file systems or file URIs reserve. */
export function createFileName(title: string, extension: string): string {
  const characters = Array.from(title.replace(/[\\/:*?"<>|%#\s]+/g, '-'));
  return `${characters.slice(0, MAX_STEM_LENGTH).join('')}.${extension}`;
}
