import { deflateSync } from 'node:zlib';

/** A PDF of these objects, numbered from 1. The first is the catalogue. Each character stands for one byte. */
export function pdfOfObjects(objects: string[], trailer = ''): Buffer<ArrayBuffer> {
  let pdf = '%PDF-1.7\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [position, object] of objects.entries()) {
    index += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${position + 1} 0 obj\n${object}\nendobj\n`;
  }
  pdf += `${index}trailer\n<</Size ${objects.length + 1}/Root 1 0 R${trailer}>>\nstartxref\n${pdf.length}\n%%EOF\n`;
  return Buffer.from(pdf, 'latin1');
}

const stream = (content: string, entries = '') =>
  `<<${entries}/Length ${content.length}>>\nstream\n${content}\nendstream`;

const literal = (text: string) => `(${text.replace(/[^ -~\xa0-\xff]/gu, '?').replace(/[()\\]/g, '\\$&')})`;

/** One page with a few lines of Western European text, and any files embedded under their names. */
export function plainPdf(lines: string[], attachments: Record<string, Uint8Array> = {}): Buffer<ArrayBuffer> {
  const files = Object.entries(attachments);
  const names = files.map(
    ([name], index) => `${literal(name)}<</Type/Filespec/F${literal(name)}/EF<</F ${6 + index} 0 R>>>>`,
  );
  return pdfOfObjects([
    `<</Type/Catalog/Pages 2 0 R/Names<</EmbeddedFiles<</Names[${names.join('')}]>>>>>>`,
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>>',
    stream(`BT /F 14 Tf 72 770 Td 24 TL ${lines.map((line) => `${literal(line)} '`).join(' ')} ET`),
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>',
    ...files.map(([, bytes]) => stream(deflateSync(bytes).toString('latin1'), '/Type/EmbeddedFile/Filter/FlateDecode')),
  ]);
}
