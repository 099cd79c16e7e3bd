import { msg } from '@countersign/messages';
import type { ActionContext } from '../model/action-context';
import { actionResult, applyResult, type Change } from '../model/action-result';
import type { StoredFile } from '../model/files';
import { replacing } from '../model/purchase';
import { holds, type Person } from '../people/person';
import { refuse, type CheckResult, type Refusal } from '../refusal';
import { filesSeenBy, fingerprint } from './attachments';

export function checkFileDeletion(file: StoredFile, person: Person): CheckResult {
  if (file.ownerId === person.id || holds(person, 'admin')) return undefined;
  return refuse('not_allowed', { message: msg('file.notYoursToDelete') });
}

/**
 * A file that was attached when a decision was made is evidence: its owner only hides it, and an administrator erases
 * it.
 */
export function deleteFile(context: ActionContext, fileId: string): Change | Refusal {
  const { purchase, actor } = context;
  const file = filesSeenBy(actor, purchase).find(({ id }) => id === fileId);
  if (!file) return refuse('not_found');

  const files =
    file.decidedOn && !holds(actor, 'admin')
      ? replacing(purchase.files, { ...file, hidden: true })
      : purchase.files.filter((other) => other !== file);
  return (
    checkFileDeletion(file, actor) ??
    applyResult(context, actionResult({ kind: 'file_deleted', files: [fingerprint(file)] }, { files }))
  );
}
