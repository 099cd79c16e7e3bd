import { MAX_FILE_BYTES } from '@countersign/core';
import type { Message } from '@countersign/messages';
import { reasonOf } from '../../platform/failure-reason';
import { msg } from '../../platform/messages';

export const MEGABYTE = 1024 * 1024;

/** Stops the reading of one file, also from inside a parser. It never leaves this folder: callers get its `problem`. */
export class Unreadable extends Error {
  constructor(readonly problem: Message) {
    super(problem.code);
  }
}

export function problemOf(failure: unknown): { problem: Message } {
  if (failure instanceof Unreadable) return { problem: failure.problem };
  throw failure;
}

/** A reader touches nothing but the file's bytes, so whatever stops it is that file's problem and not its batch's. */
export function anyProblemOf(failure: unknown): { problem: Message } {
  return failure instanceof Unreadable
    ? problemOf(failure)
    : { problem: msg('invoiceFile.unreadable', { reason: reasonOf(failure) }) };
}

export const tooLarge = () => new Unreadable(msg('invoiceFile.tooLarge', { megabytes: MAX_FILE_BYTES / MEGABYTE }));
