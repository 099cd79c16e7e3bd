import { loadLogo } from '../company/logo';
import type { Database } from '../platform/database/database';
import type { Content } from './typesetting/content';

export const DOCUMENT_JOBS = {
  async drawDocument(db: Database, content: Content): Promise<Uint8Array> {
    const { typeset } = await import('./typesetting/typeset');
    return typeset(content, (await loadLogo(db))?.content);
  },
};
