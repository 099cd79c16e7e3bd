import type { Facts, Handover, Task } from '@countersign/core';
import type { Standing } from '../company/standing';
import type { Recording } from '../services';

/** A purchase that has just been saved, or whose circumstances have just changed. */
export interface Saved extends Handover {
  seq: number;
  facts: Facts & Standing;
  tasks: readonly Task[];
}

/** Runs inside the transaction of the change. */
export type Reaction = (services: Recording, saved: Saved) => Promise<void>;
