import { isWorthRetrying } from '@countersign/client';
import { caseless, LineInput, type RequestDetail, type RequestInput } from '@countersign/core';
import { t } from 'i18next';
import type { Uploads } from '@/components/files/uploads';
import { SavedEarlier } from '@/queries/failures';

const contentOf = (request: Omit<RequestInput, 'fileIds'>) =>
  JSON.stringify([
    request.title,
    request.neededBy,
    caseless(request.costCentre),
    request.categoryId,
    request.suggestedSupplierId,
    request.renewsOn,
    request.noticeDays ?? 0,
    request.currency,
    request.justification,
    request.lines.map((line) => LineInput.parse({ ...line, link: line.link ?? null })),
  ]);

type Content = { name: string; sha256: string };

const isAmong = (files: Content[], { name, sha256 }: Content) =>
  files.some((file) => file.name === name && file.sha256 === sha256);

/**
 * A draft that is sent again returns the request that the first try created, without any edits made
 * since. This attaches the files added since, and throws `SavedEarlier` to tell the person of any other difference.
 */
export async function checkRepeatedSubmit(request: RequestDetail, sent: RequestInput, uploads: Uploads): Promise<void> {
  const submission = request.timeline.find(({ kind }) => kind === 'submitted');
  const submitted = submission?.files ?? [];
  const wanted = await uploads.sendEach();
  // Someone may have corrected the category since.
  let complete = contentOf({ ...request, categoryId: submission?.category?.id }) === contentOf(sent);

  const attached: string[] = [];
  for (const { file, saved } of wanted.filter(({ saved }) => !isAmong([...submitted, ...request.files], saved))) {
    try {
      await uploads.attachLate(file, saved, request.id);
      attached.push(t('editor.attachedLate', { name: file.name }));
    } catch (failure) {
      if (isWorthRetrying(failure)) throw failure;
      complete = false;
    }
  }

  const kept = wanted.map(({ saved }) => saved);
  const unwanted = request.files.filter((file) => isAmong(submitted, file) && !isAmong(kept, file));
  if (complete && unwanted.length === 0) return;
  const sentences = [
    t('editor.sentEarlier', { number: request.number }),
    ...(complete ? [] : [t('editor.withoutChanges')]),
    ...attached,
    ...unwanted.map(({ name }) => t('editor.stillAttached', { name })),
  ];
  throw new SavedEarlier(sentences.join(' '));
}
