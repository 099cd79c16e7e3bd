import { readDocuments } from '../../apps/server/src/features/invoice-reading/read-documents';
import { t } from '../../apps/server/src/platform/english';
import { inThisThread } from '../../apps/server/src/platform/workers/jobs';

/** All the documents in a file, with each problem in English. */
export async function documentsIn(content, { name = 'invoice', workers = inThisThread() } = {}) {
  const documents = [];
  for await (const document of readDocuments(workers, { name, bytes: Buffer.from(content) }))
    documents.push(document.problem ? { ...document, problem: t(document.problem) } : document);
  return documents;
}

export const documentIn = async (content, options) => (await documentsIn(content, options))[0];
