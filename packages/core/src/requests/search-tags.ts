import { isStopped, type Purchase } from '../model/purchase';
import { STAGES, STATUSES, type Stage, type Status } from '../model/stages-and-statuses';

// Few requests are rejected or cancelled, and those never change again. They have a search index of their own, so that a
// search among them need not go through every request that has a common word. It holds a made-up word for the status and
// the stage of each.

const statusTag = (status: Status) => `qx${STATUSES.indexOf(status)}`;
const stageTag = (stage: Stage) => `xq${STAGES.indexOf(stage)}`;

export function withSearchTags(text: string, { status, stage }: Pick<Purchase, 'status' | 'stage'>): string {
  return isStopped({ status }) ? `${text} ${statusTag(status)} ${stageTag(stage)}` : text;
}

/** The tags that every ended request under this filter has. Closed requests have none. */
export function searchTagsFor({ status, stage }: Partial<Pick<Purchase, 'status' | 'stage'>>): string[] {
  if (status ? !isStopped({ status }) : stage === 'done') return [];
  return [status && statusTag(status), stage && stageTag(stage)].filter((tag) => tag !== undefined);
}
