import { fold } from '@countersign/core';

/** A one-page PDF of a few lines, as an upload form. */
export function sampleDocument(title: string, lines: string[]): FormData {
  const plain = (text: string) =>
    fold(text)
      .toUpperCase()
      .replace(/[^\w :,.&-]/g, '');
  const text = `BT /F 14 Tf 72 770 Td 24 TL ${[title, ...lines].map((line) => `(${plain(line)}) '`).join(' ')} ET`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>>',
    `<</Length ${text.length}>>\nstream\n${text}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  ];

  let pdf = '%PDF-1.4\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [position, object] of objects.entries()) {
    index += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${position + 1} 0 obj\n${object}\nendobj\n`;
  }
  pdf += `${index}trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${pdf.length}\n%%EOF\n`;

  const form = new FormData();
  form.set('file', new Blob([pdf]), `${title}.pdf`);
  return form;
}
