import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readingAhead } from './reading-ahead';

test('files come in order, each with its content or its failure, and large ones are not read far ahead', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'countersign-reading-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const sizes = { empty: 0, small: 700, large: 9_000_000 };
  for (const [name, size] of Object.entries(sizes)) await writeFile(join(folder, name), Buffer.alloc(size));
  const expected: Record<string, number | string> = { ...sizes, absent: 'ENOENT', '.': 'EISDIR' };
  const names = ['large', 'large', 'empty', 'absent', '.', ...Array<string>(300).fill('small')];

  let asked = 0;
  async function* asking() {
    for (const name of names) yield await Promise.resolve(name).finally(() => asked++);
  }
  const [outcomes, ahead]: [unknown[], number[]] = [[], []];
  for await (const [name, content] of readingAhead(asking(), (each) => join(folder, each)))
    ahead.push(asked - outcomes.push([name, Buffer.isBuffer(content) ? content.length : content.code]));

  expect(outcomes).toEqual(names.map((name) => [name, expected[name]]));
  expect([ahead[0], ahead[1], Math.max(...ahead)]).toEqual([0, 0, 127]);
});
