import { translate } from '@/locales/translate';

export const BINARY_MIME_TYPE = 'application/octet-stream';

const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

/** At four bytes per code point, a name with its extension stays within a file system's 255 bytes. */
const MAX_STEM_CODE_POINTS = 60;
const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;
/** Path separators, reserved and control characters, and bidirectional overrides. */
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"<>|\u0000-\u001f\u202a-\u202e\u2066-\u2069]/g;

const MAX_PHOTO_SIDE_PIXELS = 1_600;

export function formatFileSize(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  if (kilobyteCount < 1_000) return translate('attachments.kilobytes', { size: kilobyteCount });
  const size = (byteCount / BYTES_PER_MEGABYTE).toLocaleString(undefined, {
    maximumFractionDigits: 1,
  });
  return translate('attachments.megabytes', { size });
}

/** Returns a single path segment that is valid on every platform, with the extension of `name`. */
export function sanitizeFileName(name: string): string {
  const safeName = name.replace(UNSAFE_CHARACTER_PATTERN, '_').trim();
  const extension = safeName.match(EXTENSION_PATTERN)?.[0] ?? '';
  const stem = safeName.replace(EXTENSION_PATTERN, '').replace(/^\.+/, '');
  const shortStem = Array.from(stem).slice(0, MAX_STEM_CODE_POINTS).join('');
  return (shortStem || translate('attachments.title')) + extension;
}

/** Returns the resize constraint for a photo's longer side, or null when it is small enough. */
export function getPhotoResize({
  width,
  height,
}: {
  width: number;
  height: number;
}): { width: number } | { height: number } | null {
  if (Math.max(width, height) <= MAX_PHOTO_SIDE_PIXELS) return null;
  return width >= height ? { width: MAX_PHOTO_SIDE_PIXELS } : { height: MAX_PHOTO_SIDE_PIXELS };
}
