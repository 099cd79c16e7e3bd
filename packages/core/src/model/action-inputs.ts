import { fieldError } from '@countersign/messages';
import * as z from 'zod';
import * as field from '../schemas/fields';
import { MAX_FILES_PER_REQUEST } from './file-limits';
import { WARNING_CODES } from './vocabulary';

export const MAX_LINES = 100;

export const fileIds = field
  .list(field.id(), MAX_FILES_PER_REQUEST, {
    missing: fieldError('field.fileIds'),
    tooMany: fieldError('file.tooManyOnRequest', { max: MAX_FILES_PER_REQUEST }),
  })
  .optional();
export const tooManyLines = fieldError('request.tooManyLines', { max: MAX_LINES });
export const comment = field.clearable(field.paragraph());

export const CommentInput = z.object({ comment });
export type CommentInput = z.infer<typeof CommentInput>;

export const warningCodes = field
  .list(z.enum(WARNING_CODES, fieldError('field.notAWarning')), WARNING_CODES.length, {
    missing: fieldError('field.warningCodes'),
    tooMany: fieldError('field.repeatedWarning'),
  })
  .optional();

export const backdated = field.flag
  .optional()
  .describe('Confirms a date that is more than 60 days before the request.');

/** What every write to an existing request carries besides its own fields. */
export const Versioned = z.object({ version: field.version });
export type Versioned = z.infer<typeof Versioned>;

/** A decision may name the warnings that were on screen. If another has come up since, it gets a conflict. */
export const VersionedDecision = Versioned.extend({ seenWarnings: warningCodes });
export type VersionedDecision = z.infer<typeof VersionedDecision>;
