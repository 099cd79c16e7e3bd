import { assign, openTasks } from '@countersign/core';
import { storeFigures } from '../budgets/figures';
import { recordWebhooks } from '../integrations/webhook-events';
import { notify } from '../notifications/notify';
import { recordStageStay } from '../reports/stage-stays';
import type { Recording } from '../services';
import { scoreSupplier } from '../suppliers/scoring';
import { recordRouting } from './routings';
import type { Reaction, Saved } from './saved';
import { indexForSearch } from './search-index';
import { storeTasks } from './task-store';
import { appendToTimeline, recordDecision } from './timeline';

// Those with running totals come last, since a total stays locked from its change until the commit.
const REACTIONS: Reaction[] = [
  appendToTimeline,
  recordDecision,
  recordRouting,
  indexForSearch,
  recordStageStay,
  scoreSupplier,
  recordWebhooks,
  storeTasks,
  notify,
  storeFigures,
];

/** Does everything that follows from a change to a purchase. */
export async function react(services: Recording, change: Omit<Saved, 'tasks' | 'after'>): Promise<void> {
  const tasks = openTasks(change.purchase, change.facts);
  const saved = { ...change, tasks, after: assign(tasks, change.facts) };
  for (const reaction of REACTIONS) await reaction(services, saved);
}
