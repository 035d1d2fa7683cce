// Passwords and tokens. The database holds only their hashes.
import { hash as hashOnce, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function digest(content: string | Buffer): string {
  return hashOnce('sha256', content, 'base64url');
}

// Keyboards differ in how they compose accents, and the same password must work on each.
const asTyped = (password: string): string => password.normalize('NFKC');

// A hash takes 19 MB while it runs.
const inTurn = pLimit(1);

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(asTyped(password)));
}

/** Takes as long without a hash as with one, so that timing does not reveal who has an account. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string
): Promise<boolean> {
  if (passwordHash) return inTurn(() => verify(passwordHash, asTyped(password)));
  await hashPassword(password);
  return false;
}
