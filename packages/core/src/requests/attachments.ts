import { msg } from '@countersign/messages';
import type { ActionContext } from '../model/action-context';
import { actionResult, applyResult, type ActionResult, type Change } from '../model/action-result';
import { checkRequestFileCount } from '../model/file-limits';
import { checkFileDeletion, type StoredFile } from '../model/files';
import { replacing, type Purchase } from '../model/purchase';
import { holds, type Person } from '../people/person';
import { invalid, refuse, type Refusal } from '../refusal';
import type { Named } from '../schemas/common';

/** The stored file for each of an input's `fileIds`, in the same order. Undefined where there is no such file. */
export type Attachments = readonly (StoredFile | undefined)[];

const fingerprint = ({ id, name, sha256 }: StoredFile) => ({ id, name, sha256 });

export function seesHiddenFiles(person: Person): boolean {
  return holds(person, 'admin');
}

export function filesSeenBy(person: Person, { files }: Purchase): readonly StoredFile[] {
  return seesHiddenFiles(person) ? files : files.filter(({ hidden }) => !hidden);
}

/** Attaches the actor's private files as part of an action. A file that is already on the request is skipped. */
export function withAttachments(
  { purchase, actor }: { purchase: Purchase; actor: Named },
  done: ActionResult,
  attachments: Attachments,
): ActionResult | Refusal {
  const added = new Map<string, StoredFile>();
  for (const [index, file] of attachments.entries()) {
    if (file?.requestId === purchase.id) continue;
    if (file?.requestId !== null || file.ownerId !== actor.id) {
      return invalid(`fileIds.${index}`, msg('file.gone'));
    }
    added.set(file.id, { ...file, requestId: purchase.id, attachedTo: done.event.itemId ?? null });
  }
  if (added.size === 0) return done;

  const files = [...purchase.files, ...added.values()];
  return (
    checkRequestFileCount(files.filter(({ hidden }) => !hidden).length) ??
    actionResult({ ...done.event, files: [...added.values()].map(fingerprint) }, { ...done.set, files })
  );
}

/** Anyone who sees a request may attach to it. The version stays, so nobody's open form goes stale. */
export function attachFile(context: ActionContext, file: StoredFile): Change | Refusal {
  const done = withAttachments(context, actionResult({ kind: 'file_attached' }, {}), [file]);
  return done.ok ? applyResult(context, done) : done;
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
