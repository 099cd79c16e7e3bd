import type { Job } from '../../platform/workers/jobs';
import type { Content, TypesetInput } from './typesetting/content';

export interface PdfFile {
  filename: string;
  contentType: string;
  content: Uint8Array;
}

export type PdfJob<Source> = Job<unknown, { source: Source; logo: TypesetInput['logo'] }, PdfFile>;

const LONG_DOCUMENT_BYTES = 300_000;

/** Typst is native code. Only ending its process stops it, or gives back the memory that a long document took. */
export function pdfJob<Source>(
  name: string,
  contentOf: (source: Source) => Content | Promise<Content>,
): PdfJob<Source> {
  return {
    name,
    inChildProcess: true,
    stoppable: true,
    usedMuchMemory: ({ content }) => content.length >= LONG_DOCUMENT_BYTES,
    async run(_, { source, logo }) {
      const { typeset } = await import('./typesetting/typeset');
      const content = await contentOf(source);
      return {
        filename: `${content.name} ${content.number}.pdf`,
        contentType: 'application/pdf',
        content: typeset({ content, logo }),
      };
    },
  };
}

export const drawContent = pdfJob('drawContent', (content: Content) => content);
