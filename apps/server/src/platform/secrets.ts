import { createHash, createHmac, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export const SHORTEST_KEY = 32;

/** 256 random bits. */
export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** How a secret is stored, so that a copy of the database opens nothing. */
export function digest(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export function sign(key: string, ...parts: string[]): string {
  return createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');
}

/** The installation's key, made on first use. Linking it into place lets processes that start together agree on one. */
export async function storedKey(dataDir: string): Promise<string> {
  const path = join(dataDir, 'secret.key');
  if (!existsSync(path)) {
    const candidate = `${path}.${newSecret()}`;
    await writeFile(candidate, newSecret(), { mode: 0o600, flush: true });
    await Promise.allSettled([link(candidate, path)]);
    await rm(candidate);
  }
  const key = (await readFile(path, 'utf8')).trim();
  if (key.length < SHORTEST_KEY) throw new Error(`${path} is damaged and must be restored from a backup`);
  return key;
}
