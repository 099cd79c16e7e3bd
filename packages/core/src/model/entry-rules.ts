import { msg } from '@countersign/messages';
import { dayIn } from '../calendar';
import { refuse, type CheckResult } from '../refusal';
import type { ActionContext, Guard } from './action-context';
import type { Entry } from './entry';
import type { Correctable } from './entry-limits';
import { requireComment, type EntryDays } from './input-checks';
import { itemOf } from './purchase';

export function newEntry({ actor, data }: ActionContext): Entry {
  return { id: data.newId(), recordedBy: actor.id, recordedAt: data.now, voidedAt: null };
}

export function entryDays({ purchase, data }: ActionContext): EntryDays {
  return { submittedOn: dayIn(data.timeZone, purchase.createdAt), today: data.today };
}

export const isNotVoided =
  (kind: Correctable | 'returns'): Guard =>
  ({ purchase, itemId }) =>
    itemOf<Entry>(purchase[kind], itemId).voidedAt === null ? undefined : refuse('already_voided');

export function checkVoidReason(comment: string | null | undefined): CheckResult {
  return requireComment(comment, msg('entry.sayWhyWrong'));
}
