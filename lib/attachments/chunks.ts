import { LIMITS } from '@/constants/limits';

export function getChunkCount(byteCount: number): number {
  return Math.ceil(byteCount / LIMITS.attachmentChunkBytes);
}

export function getChunkOffset(index: number): number {
  return index * LIMITS.attachmentChunkBytes;
}

export function getChunkBytes(bytes: Uint8Array, index: number): Uint8Array {
  return bytes.subarray(getChunkOffset(index), getChunkOffset(index + 1));
}
