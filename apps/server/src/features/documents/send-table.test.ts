import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SHEET_FORMATS } from '@countersign/core';
import { verbatim } from '@countersign/messages';
import Fastify from 'fastify';
import { readXlsx } from 'hucre/xlsx';
import { expect, onTestFinished, test } from 'vitest';
import { eventually } from '../../../../../test/support/mailbox';
import { sendTable } from './send-table';

const columns = ['text', 'number', 'date'].map((type, position) => ({
  header: verbatim(type),
  type,
  value: (row) => row[position],
}));

async function fetchTable(format, rows, { language = 'en', ...table } = {}) {
  const app = Fastify({ forceCloseConnections: true });
  onTestFinished(() => app.close());
  app.decorateRequest('caller', { getter: () => ({ language }) });
  app.get('/', (_, reply) => sendTable(reply, format, { name: 'table', columns, rows, ...table }));
  return fetch(await app.listen({ host: '127.0.0.1', port: 0 }));
}

test('a formula stays text, in whichever column, and a negative amount stays a number', async () => {
  const rows = [
    ['=1+1', '-5.00', '2027-03-28'],
    ['\tx', '=2', null],
  ];
  expect(await (await fetchTable('csv', rows)).text()).toBe(
    `"text","number","date"\r\n"'=1+1","-5.00","2027-03-28"\r\n"'\tx","'=2",\r\n`,
  );

  const { sheets } = await readXlsx(await (await fetchTable('xlsx', rows)).arrayBuffer());
  expect(sheets[0].rows.slice(1)).toEqual([
    ['=1+1', -5, new Date('2027-03-28')],
    ['\tx', '=2', null],
  ]);
});

test.each(['de', 'fr', 'es'])(
  'a CSV in %s has the separators that Excel expects there, unless programs read it',
  async (language) => {
    const rows = [['1.5; a', '-1234.50', '2027-03-28']];
    expect(await (await fetchTable('csv', rows, { language })).text()).toBe(
      `"text";"number";"date"\r\n"1.5; a";"-1234,50";"2027-03-28"\r\n`,
    );
    const fixed = columns.map((column) => ({ ...column, header: column.type }));
    expect(await (await fetchTable('csv', rows, { language, columns: fixed })).text()).toBe(
      `"text","number","date"\r\n"1.5; a","-1234.50","2027-03-28"\r\n`,
    );
  },
);

test.each(SHEET_FORMATS)('%s rows are read only while someone takes the download', async (format) => {
  let [read, released] = [0, false];
  function* endless() {
    try {
      for (;;) yield [randomBytes(1000).toString('hex'), ++read];
    } finally {
      released = true;
    }
  }
  const reply = await fetchTable(format, endless());
  await eventually('the reading to pause', async () => read === (await sleep(200).then(() => read)));
  expect(read).toBeLessThan(50_000);
  await reply.body.cancel();
  await eventually('the rows to be released', () => released);
});

test.each(SHEET_FORMATS)('a %s download that fails is cut off, not passed off as whole', async (format) => {
  function* failing() {
    for (let row = 0; row < 1000; row++) yield [randomBytes(100).toString('hex')];
    throw new Error('The database went away');
  }
  const reply = await fetchTable(format, failing());
  await expect(reply.arrayBuffer()).rejects.toThrow('terminated');
});
