import { refuse, type CheckResult, type Refusal } from '@countersign/core';
import { t } from '../english';

/** Carries a refusal out of its transaction, which undoes whatever was written before it. */
export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(t(refusal.message));
  }
}

export function enforce(verdict: CheckResult): void {
  if (verdict) throw new Refused(verdict);
}

export function accepted<Result extends { ok: true }>(outcome: Result | Refusal): Result {
  if (!outcome.ok) throw new Refused(outcome);
  return outcome;
}

export function found<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Refused(refuse('not_found'));
  return value;
}
