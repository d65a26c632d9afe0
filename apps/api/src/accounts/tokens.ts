import { createHash, randomBytes } from 'node:crypto';

/** Returns 256 random bits as 43 URL-safe characters. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns the SHA-256 digest in base64url, which is also the PKCE S256 transformation. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
