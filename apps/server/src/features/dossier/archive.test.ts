import { createHash } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { MAX_FILES_PER_REQUEST, MOST_DOSSIERS } from '@countersign/core';
import { readXlsx } from 'hucre/xlsx';
import { expect, test, vi } from 'vitest';
import { fromBufferPromise } from 'yauzl';
import { readPdf } from '../../../../../test/support/documents';
import { invoicing } from '../../../../../test/support/incoming-invoices';
import { fileForm, SAMPLES } from '../../../../../test/support/sample-files';
import { startCompany } from '../../../../../test/support/server';
import { startStory } from '../../../../../test/support/stories';
import { folderNamer } from './entry-names';

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

async function unzipped(reply) {
  const zip = await fromBufferPromise(Buffer.from(await reply.arrayBuffer()));
  const files = {};
  for await (const entry of zip.eachEntry())
    files[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  return files;
}

async function download(person, query = '') {
  const files = await unzipped(await person.fetch('GET', `/dossiers.zip?${query}`));
  const [headers, ...rows] = (await readXlsx(files['Index.xlsx'])).sheets[0].rows;
  return { files, index: rows.map((row) => Object.fromEntries(headers.map((header, at) => [header, row[at]]))) };
}

test('the ZIP has what the caller sees of the filtered list, with an index that names a missing or changed file', async () => {
  const { services, requester, head, finance, hire, submitted, approved } = await startCompany();
  const auditor = await hire('Ulla Auditor', ['auditor']);
  const order = await approved();
  const pending = await submitted({ request: { title: '=Clamps' } });
  const upload = (name) => requester.files.upload(fileForm({ name, requestId: pending.id }));
  const [first, second, withdrawn] = [await upload('Ölçü.pdf'), await upload('ölçü.PDF'), await upload('old.pdf')];
  await head.requests.decide(pending, { outcome: 'approved' });
  await requester.files.remove(withdrawn.id);
  const paths = [`Dossier ${pending.number}.pdf`, 'Ölçü.pdf', 'ölçü (2).PDF', 'old.pdf'].map(
    (name) => `${pending.number}/${name}`,
  );

  const { files, index } = await download(auditor, 'status=pending');
  expect(Object.keys(files)).toEqual([...paths, 'Index.xlsx']);
  expect(index).toMatchObject(paths.map((Path) => ({ Path, Title: '=Clamps', 'SHA-256': sha256(files[Path]) })));
  expect(files[paths[1]]).toEqual(SAMPLES.pdf);
  expect((await readPdf(files[paths[0]])).text).toContain('=Clamps');
  expect((await download(finance)).index).toMatchObject([{ Number: order.number }]);
  const buyer = await hire('Bo Buyer', ['buyer']);
  expect((await download(buyer, 'status=pending')).index.map(({ Path }) => Path)).toEqual(paths.slice(0, 3));

  const stored = await services.db.query.selectFrom('files').selectAll().execute();
  const placeOf = (file) => services.fileStore.locate(stored.find(({ id }) => id === file.id).storagePath);
  await rm(placeOf(first));
  await writeFile(placeOf(second), 'something else');
  const damaged = await download(auditor, 'status=pending');
  expect(damaged.index.map(({ Note }) => Note?.split(/\W/)[0])).toEqual([undefined, 'Missing', 'Changed', 'Deleted']);
  expect(String(damaged.files['MISSING OR CHANGED FILES.txt'])).toMatch(
    /^2 files.*Ölçü.pdf: Missing.*\(2\).PDF: Changed/s,
  );
});

test('both ZIPs have an invoice’s original, although its request had no room for another file', async () => {
  const story = await startStory();
  const { requester, finance, delivered, day } = story;
  const { xmlFor, addFile } = invoicing(story);
  const order = await delivered();
  for (let count = 0; count < MAX_FILES_PER_REQUEST; count++)
    await requester.files.upload(fileForm({ requestId: order.id }));
  const xml = xmlFor(order);
  const { version } = await finance.requests.get(order.id);
  const recorded = await finance.incomingInvoices.record((await addFile(xml)).id, { requestId: order.id, version });
  expect(recorded.files).toHaveLength(MAX_FILES_PER_REQUEST);

  const { files, index } = await download(finance);
  expect(index.at(-1)).toMatchObject({ 'SHA-256': sha256(xml) });
  expect(String(files[index.at(-1).Path])).toBe(String(xml));
  const { id } = await finance.ledger.export({ through: day() });
  const forLedger = await unzipped(await finance.fetch('GET', `/ledger-exports/${id}/documents.zip`));
  expect(String(Object.values(forLedger).at(-1))).toBe(String(xml));
});

test('a list above the limit is refused, and not cut short', async () => {
  const { services, admin } = await startCompany();
  const asManyAsAsked = async (_, { query }) =>
    Array.from({ length: Math.min(query.limit, 2 * MOST_DOSSIERS) }, () => 1);
  vi.spyOn(services.workers, 'run').mockImplementationOnce(asManyAsAsked);
  const reply = await admin.fetch('GET', '/dossiers.zip');
  expect([reply.status, await reply.json()]).toMatchObject([
    422,
    { code: 'too_many_entries', detail: expect.stringContaining('10,000') },
  ]);
});

test('names are safe on every system, and unique in their folder', () => {
  const wanted = [
    '../../a.pdf',
    'C:\\b?.pdf',
    'NUL.pdf',
    'x\u202efdp.txt',
    'é.pdf',
    'e\u0301.pdf',
    'É (2).pdf',
    `${'字'.repeat(200)}.pdf`,
  ];
  expect(wanted.map(folderNamer())).toEqual([
    '_._.._a.pdf',
    'C__b_.pdf',
    '_NUL.pdf',
    'x_fdp.txt',
    'é.pdf',
    'é (2).pdf',
    'É (2) (2).pdf',
    `${'字'.repeat(40)}.pdf`,
  ]);
});
