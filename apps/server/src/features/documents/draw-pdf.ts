import { loadLogo } from '../../company/logo';
import type { Job } from '../../platform/workers/jobs';
import type { Services } from '../../purchases/services';
import type { Content, TypesetInput } from './typesetting/content';

const typesetJob: Job<unknown, TypesetInput, Uint8Array> = {
  name: 'typeset',
  run: async (_, input) => (await import('./typesetting/typeset')).typeset(input),
};

export interface PdfFile {
  filename: string;
  contentType: string;
  content: Uint8Array;
}

export async function drawPdf({ db, workers }: Services, content: Content): Promise<PdfFile> {
  const logo = (await loadLogo(db))?.content;
  return {
    filename: `${content.name} ${content.number}.pdf`,
    contentType: 'application/pdf',
    content: await workers.run(typesetJob, { content, logo }),
  };
}
