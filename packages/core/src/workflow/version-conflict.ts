import type { Purchase } from '../model/purchase';
import type { WarningCode } from '../model/vocabulary';
import type { Warning } from '../model/warning';

/** What a person had on screen when they acted, and the warnings to compare that with. */
export interface SeenState {
  version: number;
  /** For a decision: the warnings that apply now. */
  warnings?: Warning[];
  /** Those that were on the decider's screen, if their program says. */
  seenWarnings?: WarningCode[];
  /** For a selection: the same two for the picked offer. The timeline keeps these. */
  offerWarnings?: Warning[];
  seenOfferWarnings?: WarningCode[];
}

const hasUnseen = (warnings: Warning[], seen: WarningCode[] | undefined) =>
  seen !== undefined && warnings.some(({ code }) => !seen.includes(code));

/** A new warning counts as a conflict too, because another request can raise one without changing this one's version. */
export function isStale(state: SeenState, purchase: Purchase): boolean {
  const { version, warnings = [], offerWarnings = warnings, seenWarnings, seenOfferWarnings } = state;
  return (
    version !== purchase.version || hasUnseen(warnings, seenWarnings) || hasUnseen(offerWarnings, seenOfferWarnings)
  );
}
