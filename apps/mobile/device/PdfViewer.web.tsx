import type { DocumentViewer } from './types';

export const PdfViewer: DocumentViewer = ({ uri, name }) => <iframe src={uri} title={name} className="w-full flex-1" />;
