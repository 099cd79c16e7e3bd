import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomBytes } from 'expo-crypto';

export function randomId(bytes = 16): string {
  return bytesToHex(getRandomBytes(bytes));
}
