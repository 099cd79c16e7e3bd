import { FILE_TYPES, type FileItem } from '@countersign/core';
import type { TonedIcon } from '@/components/ui/status-icons';
import { PdfViewer } from '@/device/PdfViewer';

const DRAWABLE: string[] = [FILE_TYPES.jpg, FILE_TYPES.png, FILE_TYPES.gif, FILE_TYPES.webp];

type Typed = Pick<FileItem, 'mimeType'>;

/** A picture that every platform can draw. */
export const isPicture = ({ mimeType }: Typed) => DRAWABLE.includes(mimeType);

export const isShownInApp = (file: Typed) =>
  isPicture(file) || (file.mimeType === FILE_TYPES.pdf && PdfViewer !== null);

export function fileIcon({ mimeType }: Typed): TonedIcon {
  if (mimeType === FILE_TYPES.pdf) return { icon: 'file-pdf-box', tone: 'red' };
  if (mimeType.startsWith('image/')) return { icon: 'image-outline', tone: 'blue' };
  if (/spreadsheet|excel|csv/.test(mimeType)) return { icon: 'file-table-outline', tone: 'green' };
  if (/presentation|powerpoint/.test(mimeType)) return { icon: 'file-chart-outline', tone: 'amber' };
  return { icon: 'file-document-outline', tone: 'violet' };
}
