import { msg } from '@countersign/messages';
import type { ActionContext } from '../model/action-context';
import { actionResult, applyResult, type ActionResult, type Change } from '../model/action-result';
import { checkRequestFileCount } from '../model/file-limits';
import type { StoredFile } from '../model/files';
import type { Purchase } from '../model/purchase';
import { readsEverything } from '../people/auditors';
import type { Person } from '../people/person';
import { invalid, type Refusal } from '../refusal';
import type { Named } from '../schemas/common';

/** The stored file for each of an input's `fileIds`, in the same order. Undefined where there is no such file. */
export type Attachments = readonly (StoredFile | undefined)[];

export const fingerprint = ({ id, name, sha256 }: StoredFile) => ({ id, name, sha256 });

export function seesHiddenFiles(person: Person): boolean {
  return readsEverything(person);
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

/** Anyone with a part in a request may attach to it. The version stays, so nobody's open form goes stale. */
export function attachFile(context: ActionContext, file: StoredFile): Change | Refusal {
  const done = withAttachments(context, actionResult({ kind: 'file_attached' }, {}), [file]);
  return done.ok ? applyResult(context, done) : done;
}
