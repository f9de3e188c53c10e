import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { createFileName } from '@/lib/text/fileName';

import { getExportDirectory } from './attachments/directories';

export interface PngImage {
  title: string;
  base64: string;
}

export type ImageOutcome = 'saved' | 'downloaded' | 'shared' | 'denied';

export type ImageOutput = (image: PngImage) => Promise<ImageOutcome>;

/** Writes to the export directory, which is deleted when the user's access ends. */
function writeCacheFile({ title, base64 }: PngImage): File {
  const file = new File(getExportDirectory(), createFileName(title, 'png'));
  file.create({ intermediates: true, overwrite: true });
  file.write(base64, { encoding: 'base64' });
  return file;
}

/** Adds `image` to the photo library. It requests write-only access and no read permission. */
export async function saveImage(image: PngImage): Promise<ImageOutcome> {
  const { granted } = await requestPermissionsAsync(true, []);
  if (!granted) return 'denied';
  const file = writeCacheFile(image);
  try {
    await Asset.create(file.uri);
  } finally {
    file.delete();
  }
  return 'saved';
}

export const shareImage: ImageOutput | null = async (image) => {
  // The file stays in the cache, because the receiving app may read it after the sheet closes.
  await shareAsync(writeCacheFile(image).uri, {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: image.title,
  });
  return 'shared';
};
