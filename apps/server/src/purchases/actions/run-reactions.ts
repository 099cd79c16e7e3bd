import { assign, openTasks } from '@countersign/core';
import type { SavedChange, WriteServices } from '../services';

/** Does everything that follows from a change to a purchase. */
export async function react(services: WriteServices, change: Omit<SavedChange, 'tasks' | 'after'>): Promise<void> {
  const tasks = openTasks(change.purchase, change.data);
  const saved = { ...change, tasks, after: assign(tasks, change.data) };
  for (const reaction of services.reactions) await reaction(services, saved);
}
