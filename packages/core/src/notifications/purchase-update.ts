import type { RuleData } from '../model/action-context';
import type { Purchase } from '../model/purchase';
import type { TimelineEntry } from '../model/timeline';
import type { Assignment } from '../workflow/assignment';

/** A purchase before and after it changed, or after the company changed around it, in which case there is no event. */
export interface PurchaseUpdate {
  purchase: Purchase;
  data: RuleData;
  event?: TimelineEntry;
  before: readonly Assignment[];
  after: readonly Assignment[];
}
