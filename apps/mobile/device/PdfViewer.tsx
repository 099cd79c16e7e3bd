import type { DocumentViewer } from './types';

/** Phones open documents in the system's own sheet. */
export const PdfViewer: DocumentViewer = null;
