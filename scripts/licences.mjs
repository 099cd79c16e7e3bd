// Gathers the licences of every package that can end up in the built server, app or console.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

process.chdir(join(import.meta.dirname, '..'));

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

function termsIn(folder, { license = 'not stated', author }) {
  const texts = readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /licen[cs]e|^copying|^notice/i.test(entry.name))
    .map(({ name }) => readFileSync(join(folder, name), 'utf8').trim());
  if (texts.length > 0) return texts.join('\n\n');
  return `Licence: ${license.type ?? license}${author ? `\nAuthor: ${author.name ?? author}` : ''}`;
}

const packagesByTerms = new Map();
for (const [folder, { dev, link }] of Object.entries(readJson('package-lock.json').packages)) {
  const path = join(folder, 'package.json');
  if (dev || link || !folder.includes('node_modules/') || !existsSync(path)) continue;
  const manifest = readJson(path);
  const terms = termsIn(folder, manifest);
  packagesByTerms.set(terms, new Set(packagesByTerms.get(terms)).add(`${manifest.name} ${manifest.version}`));
}

const sections = [
  'Countersign’s built files contain parts of some of the packages below, each under its own licence.\n' +
    'The licences of the fonts for PDFs lie beside them, in apps/server/dist/typesetting.',
  ...Array.from(packagesByTerms, ([terms, names]) => `${[...names].join('\n')}\n\n${terms}`),
];
mkdirSync('dist', { recursive: true });
writeFileSync('dist/third-party-licences.txt', `${sections.join(`\n\n${'='.repeat(80)}\n\n`)}\n`);
