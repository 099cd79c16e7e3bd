import { createHmac } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { fileForm } from '../../../../test/support/sample-files';
import { startCompany } from '../../../../test/support/server';

/** Written apart from the server's own sealing, since stored records must go on passing it. -1 when all hold. */
function firstBreak(key, chain, links) {
  return links.findIndex(({ text, seal }, index) => {
    const covered = JSON.stringify([chain, links[index - 1]?.seal ?? '', text]);
    return createHmac('sha256', key).update(covered).digest('base64url') !== seal;
  });
}

test('the records refuse changes, and their chains show where a copy was edited, cut or reordered', async () => {
  const { services, admin, requester, approved } = await startCompany();
  const { db, secretKey } = services;
  const request = await approved();
  const [file] = await Promise.all([
    ...[1, 2, 3].map(() => requester.files.upload(fileForm({ requestId: request.id }))),
    ...['Ölçü', '桜', '🔧 "Tools"'].map((name) => admin.suppliers.create({ name })),
  ]);

  for (const statement of [
    ...['timeline', 'audit'].map((table) => `update ${table} set text = '{}'`),
    "update decisions set comment = 'Changed'",
    ...['timeline', 'audit', 'decisions'].map((table) => `delete from ${table}`),
  ])
    await expect(db.write(() => sql.raw(statement).execute(db.query))).rejects.toThrow('append-only');

  const linksIn = (table) => db.query.selectFrom(table).selectAll().orderBy('position').execute();
  const chains = { administration: await linksIn('audit'), [`request ${request.id}`]: await linksIn('timeline') };
  expect(Object.values(chains).map(({ length }) => length)).toEqual([11, 8]);
  expect(JSON.stringify(chains)).toContain(file.sha256);

  for (const [chain, links] of Object.entries(chains)) {
    expect(JSON.parse(links[0].text)).toMatchObject({ v: 1 });
    expect(firstBreak(secretKey, chain, links)).toBe(-1);
    expect(firstBreak(secretKey, chain, links.with(2, { ...links[2], text: links[3].text }))).toBe(2);
    expect(firstBreak(secretKey, chain, links.toSpliced(3, 1))).toBe(3);
    expect(firstBreak(secretKey, chain, links.toSpliced(4, 2, links[5], links[4]))).toBe(4);
    expect(firstBreak(secretKey, chain, links.slice(1))).toBe(0);
    expect(firstBreak(secretKey, `request ${file.id}`, links)).toBe(0);
  }
});
