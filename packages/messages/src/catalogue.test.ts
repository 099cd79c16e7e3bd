import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import * as app from './en/app';
import * as commands from './en/commands';
import * as consolePages from './en/console';
import * as server from './en/server';
import * as shared from './en/shared';

const ROOT = join(import.meta.dirname, '../../..');
const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|test|.*\.test\.tsx?)$/;

function sourceIn(folder) {
  const entries = readdirSync(join(ROOT, folder), { withFileTypes: true }).filter(({ name }) => !NOT_SOURCE.test(name));
  return entries
    .map((entry) => {
      if (entry.isDirectory()) return sourceIn(join(folder, entry.name));
      return /\.tsx?$/.test(entry.name) ? readFileSync(join(ROOT, folder, entry.name), 'utf8') : '';
    })
    .join('\n');
}

const entriesOf = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );

const PARTS = [
  { name: 'shared', part: shared, usedIn: ['packages/core', 'packages/client', 'packages/messages', 'apps'] },
  { name: 'server', part: server, usedIn: ['apps/server'] },
  { name: 'commands', part: commands, usedIn: ['apps/server'] },
  { name: 'console', part: consolePages, usedIn: ['apps/console'] },
  { name: 'app', part: app, usedIn: ['apps/mobile'] },
];

test.for(PARTS)('the $name catalogue uses only known formats, and has both forms of each plural', ({ part }) => {
  const entries = entriesOf(part);
  const codes = new Set(entries.map(([code]) => code));
  const unreadable = entries.filter(([, text]) =>
    /{{|}}/.test(text.replace(/{{\w+(, (money|number|decimal|quantity|day|list|and|or|dotted))?}}/g, '')),
  );
  const unpaired = [...codes].filter(
    (code) => !codes.has(code.replace(/_one$/, '_other')) || !codes.has(code.replace(/_other$/, '_one')),
  );
  expect({ unreadable, unpaired }).toEqual({ unreadable: [], unpaired: [] });
});

test.for(PARTS.slice(1))('the $name catalogue hides none of the shared one', ({ part }) => {
  expect(Object.keys(part).filter((namespace) => namespace in shared)).toEqual([]);
});

test.for(PARTS)('every message of the $name catalogue is used', ({ part, usedIn }) => {
  const source = usedIn.map(sourceIn).join('\n');
  const named = new Set(source.match(/\w+(\.[\w-]+)+/g));
  // A code can be put together, as in `stage.${stage}`.
  const patterns = [...source.matchAll(/`(\w+\.[^`\s$]*\${[^`]*)`/g)].map(([, code]) => {
    const fixedParts = code.split(/\${[^}]*}/).map((text) => text.replace(/\W/g, '\\$&'));
    return new RegExp(`^${fixedParts.join('.+')}$`);
  });
  const codes = entriesOf(part).map(([code]) => code.replace(/_(zero|one|other)$/, ''));
  const isUsed = (code) =>
    named.has(code) || named.has(`catalogue.${code}`) || patterns.some((each) => each.test(code));
  expect(codes.filter((code) => !isUsed(code))).toEqual([]);
});
