import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { generateId } from './ids';

export const MAX_PIN_FAILURES = 5;
export const PIN_LOCK_DURATION_MS = 60_000;

/** Returns "sha256:<salt>:<digest>". With 10,000 possible PINs, a slower hash would add nothing. */
export function hashPin(pin: string, salt: string = generateId()): string {
  return `sha256:${salt}:${bytesToHex(sha256(utf8ToBytes(salt + pin)))}`;
}

export function verifyPin(pin: string, pinHash: string): boolean {
  const [, salt = ''] = pinHash.split(':');
  return hashPin(pin, salt) === pinHash;
}
