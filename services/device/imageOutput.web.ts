import { createFileName } from '@/lib/text/fileName';

import { downloadUrl } from './browserDownload';
import type { ImageOutcome, PngImage } from './imageOutput';

/** Downloads `image`, because a browser has no photo library. */
export function saveImage({ title, base64 }: PngImage): Promise<ImageOutcome> {
  downloadUrl(`data:image/png;base64,${base64}`, createFileName(title, 'png'));
  return Promise.resolve('downloaded');
}

/** Null because a download needs no permission, and so no fallback. */
export const shareImage = null;
