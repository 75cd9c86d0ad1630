// Hashes passwords and mailed codes with argon2id, the library's default algorithm.
import {hash, verify} from '@node-rs/argon2';

// Keyboards encode a letter such as "ş" as one code point or as two.
export const hashSecret = secret => hash(secret.normalize());

/** Without `storedHash` it takes as long and returns false, so the response time reveals no account. */
export async function verifySecret(storedHash, secret) {
  if (!storedHash) {
    await hashSecret(secret);
    return false;
  }
  return verify(storedHash, secret.normalize());
}
