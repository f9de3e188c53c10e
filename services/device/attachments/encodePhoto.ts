import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getPhotoResize } from '@/lib/attachments/fileDetails';

const JPEG_QUALITY = 0.8;

/**
 * Scales the photo down and encodes its pixels as a new JPEG, which has none of the source's EXIF
 * data, such as its location. Resolves to the URI of a temporary file.
 */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // The picker may report a width and height of 0, so the decoded image is measured.
    const sourceImage = await context.renderAsync();
    const resize = getPhotoResize(sourceImage);
    sourceImage.release();
    if (resize) context.resize(resize);

    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return uri;
  } finally {
    context.release();
  }
}
