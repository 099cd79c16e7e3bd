import { loadLogo } from '../company/logo';
import type { Services } from '../services';
import type { Content } from './typesetting/content';

export interface PdfFile {
  filename: string;
  contentType: string;
  content: Uint8Array;
}

export async function drawPdf({ db, heavyWork }: Services, content: Content): Promise<PdfFile> {
  const logo = (await loadLogo(db))?.content;
  return {
    filename: `${content.name} ${content.number}.pdf`,
    contentType: 'application/pdf',
    content: await heavyWork.run('typeset', { content, logo }),
  };
}
