import { deflateSync } from 'node:zlib';
import { MAX_FILE_BYTES, ReadInvoice } from '@countersign/core';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { pdfOfObjects, plainPdf } from '../../../../../dev/plain-pdf';
import { ciiInvoice, facturXInvoice, ublInvoice } from '../../../../../test/support/e-invoices';
import { documentIn, documentsIn } from '../../../../../test/support/invoice-reading';
import { pdfOfSize, SAMPLES, zip } from '../../../../../test/support/sample-files';
import { inOtherThreads } from '../../platform/workers/threaded';

const XML = String(ublInvoice());
const withInside = (content) => XML.replace('<cbc:ID>', `${content}<cbc:ID>`);

const onePage = (entries, more = [], trailer = '') =>
  pdfOfObjects(
    [
      '<</Type/Catalog/Pages 2 0 R>>',
      '<</Type/Pages/Kids[3 0 R]/Count 1>>',
      `<</Type/Page/Parent 2 0 R${entries}>>`,
      ...more,
    ],
    trailer,
  );
const KEY = `<${'ab'.repeat(32)}>`;
const encryptedPdf = () =>
  onePage('', [`<</Filter/Standard/V 1/R 2/P -1/O${KEY}/U${KEY}>>`], `/Encrypt 4 0 R/ID[${KEY}${KEY}]`);

/** Where a ZIP's directory states these about a file, and in how many bytes. */
const ZIP_FIELDS = { flags: [8, 2], method: [10, 2], checksum: [16, 4], size: [24, 4] };

function zipStating(field, value, count = 1) {
  const bytes = zip(Object.fromEntries(Array.from({ length: count }, (_, n) => [`${n}.xml`, XML])));
  const [offset, length] = ZIP_FIELDS[field];
  for (let at = bytes.indexOf('PK\x01\x02'); at >= 0; at = bytes.indexOf('PK\x01\x02', at + 1))
    bytes.writeUIntLE(value, at + offset, length);
  return bytes;
}

function crowdedZip() {
  const bytes = zip({ 'a.xml': XML });
  bytes.writeUInt16LE(5001, bytes.length - 12);
  return bytes;
}

test.for([
  ['is empty', () => ''],
  ['larger than 25 MB', () => pdfOfSize(MAX_FILE_BYTES + 1)],
  ['not a PDF, an XML invoice, a photo or a ZIP', () => 'Dear customer'],
  ['not a PDF, an XML invoice, a photo or a ZIP', () => SAMPLES.docx, 'invoice.docx'],
  ['damaged or cut off at line 3', () => withInside('&secret;')],
  ['damaged or cut off', () => XML.slice(0, -5)],
  ['has a DOCTYPE', () => XML.replace('?>', '?><!DOCTYPE Invoice [<!ENTITY a "b">]>')],
  ['in its encoding, UTF-8', () => Buffer.from(withInside('<cbc:Note>ü</cbc:Note>'), 'latin1')],
  ['in its encoding, EBCDIC', () => XML.replace('UTF-8', 'EBCDIC')],
  ['nested more than 100 levels', () => withInside('<a>'.repeat(100_000))],
  ['more than 150,000 lines', () => withInside('<InvoiceLine/>'.repeat(150_000))],
  ['Its first element is “Order”', () => XML.replace(/(<\/?)Invoice\b/g, '$1Order')],
  ['not an invoice or a credit note', () => XML.replace('Invoice-2', 'Other')],
  ['envelope holds no invoice', () => '<StandardBusinessDocument><Order/></StandardBusinessDocument>'],
  ['no total that can be read', () => XML.replaceAll('1190.00', '1.190,00')],
  ['PDF is damaged', () => facturXInvoice().subarray(0, 60)],
  ['PDF is encrypted', encryptedPdf],
  ['PDF is nested too deeply', () => onePage(`/Deep${'['.repeat(100_000)}${']'.repeat(100_000)}`)],
  ['ZIP is damaged or cut off', () => zip({ 'a.xml': XML }).subarray(0, 200)],
  ['ZIP holds no files', () => zip({})],
  ['ZIP inside a ZIP', () => zip({ 'inner.zip': zip({ 'a.xml': XML }) })],
  ['encrypted inside its ZIP', () => zipStating('flags', 1)],
  ['packed with a method', () => zipStating('method', 12)],
  ['damaged inside its ZIP', () => zipStating('checksum', 1)],
  ['damaged inside its ZIP', () => zipStating('size', 100)],
  ['larger than 25 MB', () => zipStating('size', MAX_FILE_BYTES + 1)],
  ['unpacks to more than 250 MB', () => zipStating('size', MAX_FILE_BYTES, 11)],
  ['more than 5,000 files', crowdedZip],
])('a bad file is refused with its cause: %s', async ([cause, make, name]) => {
  const problems = (await documentsIn(make(), { name })).map(({ problem }) => problem);
  expect(problems).toEqual([expect.stringContaining(cause)]);
});

