import { pdfJob } from '../documents/pdf-jobs';
import type { DossierRecord } from './record';

/**
 * A dossier can list 50,000 delivery lines, so the worker also puts it into words. It takes the record as JSON, which
 * crosses to another process several times as fast as that many objects.
 */
export const drawDossier = pdfJob('drawDossier', async (json: string) => {
  const { dossierDocument } = await import('./document');
  return dossierDocument(JSON.parse(json) as DossierRecord);
});
