import { createFileName } from '@/lib/text/fileName';

import type { ImageOutcome, PngImage } from './imageOutput';

/** Downloads `image`, because a browser has no photo library. */
export function saveImage({ title, base64 }: PngImage): Promise<ImageOutcome> {
  const link = document.createElement('a');
  link.href = `data:image/png;base64,${base64}`;
  link.download = createFileName(title, 'png');
  link.click();
  return Promise.resolve('downloaded');
}

/** Null because a download needs no permission, and so no fallback. */
export const shareImage = null;
