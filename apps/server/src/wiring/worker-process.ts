import { drawContent } from '../features/documents/pdf-jobs';
import { drawDossier } from '../features/dossier/job';
import { jobRunner } from '../platform/workers/jobs';

export default jobRunner([drawContent, drawDossier], undefined);
