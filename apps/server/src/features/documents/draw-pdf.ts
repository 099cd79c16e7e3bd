import { loadLogo } from '../../company/logo';
import type { Services } from '../../purchases/services';
import { drawContent, type PdfFile, type PdfJob } from './pdf-jobs';
import type { Content } from './typesetting/content';

export async function runPdfJob<Source>(
  { db, workers }: Services,
  job: PdfJob<Source>,
  source: Source,
): Promise<PdfFile> {
  return workers.run(job, { source, logo: (await loadLogo(db))?.content });
}

export const drawPdf = (services: Services, content: Content) => runPdfJob(services, drawContent, content);
