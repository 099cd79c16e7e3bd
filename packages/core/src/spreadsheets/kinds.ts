import type { z } from 'zod';
import { CostCentreInput, CurrencyParameter, RateInput } from '../administration/company-schemas';
import { checkAdministrator } from '../administration/person-changes';
import { UserInput } from '../administration/user-schemas';
import { MAX_LINES } from '../model/action-inputs';
import { SupplierInput } from '../model/supplier';
import { holds, type Person } from '../people/person';
import { refuse, type CheckResult } from '../refusal';
import { LineInput } from '../requests/schemas';
import * as field from '../schemas/fields';

/** The lists that administrators import and export. */
export const LIST_KINDS = ['users', 'suppliers', 'cost-centres', 'exchange-rates'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export const IMPORT_KINDS = [...LIST_KINDS, 'lines'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const MAX_IMPORT_ROWS = 50_000;

export function checkImporter(person: Person, kind: ImportKind): CheckResult {
  if (kind !== 'lines') return checkAdministrator(person);
  return holds(person, 'requester') ? undefined : refuse('not_allowed');
}

export interface SheetField {
  name: string;
  /** Its header in exports and templates. */
  label: string;
  type: 'text' | 'code' | 'number' | 'price' | 'amount' | 'limit' | 'day' | 'flag' | 'roles';
  /** A `part` is joined into the name, and an `extra` says what the other columns mean. Neither is exported. */
  use: 'required' | 'optional' | 'part' | 'extra';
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
const extra = fieldFor('extra');

const EMAIL = 'work email, business email, primary email, mail, e-mail-adresse, courriel';
const CURRENCY = 'currency code, ccy, curr, crcy, währung, devise, moneda, valuta, waluta';
const department = optional('department', 'Department', 'text', 'dept, department name, division, team, abteilung');
const active = optional('active', 'Active', 'flag', 'activated, is active, enabled, account enabled, status, aktiv');
const amountsIn = extra('currency', 'Currency', 'text', CURRENCY);
export const BUDGET = optional(
  'budget',
  'Budget',
  'amount',
  'annual budget, yearly budget, budget amount, jahresbudget',
);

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
      BUDGET,
      active,
      amountsIn,
      extra('year', 'Year', 'text', 'budget year, financial year, fiscal year, fy, jahr, geschäftsjahr, exercice'),
    ],
  },
  'exchange-rates': {
    schema: CurrencyParameter.extend({ ...RateInput.shape, date: field.day().optional() }),
    maxRows: MAX_IMPORT_ROWS,
    fields: [
      required('currency', 'Currency', 'text', `${CURRENCY}, iso code, code`),
      required('rate', 'Rate', 'number', 'exchange rate, fx rate, kurs, wechselkurs, taux'),
      extra(
        'date',
        'Date',
        'day',
        'rate date, as of, as at, valid from, effective date, start date, updated, last updated, day, datum',
      ),
      extra('units', 'Units', 'text', 'unit, per, nominal, amount, quantity, multiplier, factor, einheit, einheiten'),
      extra('base', 'Base currency', 'text', 'base, from currency, basiswährung'),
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
        'price',
        `estimated unit price, price per unit, price each, unit cost, cost each, einzelpreis, stückpreis, prix unitaire,
         price, preis, each`,
      ),
      amountsIn,
      extra(
        'discount',
        'Discount',
        'text',
        'disc, discount percent, discount amount, line discount, rebate, rabatt, remise',
      ),
    ],
  },
};

/** The fields that a record has, in the order of an export. */
export const recordFields = (kind: ImportKind) =>
  SHEET_LAYOUTS[kind].fields.filter(({ use }) => use === 'required' || use === 'optional');

/** The fields that a person can match. An extra one shows only if the file has it, or the person has left it out. */
export const matchableFields = (kind: ImportKind, columns: object) =>
  SHEET_LAYOUTS[kind].fields.filter(({ name, use }) => use !== 'extra' || name in columns);
