import { createHmac, hash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { t } from './english';

export const SHORTEST_KEY = 32;

/** 256 random bits. */
export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** How a secret is stored, so that a copy of the database opens nothing. */
export function digest(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export function sign(key: string, ...parts: string[]): string {
  return createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url');
}

export const keyFileIn = (dataDir: string) => join(dataDir, 'secret.key');

export async function readStoredKey(dataDir: string): Promise<string | undefined> {
  const path = keyFileIn(dataDir);
  if (!existsSync(path)) return undefined;
  const key = (await readFile(path, 'utf8')).trim();
  if (key.length < SHORTEST_KEY) throw new Error(t('storedData.damagedKeyFile', { path }));
  return key;
}

/** The installation's key, made on first use. Linking it into place lets processes that start together agree on one. */
export async function storedKey(dataDir: string, ifNone = newSecret()): Promise<string> {
  const path = keyFileIn(dataDir);
  if (!existsSync(path)) {
    const candidate = `${path}.${newSecret()}`;
    await writeFile(candidate, ifNone, { mode: 0o600, flush: true });
    await Promise.allSettled([link(candidate, path)]);
    await rm(candidate);
  }
  const key = await readStoredKey(dataDir);
  if (!key) throw new Error(t('storedData.keyFileNotMade', { path }));
  return key;
}

/** Another key that is there is set aside, since other records may still need it. */
export async function replaceStoredKey(dataDir: string, key: string): Promise<void> {
  const path = keyFileIn(dataDir);
  if (existsSync(path) && (await readFile(path, 'utf8')).trim() !== key)
    await rename(path, `${path}.replaced-${Date.now()}`);
  await storedKey(dataDir, key);
}
