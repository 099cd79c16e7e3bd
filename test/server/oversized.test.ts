import { MAX_FILE_BYTES } from '@countersign/core';
import { expect } from 'vitest';
import { fileForm, pdfOfSize } from '../support/sample-files';
import { serveCompany } from '../support/served';
import { testOnce } from '../support/databases';
import { sheetForm, textCells, workbook } from '../support/spreadsheets';

const many = (count, item) => Array(count).fill(item);
const filledWith = (text) =>
  sheetForm(Buffer.concat([Buffer.from('Name,Category\n'), Buffer.alloc(MAX_FILE_BYTES - 20, text)]));

testOnce('input far past each limit is refused by a server with a 256 MB heap', async () => {
  const company = await serveCompany({ NODE_OPTIONS: '--max-old-space-size=256' });
  const { server, admin, requester, buyer, finance, draft, day } = company;
  const { id, version } = await company.preApproved();
  const submit = (fields) => requester.fetch('POST', '/requests', draft(fields));
  const upload = (bytes) => requester.fetch('POST', '/files', fileForm({ content: pdfOfSize(bytes) }));
  const importing = (form) => admin.fetch('POST', '/imports/suppliers', form);

  const tries = [
    [413, 'at most 1 MB', () => submit({ justification: 'x'.repeat(20e6) })],
    [431, 'Too Large', () => requester.fetch('GET', `/requests?q=${'x'.repeat(20_000)}`)],
    [422, 'from 1 to 100', () => requester.fetch('GET', '/requests?limit=1000000000')],
    [422, 'at most 120 characters', () => submit({ title: 'ﷺ'.repeat(300_000) })],
    [422, 'at most 100 lines', () => submit({ lines: many(300_000, {}) })],
    [422, 'at most 20 files', () => submit({ fileIds: many(300_000, '') })],
    [422, 'not a number', () => submit({ lines: [{ ...draft().lines[0], quantity: '9'.repeat(1e6) }] })],
    [422, 'too large', () => submit({ lines: [{ ...draft().lines[0], estUnitPrice: 1e12 }] })],
    [422, 'at most 512 kB', () => admin.fetch('PATCH', '/company', { logo: 'A'.repeat(1e6) })],
    [422, 'at most 500 requests', () => finance.fetch('POST', '/payment-runs', { payments: many(300_000, {}) })],
    [
      422,
      'at most 20',
      () =>
        buyer.fetch('POST', `/requests/${id}/quote-invitations`, {
          version,
          replyBy: day(3),
          supplierIds: many(300_000, ''),
        }),
    ],
    [413, 'at most 25 MB', () => upload(MAX_FILE_BYTES + 1)],
    [413, 'at most 25 MB', () => upload(2 * MAX_FILE_BYTES)],
    [413, 'at most 25 MB', () => importing(sheetForm(Buffer.alloc(2 * MAX_FILE_BYTES)))],
    [413, 'at most 50 MB', () => importing(sheetForm(workbook(textCells('Name'), { filler: Buffer.alloc(60e6) })))],
    [413, 'at most 1,000 columns', () => importing(sheetForm('a,'.repeat(100_000)))],
    [413, 'at most 1 MB', () => importing(filledWith(','))],
    [200, 'at most 50,000 rows', () => importing(filledWith('Ash,Wood\n'))],
  ];
  for (const [status, words, send] of tries) {
    const reply = await send();
    if (status === 413) expect.soft(reply.headers.get('connection'), words).toBe('keep-alive');
    expect.soft([reply.status, (await reply.text()).slice(0, 1000)]).toEqual([status, expect.stringContaining(words)]);
  }

  expect((await company.submitted()).number).toMatch(/-0002$/);
  expect(server.output.stderr).toBe('');
});