test('a file that takes too much time or memory is stopped, and the next one is read', async () => {
  const threads = inOtherThreads({ dataDir: '' });
  onTestFinished(() => threads.close());
  // A page of a thousand times 16 MB of spaces.
  const packed = deflateSync(Buffer.alloc(2 ** 24, ' ')).toString('latin1');
  const endless = onePage(`/Contents[${'4 0 R '.repeat(1000)}]`, [
    `<</Filter/FlateDecode/Length ${packed.length}>>\nstream\n${packed}\nendstream`,
  ]);
  const limits = [
    { seconds: 0.2, megabytes: 2000 },
    { seconds: 200, megabytes: 200 },
    { seconds: 200, megabytes: 2000 },
  ];
  const workers = { run: (job, input) => threads.run({ ...job, limits: limits.shift() }, input) };

  expect(
    await documentsIn(zip({ 'a.pdf': endless, 'b.pdf': endless, 'c.pdf': facturXInvoice() }), { workers }),
  ).toMatchObject([
    { problem: expect.stringContaining('seconds') },
    { problem: expect.stringContaining('too much memory') },
    { read: { total: '1190.00' } },
  ]);
});

const FULL = {
  dueDate: '2031-04-09',
  iban: 'DE02120300000000202051',
  prepaid: '1',
  discount: { percent: '2', days: 7 },
};

function expectSound({ problem, read }) {
  // That sentence stands for a fault in a reader.
  if (problem) expect(problem).not.toContain('This file could not be read');
  else expect(ReadInvoice.parse(read)).toBeTruthy();
}

test('a file with changed, dropped or repeated bytes is read soundly or refused', async () => {
  const files = [
    ublInvoice(FULL),
    ciiInvoice(FULL),
    facturXInvoice(FULL),
    plainPdf(['Total: 5.00 EUR']),
    zip({ a: XML }),
    SAMPLES.png,
  ];
  const edit = fc.record({
    at: fc.nat(),
    dropped: fc.integer({ min: -20, max: 20 }),
    added: fc.uint8Array({ maxLength: 3 }),
  });
  const apply = (bytes, { at, dropped, added }) =>
    Buffer.concat([bytes.subarray(0, at % bytes.length), added, bytes.subarray((at % bytes.length) + dropped)]);
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), fc.array(edit, { minLength: 1, maxLength: 3 }), async (file, edits) => {
      const documents = await documentsIn(edits.reduce(apply, file));
      expect(documents).toHaveLength(1);
      expectSound(documents[0]);
    }),
    { seed: 16931, numRuns: 400 },
  );
});

test('well-formed XML with any text in any field is read soundly or refused', async () => {
  const awkward = [
    '',
    '0',
    '-0',
    '.',
    '-',
    '9'.repeat(40),
    '1e999',
    '2999-12-31',
    '00000000',
    '__proto__',
    '#SKONTO#TAGE=99999999999#PROZENT=1.#',
  ];
  const text = fc.oneof(fc.constantFrom(...awkward), fc.string({ unit: 'grapheme' }));
  const texts = fc.array(fc.option(text, { freq: 2 }), { minLength: 50, maxLength: 50 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(ublInvoice, ciiInvoice), texts, async (build, replacements) => {
      let field = 0;
      const xml = String(build(FULL)).replace(
        />([^<>]+)<\//g,
        (_, own) => `><![CDATA[${replacements[field++] ?? own}]]></`,
      );
      expectSound(await documentIn(xml));
    }),
    { seed: 16931, numRuns: 200 },
  );
});
