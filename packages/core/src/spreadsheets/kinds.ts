import type { z } from 'zod';
import { checkAdministrator } from '../people/changes';
import { holds, type Person } from '../people/person';
import { refuse, type Verdict } from '../refusal';
import { CostCentreInput, CurrencyParameter, RateInput } from '../schemas/company';
import { UserInput } from '../schemas/people';
import { LineInput, MAX_LINES } from '../schemas/request-inputs';
import { SupplierInput } from '../schemas/suppliers';

/** The lists that administrators import and export. */
export const LIST_KINDS = ['users', 'suppliers', 'cost-centres', 'exchange-rates'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export const IMPORT_KINDS = [...LIST_KINDS, 'lines'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const MAX_IMPORT_ROWS = 50_000;

export function checkImporter(person: Person, kind: ImportKind): Verdict {
  if (kind !== 'lines') return checkAdministrator(person);
  return holds(person, 'requester') ? undefined : refuse('not_allowed');
}

export interface SheetField {
  name: string;
  /** Its header in exports and templates. */
  label: string;
  type: 'text' | 'code' | 'number' | 'amount' | 'limit' | 'flag' | 'roles';
  /** A `part` is joined into the name, and is never exported. */
  use: 'required' | 'optional' | 'part';
  /** Other usual headers, the likeliest first. */
  aliases: string[];
}

export interface SheetLayout {
  fields: SheetField[];
  /** The same schema that checks an edit. */
  schema: z.ZodType<object>;
  maxRows: number;
}

const fieldFor =
  (use: SheetField['use']) =>
  (name: string, label: string, type: SheetField['type'], aliases: string): SheetField => ({
    name,
    label,
    type,
    use,
    aliases: aliases.split(','),
  });
const [required, optional, part] = [fieldFor('required'), fieldFor('optional'), fieldFor('part')];

const EMAIL = 'work email, business email, primary email, mail, e-mail-adresse, courriel';
const CURRENCY = 'currency code, ccy, währung, devise';
const department = optional('department', 'Department', 'text', 'dept, department name, division, team, abteilung');
const active = optional('active', 'Active', 'flag', 'activated, is active, enabled, account enabled, status, aktiv');

export const SHEET_LAYOUTS: Record<ImportKind, SheetLayout> = {
  users: {
    schema: UserInput,
    maxRows: MAX_IMPORT_ROWS,
    fields: [
      required('name', 'Name', 'text', 'full name, display name, employee name, staff name, employee, person'),
      part('firstName', 'First name', 'text', 'given name, forename, first, vorname, prénom'),
      part('lastName', 'Last name', 'text', 'surname, family name, last, nachname, nom'),
      required('email', 'E-mail address', 'text', `${EMAIL}, company email, user principal name`),
      department,
      optional('roles', 'Roles', 'roles', 'role, rollen, rolle'),
      optional('approvalLimit', 'Approval limit', 'limit', 'limit, spending limit, signing limit, freigabelimit'),
      optional('currency', 'Currency', 'text', `limit currency, ${CURRENCY}`),
      optional('phone', 'Phone', 'code', 'mobile, mobile phone, mobile number, phone number, telephone, tel, telefon'),
      active,
    ],
  },
  suppliers: {
    schema: SupplierInput,
    maxRows: MAX_IMPORT_ROWS,
    fields: [
      required(
        'name',
        'Name',
        'text',
        `supplier name, vendor name, company name, business name, legal name, supplier, vendor, company, organisation,
         organization, display name, lieferant, firma, fournisseur`,
      ),
      optional(
        'taxNumber',
        'Tax number',
        'code',
        `tax id, tax no, vat number, vat id, vat no, vat registration number, vat reg no, vat, tin, ein, abn, gstin,
         ust-idnr, ust-id, steuernummer`,
      ),
      optional('category', 'Category', 'text', 'supplier category, supplier group, group, industry, kategorie'),
      optional('email', 'E-mail address', 'text', `${EMAIL}, order email, contact email`),
      active,
    ],
  },
  'cost-centres': {
    schema: CostCentreInput,
    maxRows: MAX_IMPORT_ROWS,
    fields: [
      required(
        'code',
        'Code',
        'code',
        `cost centre code, cost center code, cost centre number, cost center number, cost centre id, cost center id,
         cost centre, cost center, kostenstelle, number, no, id`,
      ),
      required(
        'name',
        'Name',
        'text',
        'cost centre name, cost center name, cost centre, cost center, title, description, bezeichnung',
      ),
      department,
      optional('budget', 'Budget', 'amount', 'annual budget, yearly budget, budget amount, jahresbudget'),
      active,
    ],
  },
  'exchange-rates': {
    schema: CurrencyParameter.extend(RateInput.shape),
    maxRows: MAX_IMPORT_ROWS,
    fields: [
      required('currency', 'Currency', 'text', `${CURRENCY}, iso code, code`),
      required('rate', 'Rate', 'number', 'exchange rate, fx rate, kurs, wechselkurs, taux'),
    ],
  },
  lines: {
    schema: LineInput,
    maxRows: MAX_LINES,
    fields: [
      required(
        'description',
        'Description',
        'text',
        `item description, product description, product name, item name, name, title, product, item, article,
         bezeichnung, beschreibung, artikel`,
      ),
      required('quantity', 'Quantity', 'number', 'qty, order qty, order quantity, count, menge, anzahl, quantité'),
      optional('unit', 'Unit', 'text', 'uom, unit of measure, einheit, unité'),
      required(
        'estUnitPrice',
        'Unit price',
        'number',
        'estimated unit price, price per unit, price each, unit cost, price, einzelpreis, preis, prix unitaire',
      ),
    ],
  },
};

/** The fields that a record has, in the order of an export. */
export const recordFields = (kind: ImportKind) => SHEET_LAYOUTS[kind].fields.filter(({ use }) => use !== 'part');
