import type { Database } from '../platform/database/database';
import type { Manuscript } from './typesetting/content';

export const DOCUMENT_JOBS = {
  typeset: async (_: Database, manuscript: Manuscript) => (await import('./typesetting/typeset')).typeset(manuscript),
};
