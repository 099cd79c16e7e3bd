import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import * as field from './fields';

// A batch takes the same step on several requests. Each succeeds or is refused on its own.

export const MAX_BATCH = 100;

/** How many requests one payment run or bank file can pay. */
export const MAX_REQUESTS_TO_PAY = 500;

export const BatchItem = z.object({ requestId: field.id(), version: field.version });
export type BatchItem = z.infer<typeof BatchItem>;

export const batchOf = <Item extends z.ZodType<BatchItem>>(item: Item) =>
  field
    .list(item, MAX_BATCH, {
      missing: fieldError('batch.empty'),
      tooMany: fieldError('batch.tooLarge', { max: MAX_BATCH }),
    })
    .refine((items) => items.length > 0, fieldError('batch.empty'))
    .refine(
      (items) => new Set(items.map(({ requestId }) => requestId)).size === items.length,
      fieldError('batch.repeatedRequest'),
    );

export const BatchRefusal = z.object({ requestId: z.string(), code: z.string(), detail: z.string() });
export type BatchRefusal = z.infer<typeof BatchRefusal>;
