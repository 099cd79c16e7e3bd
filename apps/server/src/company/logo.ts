import { invalid } from '@countersign/core';
import type { Database } from '../platform/database/database';
import { Refused } from '../platform/http/refused';
import { msg } from '../platform/messages';
import { digest } from '../platform/secrets';

/** What browsers, mail programs and PDFs can all show. */
const PICTURES = ['image/png', 'image/jpeg'];

export interface Logo {
  mimeType: string;
  content: Buffer;
}

export async function readLogo(base64: string): Promise<Logo> {
  const { fileTypeFromBuffer } = await import('file-type');
  const content = Buffer.from(base64, 'base64');
  const detected = await fileTypeFromBuffer(content).catch(() => undefined);
  if (!detected || !PICTURES.includes(detected.mime)) throw new Refused(invalid('logo', msg('upload.logoType')));
  return { mimeType: detected.mime, content };
}

/** Gives the new logo's id, which is the same for the same picture. */
export async function replaceLogo(db: Database, logo: Logo | null): Promise<string | null> {
  await db.query.deleteFrom('logos').execute();
  if (!logo) return null;
  const base64 = logo.content.toString('base64');
  const id = digest(base64);
  await db.query.insertInto('logos').values({ id, mimeType: logo.mimeType, base64 }).execute();
  return id;
}

export async function loadLogo(db: Database): Promise<Logo | undefined> {
  const row = await db.query.selectFrom('logos').selectAll().executeTakeFirst();
  return row && { mimeType: row.mimeType, content: Buffer.from(row.base64, 'base64') };
}
