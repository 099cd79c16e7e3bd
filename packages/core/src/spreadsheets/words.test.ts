import { createTranslator, LANGUAGES } from '@countersign/messages';
import * as shared from '@countersign/messages/en/shared';
import { readImportCatalogues } from '@countersign/messages/import-catalogues';
import { readServerCatalogue } from '@countersign/messages/server-catalogue';
import { describe, expect, test } from 'vitest';
import * as z from 'zod';
import { t } from '../../../../test/support/english';
import { read } from '../../../../test/support/sheet-reading';
import { messageFormats } from '../money/message-formats';
import { ROLES } from '../people/person';
import { issueMessage } from '../schemas/issue-message';
import { IMPORT_KINDS, recordFields } from './kinds';
import { writeCell } from './values';
import { importVocabulary } from './vocabulary';
import { sheetWords } from './words';

const translatorOf = (language) =>
  language === 'en' ? t : createTranslator(readServerCatalogue(language), messageFormats());

describe.for(LANGUAGES)('in %s', (language) => {
  const words = sheetWords(translatorOf(language));

  test.for(IMPORT_KINDS)('each header of an export of %s fills its own field', (kind) => {
    const columns = Object.fromEntries(recordFields(kind).map(({ name, column }) => [name, words.header(column)]));
    expect(read(kind, [Object.values(columns)]).columns).toEqual(columns);
  });

  test('no role’s name is taken for another’s', () => {
    const header = ['name', 'email', 'roles'].map(words.header);
    const { values } = read('users', [header, ...words.roles.map(({ label }) => ['Kim', 'k@b.test', label])]);
    expect(values.map(({ roles }) => roles)).toEqual(ROLES.map((role) => [role]));
  });
});

test('a new language needs only its catalogue, even while its usual words are still the German ones', () => {
  const finnish = {
    ...shared,
    general: { language: 'fi-FI' },
    sheetColumn: { ...shared.sheetColumn, name: 'Nimi', email: 'Sähköposti', roles: 'Roolit', approvalLimit: 'Raja' },
    sheetCell: { ...shared.sheetCell, yes: 'Kyllä', no: 'Ei', unlimited: 'Rajaton' },
    role: { ...shared.role, buyer: 'Ostaja', admin: 'Ylläpitäjä' },
  };
  const catalogues = readImportCatalogues();
  const vocabulary = importVocabulary([...catalogues, { ...catalogues[1], ...finnish }]);
  const people = [
    { name: 'Kim', email: 'kim@b.test', roles: ['buyer', 'admin'], approvalLimit: null, active: true },
    { name: 'Lee', email: 'lee@b.test', roles: ['buyer'], approvalLimit: '500', active: false },
  ];
  const [fields, words] = [recordFields('users'), sheetWords(createTranslator(finnish, messageFormats()))];
  const rows = people.map((person) => fields.map((field) => writeCell(field, person[field.name], words)));
  expect(rows[0]).toEqual(expect.arrayContaining(['Ostaja, Ylläpitäjä', 'Rajaton', 'Kyllä']));
  const header = fields.map(({ column }) => words.header(column));
  expect(read('users', [header, ...rows], { vocabulary })).toMatchObject({ values: people, problems: [] });
});

const withoutAccents = (text) => text.normalize('NFD').replace(/\p{M}/gu, '');

