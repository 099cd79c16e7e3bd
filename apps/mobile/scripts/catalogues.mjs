// Writes one file for each language beside the exported browser build, so that a browser loads only its own.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const source = join(import.meta.dirname, '../../../packages/messages/src');
const target = join(import.meta.dirname, '../dist/languages');

mkdirSync(target, { recursive: true });
for (const language of readdirSync(source).filter((name) => existsSync(join(source, name, 'app.json')))) {
  const read = (file) => JSON.parse(readFileSync(join(source, language, file), 'utf8'));
  writeFileSync(join(target, `${language}.json`), JSON.stringify({ ...read('shared.json'), ...read('app.json') }));
}
