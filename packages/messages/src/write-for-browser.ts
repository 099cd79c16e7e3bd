// Adds the catalogues to a built app or console, so that a browser loads only its own: `tsx write-for-browser.ts app dist`.
/// <reference types="node" />
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import * as app from './en/app';
import * as consolePages from './en/console';
import * as shared from './en/shared';
import { LANGUAGES, LAST_LANGUAGE_KEY, type Language } from './languages';
import { readCatalogueFile } from './server-catalogue';

const [program, folder] = process.argv.slice(2) as ['app' | 'console', string];

const catalogueOf = (language: Language) =>
  language === 'en'
    ? { ...shared, ...{ app, console: consolePages }[program] }
    : { ...readCatalogueFile(language, 'shared.json'), ...readCatalogueFile(language, `${program}.json`) };

/** Runs in the page, and has the likely catalogue arrive while the program's much larger script is still on its way. */
const PRELOAD = `{
  const codes = [localStorage.getItem('${LAST_LANGUAGE_KEY}'), ...navigator.languages].map((tag) => tag?.split('-')[0]);
  const language = codes.find((code) => ${JSON.stringify(LANGUAGES)}.includes(code)) ?? 'en';
  const link = { rel: 'preload', as: 'fetch', crossOrigin: '', href: '/${program}/languages/' + language + '.json' };
  document.head.append(Object.assign(document.createElement('link'), link));
}`;

const hash = createHash('sha256').update(PRELOAD);
mkdirSync(join(folder, 'languages'), { recursive: true });
for (const language of LANGUAGES) {
  const content = JSON.stringify(catalogueOf(language));
  hash.update(content);
  writeFileSync(join(folder, 'languages', `${language}.json`), content);
}

// The name follows the catalogues too, so that the service worker sees a release that changes nothing but a sentence.
const script = `assets/preload-language-${hash.digest('hex').slice(0, 12)}.js`;
writeFileSync(join(folder, script), PRELOAD);

const page = join(folder, 'index.html');
const tag = `<script async fetchpriority="high" src="/${program}/${script}"></script>`;
writeFileSync(page, readFileSync(page, 'utf8').replace('</title>', `</title>${tag}`));