describe('the usual headers', () => {
  const supplier = { name: 'Birch', taxNumber: 'DE123', street: 'Weg 4', postcode: '01067', town: 'Ulm' };
  const person = { name: 'Ana García López', email: 'a@b.test', department: 'Lab' };
  const centre = { code: '10', name: 'Lab', budget: '1500.5' };
  const line = { description: 'Desk', quantity: '2', unit: '', estUnitPrice: '300.5' };

  test.for([
    [
      'Kreditor|Name 1|Straße|PLZ|Ort|Steuernummer|USt-IdNr.',
      '70001|Birch|Weg 4|01067|Ulm|12/345|DE123',
      { creditorNumber: '70001' },
    ],
    ['Lieferanten-Nr.|Firma|Name|Strasse|Haus-Nr.|Postleitzahl|Ort|USt-ID', '7|Birch|Roth|Weg|4|01067|Ulm|DE123'],
    [
      'Konto|Name (Adressattyp Unternehmen)|Name (Adressattyp natürl. Person)|EU-Land|EU-UStID|Straße|Postleitzahl|Ort|Zahlungsbedingung',
      '70001|Birch||DE|123|Weg 4|01067|Ulm|10',
      { creditorNumber: '70001' },
    ],
    [
      'Raison sociale|Nom|SIRET|Adresse|Code postal|Ville|Conditions de règlement',
      'Birch|Roth|DE123|Weg 4|01067|Ulm|30 jours nets',
      { paymentDays: '30' },
    ],
    [
      'Compte tiers|Intitulé|N° Siret|N° TVA intracommunautaire|Adresse 1|CP|Commune',
      'FBIR|Birch|123|DE123|Weg 4|01067|Ulm',
      { creditorNumber: 'FBIR' },
    ],
    [
      'Nombre comercial|Razón social|CIF|Domicilio|C.P.|Población|Firma|Plazo de pago',
      'B|Birch|DE123|Weg 4|01067|Ulm|Roth|al contado',
      { paymentDays: '0' },
    ],
    [
      'Subcuenta|Nombre|N.I.F.|Dirección|Cód. postal|Localidad|Provincia',
      '40001|Birch|DE123|Weg 4|01067|Ulm|X',
      { creditorNumber: '40001' },
    ],
  ])('of suppliers: %s', ([header, row, more]) => {
    for (const written of [header, withoutAccents(header).toUpperCase()])
      expect(read('suppliers', [written, row]).values).toEqual([{ ...supplier, ...more }]);
  });

  test.for([
    ['users', 'Personalnr.|Name|Vorname|E-Mail geschaeftlich|Abt.', '7|García López|Ana|a@b.test|Lab', person],
    ['users', 'Matricule|Nom|Prénom|Courriel|Service', '7|García López|Ana|a@b.test|Lab', person],
    ['users', 'Nom de famille|Nom d’usage|Prénom|Mail pro|Département', 'García López||Ana|a@b.test|Lab', person],
    ['users', 'Apellidos|Nombre|Correo|Dpto.', 'García López|Ana|a@b.test|Lab', person],
    ['users', 'Nombre|Primer apellido|Segundo apellido|Email|Área', 'Ana|García|López|a@b.test|Lab', person],
    ['cost-centres', 'KSt.-Nr.|Langbezeichnung|Jahresbudget in €', '10|Lab|1.500,50', centre],
    ['cost-centres', 'Section analytique|Libellé|Budget en EUR', '10|Lab|1 500,50', centre],
    ['cost-centres', 'Centro de costes|Descripción|Presupuesto anual', '10|Lab|1.500,50', centre],
    ['exchange-rates', 'Waehrung|Wechselkurs', 'USD|1,17', { currency: 'USD', rate: '1.17' }],
    ['exchange-rates', 'Code ISO|Cours', 'USD|1,17', { currency: 'USD', rate: '1.17' }],
    ['ledger-accounts', 'CompteNum|CompteLib', '606|Achats', { code: '606', name: 'Achats' }],
    [
      'tax-codes',
      'Código|Descripción|Tipo|% IVA',
      'G|General|Soportado|21',
      { code: 'G', name: 'General', rate: '21' },
    ],
    ['lines', 'Pos.|Artikel|Artikelbezeichnung|Anzahl|E-Preis|G-Preis', '1|A7|Desk|2|300,50|601,00', line],
    ['lines', 'Réf.|Désignation|Qté|P.U. HT|Montant HT', 'A7|Desk|2|300,50|601,00', line],
    ['lines', 'Concepto|Unidades|Precio|Importe', 'Desk|2|300,50|601,00', line],
    ['lines', 'Article|Nombre|Prix', 'Desk|2|300,50', line],
    ['lines', 'Nombre|Cantidad|Precio', 'Desk|2|300,50', line],
  ])('of %s: %s', ([kind, header, row, values]) => {
    for (const written of [header, withoutAccents(header).toUpperCase()]) {
      const reading = read(kind, [written, row]);
      expect([reading.values, reading.notes]).toEqual([[values], []]);
    }
  });

  test('are not borrowed where they mean something else in the file’s language', () => {
    expect(read('users', ['Full name|Email|Service', 'Kim|k@b.test|12 years']).values).toEqual([
      { name: 'Kim', email: 'k@b.test' },
    ]);
  });

  test('give a budget’s year and scale', () => {
    const budgets = (...top) => read('cost-centres', [...top, '1|Lab|5']);
    expect(budgets('Código|Nombre|Presupuesto 2028').budgetYear).toBe(2028);
    expect(budgets('Presupuestos 2028', 'Código|Nombre|Presupuesto').budgetYear).toBe(2028);
    for (const header of ['Budget (in Tausend)', 'Budget (en milliers d’euros)', 'Presupuesto (miles de euros)'])
      expect(budgets(`Code|Name|${header}`).problem.message).toContain('not in single units');
  });
});

