import {hash} from 'node:crypto';

/** A key is 256 random bits, so a plain hash is enough to keep it secret. */
export function hashTillKey(key: string): string {
  return hash('sha256', key);
}
