import { formFieldsOf } from '@countersign/core';
import { fileForm, zip } from './sample-files';

export const sheetForm = (content, choices = {}) =>
  fileForm({ name: 'list', content, ...Object.fromEntries(formFieldsOf(choices)) });

export const importing = (person, kind, content, { dryRun, skipProblems, currency, ...choices } = {}) =>
  person.spreadsheets.import(kind, sheetForm(content, choices), { dryRun, skipProblems, currency });

const relations = (targets) =>
  `<Relationships>${Object.entries(targets)
    .map(([type, target]) => `<Relationship Id="${type}1" Type="http://example.test/${type}" Target="${target}"/>`)
    .join('')}</Relationships>`;

/** A workbook from the XML of its rows. Cell style 1 shows four digits, and style 2 a date. */
export const workbook = (rows, parts = {}) =>
  zip({
    '_rels/.rels': relations({ officeDocument: 'xl/workbook.xml' }),
    'xl/workbook.xml':
      '<workbook><sheets><sheet state="hidden" r:id="other"/><sheet r:id="worksheet1"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': relations({
      worksheet: '/xl/sheet.xml',
      sharedStrings: 'strings.xml',
      styles: 'styles.xml',
    }),
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="0000"/></numFmts>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    'xl/sheet.xml': `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
    ...parts,
  });

export const textCells = (...texts) => texts.map((text) => `<c t="inlineStr"><is><t>${text}</t></is></c>`).join('');