describe('a cell', () => {
  const cellUnder = (header, cell) => read('users', [`Name|E-Mail|${header}`, ['Kim', 'k@b.test', cell]]);

  test.for([
    ['Einkäuferin und Endfreigeber*in', ['buyer', 'final_approver']],
    ['EINKAEUFER / Buchhaltung', ['buyer', 'finance']],
    ['Demandeuse, acheteur(se) et comptable', ['requester', 'buyer', 'finance']],
    ['Pré-valideuse; Administratrice', ['pre_approver', 'admin']],
    ['Comprador, Administrador', ['buyer', 'admin']],
    ['Aprobador/a previo/a y almacén', ['pre_approver', 'receiver']],
  ])('names the roles in “%s”', ([cell, roles]) => {
    expect(cellUnder('Role', cell).values).toMatchObject([{ roles }]);
  });

  test.for(['Administrativo', 'Administración', 'Freigeber', 'Valideur', 'Prüfer', 'kein Einkäufer'])(
    'gives no role for “%s”',
    (cell) => {
      expect(cellUnder('Role', cell).problems).toEqual([[2, 'Role', expect.stringContaining('Use these roles')]]);
    },
  );

  test('makes a Revisor an auditor only in a German file, since in Spanish that is a reviewer', () => {
    expect(cellUnder('Rolle', 'Revisor').values).toMatchObject([{ roles: ['auditor'] }]);
    const question =
      '“Revisor” means different things in different languages. If you mean the role Auditor, write “auditor”';
    expect(cellUnder('Role', 'Revisor').problems).toEqual([[2, 'Role', question]]);
    expect(read('users', ['Nombre|Correo|Rol', 'Kim|k@b.test|Revisor']).problems).toEqual([[2, 'Rol', question]]);
  });

  test('says yes or no in any language', () => {
    const flags = (...cells) => cells.map((cell) => cellUnder('Active', cell).values[0]?.active);
    expect(new Set(flags('ja', 'WAHR', 'Oui', 'VRAI', 'Sí', 'SI', 'VERDADERO', 'Alta'))).toEqual(new Set([true]));
    expect(new Set(flags('Nein', 'FALSCH', 'non', 'FAUX', 'Désactivé', 'FALSO', 'Baja'))).toEqual(new Set([false]));
    // An O is “oui” in French, and the opposite of a cross elsewhere.
    expect(flags('O')).toEqual([undefined]);
    expect(read('users', ['Nom|Courriel|Actif', 'Kim|k@b.test|O']).values).toMatchObject([{ active: true }]);
  });

  test.for(['ohne Limit', 'Illimitée', 'sin limite'])('lifts the limit with “%s”', (cell) => {
    expect(cellUnder('Limit', cell).values).toMatchObject([{ approvalLimit: null }]);
  });

  test.for(['#BEZUG!', '#VALEUR!', '#¡REF!', '#¿NOMBRE?', '#N/D'])('is a failed formula if it says %s', (cell) => {
    expect(cellUnder('Team', cell).problems).toEqual([[2, 'Team', expect.stringContaining('A formula has failed')]]);
  });

  test('gives a supplier’s language by code or name, and one that we lack costs no row', () => {
    const cells = ['de', 'FR-ca', 'Spanish', 'Allemand', 'francés', 'Englisch (USA)', 'ESP', '', 'Italiano'];
    const { values, notes } = read('suppliers', ['Name|Sprache', ...cells.map((cell) => ['Birch', cell])]);
    expect(values.map(({ language }) => language)).toEqual(['de', 'fr', 'es', 'de', 'fr', 'en', 'es', null, undefined]);
    expect(notes).toEqual([expect.stringContaining('does not know “Italiano” as a language')]);
  });
});

test.for([
  'Summe',
  'Gesamtbetrag inkl. MwSt.',
  'Sous-total HT',
  'Net à payer',
  'Total général',
  'Base imponible',
  'Total con IVA',
])('“%s” is a total by its name alone', (label) => {
  expect(read('lines', ['Item|Qty|Price', 'Desk|2|300', `${label}||714`])).toMatchObject({
    values: [{ description: 'Desk' }],
    problems: [],
  });
});

test('an error for which a schema names no message is worded by us', () => {
  const schema = z.object({ a: z.string(), b: z.number().max(5), c: z.enum(['x', 'y']) });
  const { issues } = schema.safeParse({ b: 6, c: 'z' }).error;
  expect(issues.map((issue) => t(issueMessage(issue)))).toEqual([
    'This value is not valid',
    'This is above the maximum of 5',
    'Use x, y',
  ]);
});

test.for(IMPORT_KINDS)('no problem with a row of %s is in Zod’s words', (kind) => {
  const header = recordFields(kind).map(({ name }) => name);
  const rows = ['', '-1', '0.0000001', 'x'.repeat(3000), '9'.repeat(20)].map((cell) => header.map(() => cell));
  const codeOf = Object.assign(({ code }) => code, { decimal: String });
  const codes = read(kind, [header, ...rows], { t: codeOf }).problems.map(([, , code]) => code);
  expect(codes.length).toBeGreaterThan(0);
  expect(codes.filter((code) => code === 'general.verbatim' || code === 'field.notValid')).toEqual([]);
});
