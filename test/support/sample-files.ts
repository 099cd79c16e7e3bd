import { randomBytes } from 'node:crypto';
import { crc32, deflateRawSync, deflateSync } from 'node:zlib';

const join = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));
const hex = (digits) => Buffer.from(digits.replaceAll(' ', ''), 'hex');
const little = (...numbers) => Buffer.from(Uint32Array.from(numbers).buffer);
const big = (...numbers) => little(...numbers).swap32();

/** With `streamed`, sizes follow each entry's data instead of preceding it, as LibreOffice and Google Docs write them. */
export function zip(entries, { streamed = false } = {}) {
  let [body, directory] = [join(), join()];
  for (const [name, content] of Object.entries(entries)) {
    const stored = name === 'mimetype';
    const trailing = streamed && !stored;
    const data = stored ? join(content) : deflateRawSync(content);
    const sizes = little(crc32(content), data.length, Buffer.byteLength(content));
    const kind = [20, 0, trailing ? 8 : 0, 0, stored ? 0 : 8, 0, 0, 0, 33, 0];
    const place = join(little(name.length), Buffer.alloc(10), little(body.length));
    directory = join(directory, 'PK\x01\x02', [20, 0], kind, sizes, place, name);
    body = join(body, 'PK\x03\x04', kind, trailing ? little(0, 0, 0) : sizes, little(name.length), name, data);
    if (trailing) body = join(body, 'PK\x07\x08', sizes);
  }
  const count = [Object.keys(entries).length, 0];
  return join(body, directory, 'PK\x05\x06', little(0), count, count, little(directory.length, body.length), [0, 0]);
}

const contentTypes = (part, type) => ({
  '[Content_Types].xml': `<?xml version="1.0"?><Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types"><Override PartName="/${part}" ContentType="application/vnd.${type}.main+xml"/></Types>`,
});
const officeXml = (part, type) => zip({ ...contentTypes(part, type), [part]: '<document/>' });
const openDocument = (kind) =>
  zip({ mimetype: `application/vnd.oasis.opendocument.${kind}`, 'content.xml': '<document/>' }, { streamed: true });

const WORD = ['word/document.xml', 'openxmlformats-officedocument.wordprocessingml.document'];

const pngChunk = (name, data) => join(big(data.length), name, data, big(crc32(join(name, data))));
const png = join(
  hex('89504e470d0a1a0a'),
  pngChunk('IHDR', join(big(1, 1), [8, 0, 0, 0, 0])),
  pngChunk('IDAT', deflateSync(Buffer.alloc(2))),
  pngChunk('IEND', []),
);
const huffmanTable = (id) => join(hex('ffc4 0014'), [id, 1], Buffer.alloc(16));
const jpg = join(
  hex('ffd8 ffdb 0043 00'),
  Buffer.alloc(64, 1),
  hex('ffc0 000b 08 0001 0001 01 011100'),
  huffmanTable(0x00),
  huffmanTable(0x10),
  hex('ffda 0008 01 0100 003f00 3f ffd9'),
);
const tiffTags = Object.entries({ 256: 1, 257: 1, 258: 8, 262: 1, 273: 86, 279: 1 });
const tif = join(
  hex('49492a00 08000000 0600'),
  ...tiffTags.map(([tag, value]) => little(+tag + 0x30000, 1, value)),
  little(0, 0),
);

// For these two, only the container's header: nothing reads further.
const heic = join(big(24), 'ftypheic', big(0), 'mif1heic');
const oldOffice = join(hex('d0cf11e0a1b11ae1'), Buffer.alloc(16), hex('3e00 0300 feff 0900 0600'), Buffer.alloc(478));

const pdf = join(
  '%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj\n',
  '3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 9 9]>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n',
);

export const SAMPLES = {
  pdf,
  jpg,
  jpeg: jpg,
  png,
  gif: join('GIF89a', hex('0100 0100 800000 000000 ffffff 2c 0000 0000 0100 0100 00 02 02 4401 00 3b')),
  webp: join('RIFF', little(26), 'WEBPVP8L', little(13), hex('2f00000010071011118888fe0700')),
  heic,
  heif: heic,
  tif,
  tiff: tif,
  doc: oldOffice,
  xls: oldOffice,
  ppt: oldOffice,
  docx: officeXml(...WORD),
  xlsx: officeXml('xl/workbook.xml', 'openxmlformats-officedocument.spreadsheetml.sheet'),
  pptx: officeXml('ppt/presentation.xml', 'openxmlformats-officedocument.presentationml.presentation'),
  odt: openDocument('text'),
  ods: openDocument('spreadsheet'),
  odp: openDocument('presentation'),
  rtf: join('{\\rtf1\\ansi Quotation}'),
  csv: join('\ufeffItem;Price\r\nÖl;4,50\r\n'),
  txt: Buffer.from('\ufeffBMW parts < 5 kg', 'utf16le'),
};

export const UNSAFE_SAMPLES = {
  docm: officeXml('word/document.xml', 'ms-word.document.macroEnabled'),
  xlsm: officeXml('xl/workbook.xml', 'ms-excel.sheet.macroEnabled'),
  pptm: officeXml('ppt/presentation.xml', 'ms-powerpoint.presentation.macroEnabled'),
  svg: join('<svg xmlns="http://www.w3.org/2000/svg"/>'),
  html: join('\ufeff\n<!DOCTYPE html><title>Offer</title>'),
  htm: Buffer.from('\ufeff<div><img src="offer.png"></div>', 'utf16le'),
  exe: join('MZ', Buffer.alloc(126)),
  zip: zip({ 'offer.pdf': pdf }),
};

/** A Word file with a photograph in it, whose list of contents comes last. */
export const illustratedDocx = () =>
  zip({ [WORD[0]]: '<document/>', 'word/media/1.jpg': randomBytes(3e6), ...contentTypes(...WORD) }, { streamed: true });

export const pdfOfSize = (bytes) => Buffer.concat([pdf], bytes);

export function fileForm({ name = 'offer.pdf', content = pdf, ...fields } = {}) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  form.append('file', new Blob([content]), name);
  return form;
}
