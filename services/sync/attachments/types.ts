import type { EpochMillis } from '@/types/primitives';

export interface StoredFile {
  attachmentId: string;
  byteCount: number;
  storedAt: EpochMillis;
}

/** One user's attachment bytes on this device. */
export interface AttachmentStorage {
  listFiles(): Promise<StoredFile[]>;
  /** Resolves to null when the file does not exist. */
  readFile(attachmentId: string): Promise<Uint8Array | null>;
  writeFile(attachmentId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves to a URI that is valid until the file is removed, or null when it does not exist. */
  getFileUri(attachmentId: string): Promise<string | null>;
  removeFiles(attachmentIds: string[]): Promise<void>;
  /** Removes the copies that exports, the share sheet and interrupted pickers leave behind. */
  removeTemporaryFiles(): Promise<void>;
  removeAllFiles(): Promise<void>;
}

export interface Transfer {
  direction: 'upload' | 'download';
  /** From 0 to 1. */
  fraction: number;
}

/** `transfer` is null when the transfer has ended, with or without success. */
export type TransferListener = (attachmentId: string, transfer: Transfer | null) => void;
