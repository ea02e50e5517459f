import { hash, randomBytes } from 'node:crypto';

export function newSecret(bits: number): string {
  return randomBytes(bits / 8).toString('base64url');
}

/** For long random secrets and for keys. Passwords and short codes need `hashPassword`. */
export function digest(value: string | Buffer): string {
  return hash('sha256', value, 'base64url');
}
