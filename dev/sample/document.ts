import { fold } from '@countersign/core';
import { plainPdf } from '../plain-pdf';

/** A one-page PDF of a few lines, as an upload form. */
export function sampleDocument(title: string, lines: string[]): FormData {
  const plain = (text: string) =>
    fold(text)
      .toUpperCase()
      .replace(/[^\w :,.&-]/g, '');
  const form = new FormData();
  form.set('file', new Blob([plainPdf([title, ...lines].map(plain))]), `${title}.pdf`);
  return form;
}
