import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import { Named } from '../schemas/common';
import * as field from '../schemas/fields';

export const MAX_API_KEYS = 100;

export const KEY_PURPOSES = ['read', 'add_invoices'] as const;
export type KeyPurpose = (typeof KEY_PURPOSES)[number];

export const ApiKeyInput = z.object({
  name: field.requiredLine(80, fieldError('integration.nameKey')),
  purpose: z
    .enum(KEY_PURPOSES, fieldError('field.useOneOf', { values: KEY_PURPOSES }))
    .optional()
    .describe('A key either only reads, which is the default, or only adds incoming invoices.'),
});
export type ApiKeyInput = z.infer<typeof ApiKeyInput>;

export const ApiKey = z.object({
  id: z.string(),
  name: z.string(),
  purpose: z.enum(KEY_PURPOSES),
  /** The key's last characters, by which it can be told from others. */
  ending: z.string(),
  createdBy: Named,
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
  /** After a restore it is refused until an administrator resumes it. */
  paused: z.boolean(),
});
export type ApiKey = z.infer<typeof ApiKey>;

/** The only answer that holds the key itself. */
export const NewApiKey = ApiKey.extend({ key: z.string() });
export type NewApiKey = z.infer<typeof NewApiKey>;
