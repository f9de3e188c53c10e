import { getRandomValues } from 'expo-crypto';

const ID_ALPHABET = 'abcdefghijklmnopqrstuvwxyz234567';
const ID_LENGTH = 20;

/** Returns 100 random bits. Shorter than a UUID, because every slot's id embeds two ids. */
export function createId(): string {
  return Array.from(
    getRandomValues(new Uint8Array(ID_LENGTH)),
    (byte) => ID_ALPHABET[byte % ID_ALPHABET.length],
  ).join('');
}
