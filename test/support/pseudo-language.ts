// A language that is 40% longer than English, and in which every sentence of ours stands between ⟦ and ⟧. Whatever a
// screen shows without the marks is not translated, and a missing ⟧ means that something is cut off.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { basename, join } from 'node:path';
import * as app from '@countersign/messages/en/app';
import * as consolePages from '@countersign/messages/en/console';
import * as server from '@countersign/messages/en/server';
import * as shared from '@countersign/messages/en/shared';
import { CATALOGUES_FOLDER, SERVER_FILES } from '@countersign/messages/server-catalogue';
import { translatorFor } from '../../apps/server/src/platform/messages';

/** The product does not know of it, so it takes the place of a real language. */
export const PSEUDO_LANGUAGE = 'es';
export const PSEUDO_MARKS = { start: '⟦', end: '⟧' };

const ENGLISH = { shared, app, console: consolePages, server };
const PLACEHOLDER = /({{.*?}})/;
const GROWTH = 0.4;

/** Each word grows by itself, so that long words get longer, as in German. */
const stretched = (word) => word + 'ñ'.repeat(Math.round(word.length * GROWTH));

function pseudoSentence(sentence) {
  const pieces = sentence.split(PLACEHOLDER);
  // One that only arranges its parameters has no words to translate.
  if (!pieces.some((piece, index) => index % 2 === 0 && /\p{L}/u.test(piece))) return sentence;
  const text = pieces.map((piece, index) => (index % 2 === 1 ? piece : piece.replace(/\p{L}+/gu, stretched)));
  return PSEUDO_MARKS.start + text.join('') + PSEUDO_MARKS.end;
}

const pseudoTree = (tree) =>
  Object.fromEntries(
    Object.entries(tree).map(([key, value]) => [
      key,
      typeof value === 'string' ? pseudoSentence(value) : pseudoTree(value),
    ]),
  );

/** What `shared.json`, `app.json`, `console.json` or `server.json` would hold. */
export function pseudoCatalogue(part) {
  const catalogue = pseudoTree(ENGLISH[part]);
  if (part === 'shared') catalogue.general.language = 'es-ES';
  return catalogue;
}

/**
 * Has every server in this process speak it from now on, by answering for the catalogue's files while they are read.
 * A process reads them once, so a test that calls this needs a worker in which nobody has asked for real Spanish.
 */
export function teachServerPseudoLanguage() {
  const files = SERVER_FILES.map((file) => join(CATALOGUES_FOLDER, PSEUDO_LANGUAGE, file));
  const { readFileSync } = fs;
  fs.readFileSync = (path, ...options) =>
    files.includes(path) ? JSON.stringify(pseudoCatalogue(basename(path, '.json'))) : readFileSync(path, ...options);
  syncBuiltinESMExports();
  try {
    const t = translatorFor({ language: PSEUDO_LANGUAGE });
    if (!t('role.buyer').startsWith(PSEUDO_MARKS.start)) throw new Error('This process has already loaded Spanish');
  } finally {
    fs.readFileSync = readFileSync;
    syncBuiltinESMExports();
  }
}
