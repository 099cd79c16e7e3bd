import { readStatementFile } from '../features/bank-statements/reading-job';
import { drawContent } from '../features/documents/pdf-jobs';
import { drawDossier } from '../features/dossier/job';
import { drawInvoiceXml, readInvoiceFile } from '../features/invoice-reading/jobs';
import { jobRunner } from '../platform/workers/jobs';

export default jobRunner([drawContent, drawDossier, drawInvoiceXml, readInvoiceFile, readStatementFile], undefined);
