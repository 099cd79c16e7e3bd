import { storeFigures } from '../features/figures/request-figures';
import { recordStageStay } from '../features/figures/stage-times';
import { reopenVoided } from '../features/incoming-invoices/change-status';
import { notify } from '../features/notifications/notify';
import { storeOrderRevision } from '../features/orders/revisions';
import { noteRenewalAnswer, reopenRenewed } from '../features/renewals/reactions';
import { scoreSupplier } from '../features/suppliers/scores';
import { recordWebhooks } from '../features/webhooks/events';
import { indexForSearch } from '../purchases/listing/search-index';
import type { Reaction } from '../purchases/services';
import { recordRouting } from '../purchases/store/routings';
import { appendToTimeline, recordDecision } from '../purchases/store/timeline';
import { storeTasks } from '../purchases/tasks/task-store';

/** Running totals are locked in a fixed order, which a second pass in one transaction would break. */
const afterLastStep =
  (reaction: Reaction): Reaction =>
  async (services, saved) => {
    if (!saved.isInterim) await reaction(services, saved);
  };

// Those with running totals come last, since a total stays locked from its change until the commit.
export const REACTIONS: Reaction[] = [
  appendToTimeline,
  recordDecision,
  recordRouting,
  noteRenewalAnswer,
  reopenRenewed,
  storeOrderRevision,
  indexForSearch,
  recordStageStay,
  scoreSupplier,
  reopenVoided,
  recordWebhooks,
  ...[storeTasks, notify, storeFigures].map(afterLastStep),
];
