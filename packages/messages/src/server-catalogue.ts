/// <reference types="node" />
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Language } from './languages';

/** The server's build copies the languages' folders, so that they lie beside the bundle as they lie beside this source. */
export const CATALOGUES_FOLDER = dirname(fileURLToPath(import.meta.url));

export const SERVER_FILES = ['shared.json', 'server.json'];
export const IMPORTS_FILE = 'imports.json';

export const readCatalogueFile = (language: Exclude<Language, 'en'>, file: string) =>
  JSON.parse(readFileSync(join(CATALOGUES_FOLDER, language, file), 'utf8')) as object;

/** Reads a translation from disk, so that a server pays nothing for the languages that nobody uses. */
export function readServerCatalogue(language: Exclude<Language, 'en'>): object {
  return Object.fromEntries(SERVER_FILES.flatMap((file) => Object.entries(readCatalogueFile(language, file))));
}
