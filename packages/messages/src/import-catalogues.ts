import * as imports from './en/imports';
import * as shared from './en/shared';
import { LANGUAGES, type Language } from './languages';
import type { ImportCatalogue } from './message';
import { IMPORTS_FILE, readCatalogueFile } from './server-catalogue';

function readImportCatalogue(language: Language): ImportCatalogue {
  if (language === 'en') return { ...shared, ...imports, language };
  const { sheetColumn, sheetCell, role } = readCatalogueFile(language, 'shared.json') as ImportCatalogue;
  return { ...(readCatalogueFile(language, IMPORTS_FILE) as typeof imports), sheetColumn, sheetCell, role, language };
}

/** A file may be in any language, whoever imports it. */
export const readImportCatalogues = () => LANGUAGES.map(readImportCatalogue);
