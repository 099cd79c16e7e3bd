import { createHash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { expect, test } from 'vitest';
import { FOUNDING } from '../../../../../test/support/company';
import { eventually } from '../../../../../test/support/mailbox';
import {
  fileForm,
  illustratedDocx,
  pdfOfSize,
  SAMPLES,
  UNSAFE_SAMPLES,
} from '../../../../../test/support/sample-files';
import { startFounded } from '../../../../../test/support/server';
import { signIn } from '../../../../../test/support/signing-in';

const LIMIT = 25 * 1024 * 1024;
const MULTIPART = { 'content-type': 'multipart/form-data; boundary=b' };
const FILE_PART = '--b\r\nContent-Disposition: form-data; name="file"; filename="offer.pdf"\r\n\r\n%PDF-1.4\n';

async function startUploading() {
  const server = await startFounded();
  const ada = await signIn(server, FOUNDING.adminEmail);
  async function onDisk() {
    const entries = await readdir(server.filesFolder, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
  }
  function beginUpload(start) {
    const headers = { ...MULTIPART, 'content-length': 1e6, authorization: `Bearer ${ada.token}` };
    const call = httpRequest(`${server.url}/files`, { method: 'POST', headers, agent: false });
    return new Promise((sent) => call.on('error', () => undefined).write(start, () => sent(call)));
  }
  return { ...server, ada, onDisk, beginUpload, upload: (file) => ada.files.upload(fileForm(file)) };
}

test('every allowed type is stored under a generated name and comes back byte for byte', async () => {
  const { ada, upload, onDisk } = await startUploading();
  const samples = [...Object.entries(SAMPLES), ['PDF', SAMPLES.pdf], ['docx', illustratedDocx()]];

  for (const [extension, content] of samples) {
    const name = `offer.${extension}`;
    const file = await upload({ name, content }).catch((refusal) => refusal);
    const sha256 = createHash('sha256').update(content).digest('hex');
    expect(file, name).toMatchObject({ name, sha256, sizeBytes: content.length, ownerId: ada.id, requestId: null });
    expect(file).not.toHaveProperty('storagePath');
    const download = await ada.fetch('GET', `/files/${file.id}`);
    expect(content.equals(Buffer.from(await download.arrayBuffer()))).toBe(true);
  }
  expect(await onDisk()).toEqual(samples.map(() => expect.stringMatching(/^[\da-f-]{36}$/)));
});

test('files that can carry code are refused under any name, and so are renamed ones', async () => {
  const { ada, onDisk } = await startUploading();
  const disguises = ['pdf', 'png', 'doc', 'docx', 'xlsx', 'pptx', 'odt', 'csv', 'txt'];
  const tries = [
    ...Object.entries(UNSAFE_SAMPLES).flatMap(([real, content]) =>
      [real, `pdf.${real}`, ...disguises].map((extension) => ({ name: `${real}.${extension}`, content })),
    ),
    ...[
      'pdf.png',
      'pdf.txt',
      'png.jpg',
      'png.csv',
      'docx.xlsx',
      'odt.ods',
      'doc.docx',
      'txt.pdf',
      'pdf',
      'pdf.constructor',
    ].map((name) => ({ name, content: SAMPLES[name.split('.')[0]] })),
    { name: 'damaged.docx', content: SAMPLES.docx.subarray(0, 60) },
  ];

  for (const file of tries)
    expect.soft((await ada.fetch('POST', '/files', fileForm(file))).status, file.name).toBe(415);
  expect(await onDisk()).toEqual([]);
});

test('25 MB pass, one byte more does not, and a form without one whole file says so', async () => {
  const { ada, upload, onDisk } = await startUploading();

  for (const bytes of [LIMIT + 1, LIMIT + 500_000, 2 * LIMIT])
    await expect(upload({ content: pdfOfSize(bytes) })).rejects.toMatchObject({ status: 413, code: 'file_too_large' });

  const twoFiles = fileForm();
  twoFiles.append('file', new Blob([SAMPLES.pdf]), 'second.pdf');
  for (const form of [[fileForm({ content: '' })], [new FormData()], [twoFiles], [{}], [FILE_PART, MULTIPART]]) {
    const reply = await ada.fetch('POST', '/files', ...form);
    expect(await reply.json()).toMatchObject({ status: 422, errors: [{ path: 'file' }] });
  }
  await expect(upload({ requestId: 'seven' })).rejects.toMatchObject({ status: 422, errors: [{ path: 'requestId' }] });
  await expect(upload({ requestId: ada.id })).rejects.toMatchObject({ status: 404 });
  expect(await onDisk()).toEqual([]);

  expect(await upload({ content: pdfOfSize(LIMIT) })).toMatchObject({ sizeBytes: LIMIT });
});

test('an upload that is cut off, or stalls for 15 seconds, leaves nothing behind', async () => {
  const { app, ada, beginUpload, onDisk } = await startUploading();

  for (let cuts = 0; cuts < 20; cuts++) (await beginUpload(FILE_PART)).destroy();
  for (const start of [FILE_PART + 'x'.repeat(100_000), `${FILE_PART}\r\n--b\r\n`]) {
    const call = await beginUpload(start);
    await expect.poll(onDisk).toHaveLength(1);
    call.destroy();
    await expect.poll(onDisk).toEqual([]);
  }

  const sockets = [];
  app.server.on('request', (call) => sockets.push(call.socket));
  const { localPort } = (await beginUpload(FILE_PART)).socket;
  const socket = await eventually('the upload', () => sockets.find(({ remotePort }) => remotePort === localPort));
  await expect.poll(onDisk).toHaveLength(1);
  expect.soft(socket.timeout).toBe(15_000);
  socket.setTimeout(1);
  await expect.poll(onDisk).toEqual([]);
  expect((await ada.files.list()).items).toEqual([]);
});

test('a download is an inert attachment whose name survives, and adds no header or folder', async () => {
  const { ada, upload } = await startUploading();
  const download = async ({ id }) => Object.fromEntries((await ada.fetch('GET', `/files/${id}`)).headers);
  function uploadNamed(name) {
    const form = fileForm({ name: 'copy-1.tmp' });
    form.append('name', name);
    return ada.files.upload(form);
  }

  const name = 'Ölçü "1".pdf';
  for (const file of [await upload({ name }), await uploadNamed(name)]) {
    expect(file.name).toBe(name);
    const headers = await download(file);
    expect(headers).toMatchObject({
      'content-type': 'application/pdf',
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringContaining('sandbox'),
      'content-disposition': expect.stringMatching(/^attachment; filename="[ -~]+"; filename\*=UTF-8''[!-~]+$/),
    });
    expect(decodeURIComponent(headers['content-disposition'].split("''")[1])).toBe(name);
  }

  expect(await download(await uploadNamed('a\r\nx-added: yes\r\n.pdf'))).not.toHaveProperty('x-added');
  expect(await uploadNamed('../..\\offer 1/2027.pdf')).toMatchObject({ name: '.._.._offer 1_2027.pdf' });
  expect(await upload({ name: '10% off, 20%25.pdf' })).toMatchObject({ name: '10% off, 20%25.pdf' });
});
