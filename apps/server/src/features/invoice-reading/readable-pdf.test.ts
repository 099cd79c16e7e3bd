import { getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';
import { readPdf } from '../../../../../test/support/documents';
import { ciiInvoice, ublInvoice } from '../../../../../test/support/e-invoices';
import { documentIn } from '../../../../../test/support/invoice-reading';
import { inThisThread } from '../../platform/workers/jobs';
import { readablePdf } from './readable-pdf';

const draw = (content) => readablePdf(inThisThread(), { name: 'March.xml', bytes: Buffer.from(content) }, 0, 'en');
const textOf = async (content) => (await readPdf((await draw(content)).content)).text;

test('the PDF shows the invoice, carries the original unchanged and reads as the same invoice', async () => {
  const values = {
    seller: { name: 'Łódź #panic("x") *Części*', taxNumber: 'PL5260001246' },
    orderReference: 'PR-2031-0001',
    prepaid: '190',
    iban: 'DE02120300000000202051',
    discount: { percent: '2', days: 8 },
  };
  const xml = Buffer.from(`\ufeff${String(ublInvoice(values)).replaceAll('\n', '\r\n')}`, 'utf16le');
  const { filename, content } = await draw(xml);
  expect(filename).toBe('March.pdf');

  const { text } = await readPdf(content);
  for (const shown of [
    values.seller.name,
    'VAT number PL5260001246',
    'Order PR-2031-0001',
    'Bench vice 4 piece €250.00 19% €1,000.00',
    'Total €1,190.00 Less the amount already paid €190.00 Amount due €1,000.00',
    'DE02 1203 0000 0000 2020 51',
    '2% until 18 March 2031',
  ])
    expect(text).toContain(shown);

  const attachments = await (await getDocumentProxy(new Uint8Array(content))).getAttachments();
  expect(Object.values(attachments).map((file) => xml.equals(file.content))).toEqual([true]);
  expect((await documentIn(content)).read).toEqual((await documentIn(xml)).read);
  expect(Buffer.compare((await draw(xml)).content, content)).toBe(0);

  const next = await draw(ciiInvoice({ number: 'C-2', creditNote: true }));
  expect((await documentIn(next.content)).read.invoiceNumber).toBe('C-2');
  expect((await readPdf(next.content)).text).toMatch(/Credit note C-2 .* Total -€1,190.00/);
});

test('an invoice of thousands of lines shows the first ones and says so', async () => {
  const lines = Array.from({ length: 2000 }, (_, n) => ({
    description: `Part ${n + 1}`,
    quantity: '1',
    unitPrice: '1',
  }));
  const text = await textOf(ublInvoice({ lines }));
  expect(text).toContain('The first 300 of 2,000 lines');
  expect(text).toMatch(/Part 300 .* 1,700 more are in the attached XML.* Total €2,380.00/);
  expect(text).not.toContain('Part 301');
});

test('an invoice that states only a total, in a currency that is gone, is still drawn', async () => {
  const total = '<LegalMonetaryTotal><PayableAmount currencyID="DEM">1234.56</PayableAmount></LegalMonetaryTotal>';
  const text = await textOf(
    `<Invoice xmlns="urn:oasis:names:specification:ubl:schema:xsd:Invoice-2">${total}</Invoice>`,
  );
  expect(text).toContain('The e-invoice lists no lines. Amount due DEM 1,234.56');
});
