import { getDocumentAsync } from 'expo-document-picker';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { LIMITS } from '@/constants/limits';
import { BINARY_MIME_TYPE, sanitizeFileName } from '@/lib/attachments/fileDetails';
import { translate } from '@/locales/translate';
import type { Attachment } from '@/types/teaching';

import { encodePhoto } from './encodePhoto';
import { deleteTemporaryFile, readTemporaryFile } from './temporaryFile';

export type AttachmentSource = 'camera' | 'library' | 'document';

type FileDetails = Pick<Attachment, 'kind' | 'name' | 'mimeType'>;

export type PickResult =
  | { status: 'picked'; details: FileDetails; bytes: Uint8Array<ArrayBuffer> }
  | { status: 'canceled' | 'cameraDenied' | 'tooLarge' };

async function readPickedFile(uri: string, details: FileDetails): Promise<PickResult> {
  const bytes = await readTemporaryFile(uri).finally(() => deleteTemporaryFile(uri));
  return bytes.length > LIMITS.attachmentBytes
    ? { status: 'tooLarge' }
    : { status: 'picked', details, bytes };
}

async function readPickedPhoto(result: ImagePickerResult): Promise<PickResult> {
  const asset = result.assets?.[0];
  if (!asset) return { status: 'canceled' };
  const jpegUri = await encodePhoto(asset.uri).finally(() => deleteTemporaryFile(asset.uri));
  return readPickedFile(jpegUri, {
    kind: 'photo',
    name: translate('attachments.photoName'),
    mimeType: 'image/jpeg',
  });
}

async function capturePhoto(): Promise<PickResult> {
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'cameraDenied' };
  return readPickedPhoto(await launchCameraAsync({ mediaTypes: 'images' }));
}

/** The system's photo picker runs outside the app, so it needs no permission. */
async function pickPhoto(): Promise<PickResult> {
  return readPickedPhoto(await launchImageLibraryAsync({ mediaTypes: 'images' }));
}

async function pickDocument(): Promise<PickResult> {
  const result = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  const asset = result.assets?.[0];
  if (!asset) return { status: 'canceled' };
  // Checked before the read, because a very large file would exhaust the app's memory.
  if (asset.size !== undefined && asset.size > LIMITS.attachmentBytes) {
    deleteTemporaryFile(asset.uri);
    return { status: 'tooLarge' };
  }
  return readPickedFile(asset.uri, {
    kind: 'document',
    name: sanitizeFileName(asset.name),
    mimeType: asset.mimeType || BINARY_MIME_TYPE,
  });
}

const PICKERS = { camera: capturePhoto, library: pickPhoto, document: pickDocument };

/** Rejects when the picked file cannot be read or decoded. */
export function pickAttachment(source: AttachmentSource): Promise<PickResult> {
  return PICKERS[source]();
}
