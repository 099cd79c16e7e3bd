import type { SharedCatalogue } from '@countersign/messages';
import type { z } from 'zod';
import { MAX_CATEGORIES } from '../administration/category-schemas';
import { CurrencyParameter, RateInput } from '../administration/exchange-rate-schemas';
import { checkAdministrator } from '../administration/person-changes';
import { MAX_REVIEW_RULES } from '../administration/review-rule-schemas';
import { UserInput } from '../administration/user-schemas';
import { checkEntersAccounts } from '../bank-accounts/two-people';
import { checkMayKeepCodingLists } from '../coding/access';
import { LedgerAccountInput, MAX_LEDGER_ACCOUNTS, MAX_TAX_CODES, TaxCodeInput } from '../coding/schemas';
import { MAX_LINES } from '../model/action-inputs';
import { holds, type Person } from '../people/person';
import { refuse, type CheckResult } from '../refusal';
import { LineInput } from '../requests/request-validation';
import * as field from '../schemas/fields';
import { BankAccountRow } from './bank-account-rows';
import { CategoryRow, CostCentreRow, ReviewRuleRow } from './review-rows';
import { CreditorNumberRow, SupplierRow } from './supplier-rows';

/** The lists that finance imports and exports too. */
export const CODING_KINDS = ['ledger-accounts', 'tax-codes', 'creditor-numbers'] as const;
export const isCodingKind = (kind: string) => CODING_KINDS.some((each) => each === kind);

/** The lists that administrators import and export. */
export const LIST_KINDS = [
  'users',
  'suppliers',
  'cost-centres',
  'exchange-rates',
  'categories',
  'review-rules',
  'bank-accounts',
  ...CODING_KINDS,
] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export const IMPORT_KINDS = [...LIST_KINDS, 'lines'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const MAX_IMPORT_ROWS = 50_000;

export function checkImporter(person: Person, kind: ImportKind): CheckResult {
  if (kind === 'bank-accounts') return checkEntersAccounts(person);
  if (isCodingKind(kind)) return checkMayKeepCodingLists(person);
  if (kind !== 'lines') return checkAdministrator(person);
  return holds(person, 'requester') ? undefined : refuse('not_allowed');
}

export interface SheetField {
  /** The catalogue has its header under this name. */
  name: keyof SharedCatalogue['sheetColumn'];
  type:
    'text' | 'code' | 'number' | 'price' | 'amount' | 'limit' | 'day' | 'terms' | 'percent' | 'flag' | 'roles' | 'link';
  /** A `part` is joined into the name, and an `extra` says what the other columns mean. Neither is exported. */
  use: 'required' | 'optional' | 'part' | 'extra';
  /** Other headers that an import recognises, the likeliest first. */
  aliases: string[];
}

/** A field of a layout, or the budget of a further year. */
export type AnyField = Omit<SheetField, 'name'> & { name: string };

export interface SheetLayout {
  fields: SheetField[];
  /** The same schema that checks an edit. */
  schema: z.ZodType<object>;
  maxRows: number;
}

const fieldFor =
  (use: SheetField['use']) =>
  (name: SheetField['name'], type: SheetField['type'], aliases: string): SheetField => ({
    name,
    type,
    use,
    aliases: aliases.split(','),
  });
const [required, optional, part] = [fieldFor('required'), fieldFor('optional'), fieldFor('part')];
const extra = fieldFor('extra');

const EMAIL = 'e-mail address, work email, business email, primary email, mail, e-mail-adresse, courriel';
const CURRENCY = 'currency code, ccy, curr, crcy, währung, devise, moneda, valuta, waluta';
const department = optional('department', 'text', 'dept, department name, division, team, abteilung');
const active = optional('active', 'flag', 'activated, is active, enabled, account enabled, status, aktiv');
const supplierName = required(
  'name',
  'text',
  `supplier name, vendor name, company name, business name, legal name, supplier, vendor, company, organisation,
   organization, display name, lieferant, firma, fournisseur`,
);
const taxNumber = optional(
  'taxNumber',
  'code',
  `tax id, tax no, vat number, vat id, vat no, vat registration number, vat reg no, vat, tin, ein, abn, gstin,
   ust-idnr, ust-id, steuernummer`,
);
const amountsIn = extra('currency', 'text', CURRENCY);
export const BUDGET = optional('budget', 'amount', 'annual budget, yearly budget, budget amount, jahresbudget');

const CREDITOR = 'creditor no, creditor account, kreditorennummer, kreditorennr, kreditorenkonto, compte auxiliaire';
const ACCOUNT = `account number, account no, account code, ledger account, gl account, nominal code, account, sachkonto,
  kontonummer, konto, numéro de compte, compte, cuenta`;

export const SHEET_LAYOUTS: Record<ImportKind, SheetLayout> = {
  users: {
    schema: UserInput,
    maxRows: MAX_IMPORT_ROWS,
    fields: [
      required('name', 'text', 'full name, display name, employee name, staff name, employee, person'),
      part('firstName', 'text', 'given name, forename, first, vorname, prénom'),
      part('lastName', 'text', 'surname, family name, last, nachname, nom'),
      required('email', 'text', `${EMAIL}, company email, user principal name`),
      department,
      optional('roles', 'roles', 'role, rollen, rolle'),
      optional('approvalLimit', 'limit', 'limit, spending limit, signing limit, freigabelimit'),
      optional('currency', 'text', `limit currency, ${CURRENCY}`),
      optional('phone', 'code', 'mobile, mobile phone, mobile number, phone number, telephone, tel, telefon'),
      active,
    ],
  },
  suppliers: {
    schema: SupplierRow,
    maxRows: MAX_IMPORT_ROWS,
    fields: [
      supplierName,
      taxNumber,
      optional('category', 'text', 'supplier category, supplier group, group, industry, kategorie'),
      optional('email', 'text', `${EMAIL}, order email, contact email`),
      active,
      optional(
        'street',
        'text',
        `street address, street and number, street name, street 1, address line 1, address 1, po address line 1,
         billing street, billing address, postal address, address, straße, straße und hausnummer, straße hausnummer,
         straße nr, str, anschrift, adresse, rue, calle, dirección, straat`,
      ),
      extra(
        'houseNumber',
        'code',
        'house no, street number, street no, building number, hausnummer, hausnr, huisnummer',
      ),
      extra(
        'street2',
        'text',
        'address 2, street address 2, po address line 2, billing street 2, adresszusatz, adresse 2',
      ),
      optional(
        'postcode',
        'code',
        `postal code, zip, zip code, zip/postal code, po postal code, billing zip, billing postal code, plz, postleitzahl,
         code postal, código postal`,
      ),
      optional('town', 'text', 'city, town/city, city/town, po city, billing city, ort, stadt, ville, ciudad, plaats'),
      optional(
        'country',
        'text',
        'country/region, country code, country/region code, po country, billing country, land, pays, país',
      ),
      optional(
        'paymentDays',
        'terms',
        `net days, due days, credit days, days to pay, payment terms, payment term, terms of payment, terms, zahlungsziel,
         zahlungsfrist, zahlungsbedingungen, délai de paiement, plazo de pago, betalingstermijn`,
      ),
      optional('creditorNumber', 'code', CREDITOR),
    ],
  },
  'cost-centres': {
    schema: CostCentreRow,
    maxRows: MAX_IMPORT_ROWS,
    fields: [
      required(
        'code',
        'code',
        `cost centre code, cost center code, cost centre number, cost center number, cost centre id, cost center id,
         cost centre, cost center, kostenstelle, number, no, id`,
      ),
      required(
        'name',
        'text',
        'cost centre name, cost center name, cost centre, cost center, title, description, bezeichnung',
      ),
      department,
      BUDGET,
      active,
      optional(
        'owner',
        'text',
        `owner email, owner e-mail address, budget owner, cost centre owner, cost center owner, budget holder, owner name,
         person responsible, responsible, kostenstellenverantwortlicher, verantwortlicher, verantwortlich, responsable`,
      ),
      amountsIn,
      extra('year', 'text', 'budget year, financial year, fiscal year, fy, jahr, geschäftsjahr, exercice'),
    ],
  },
  'exchange-rates': {
    schema: CurrencyParameter.extend({ ...RateInput.shape, date: field.day().optional() }),
    maxRows: MAX_IMPORT_ROWS,
    fields: [
      required('currency', 'text', `${CURRENCY}, iso code, code`),
      required('rate', 'number', 'exchange rate, fx rate, kurs, wechselkurs, taux'),
      extra(
        'date',
        'day',
        'rate date, as of, as at, valid from, effective date, start date, updated, last updated, day, datum',
      ),
      extra('units', 'text', 'unit, per, nominal, amount, quantity, multiplier, factor, einheit, einheiten'),
      extra('base', 'text', 'base currency, from currency, basiswährung'),
    ],
  },
  categories: {
    schema: CategoryRow,
    maxRows: MAX_CATEGORIES,
    fields: [
      required(
        'name',
        'text',
        'category name, category, spend category, product category, commodity, warengruppe, kategorie, catégorie, categoría',
      ),
      active,
      optional('ledgerAccount', 'code', `expense account, aufwandskonto, ${ACCOUNT}`),
    ],
  },
  'review-rules': {
    schema: ReviewRuleRow,
    maxRows: MAX_REVIEW_RULES,
    fields: [
      required('name', 'text', 'rule name, rule, review, team, regel, règle, regla'),
      required('reviewers', 'text', 'reviewer, reviewed by, reviewer emails, approvers, approver, prüfer'),
      optional('category', 'text', 'category name, spend category, warengruppe, kategorie, catégorie, categoría'),
      optional('costCentre', 'code', 'cost centre code, cost center code, cost center, kostenstelle'),
      optional('above', 'amount', 'above amount, threshold, over, more than, amount, limit, wertgrenze, betrag'),
      amountsIn,
    ],
  },
  'bank-accounts': {
    schema: BankAccountRow,
    maxRows: MAX_IMPORT_ROWS,
    fields: [
      supplierName,
      taxNumber,
      required(
        'iban',
        'code',
        'iban number, iban no, iban code, bank account, bank account number, account number, bankverbindung, cuenta bancaria',
      ),
      optional('bic', 'code', 'swift, swift code, bic code, swift/bic, bic/swift, swift-bic'),
      optional(
        'holder',
        'text',
        `holder, account holder name, account name, bank account name, beneficiary, beneficiary name, payee, kontoinhaber,
         zahlungsempfänger, titulaire, titular`,
      ),
    ],
  },
  'ledger-accounts': {
    schema: LedgerAccountInput,
    maxRows: MAX_LEDGER_ACCOUNTS,
    fields: [
      required('code', 'code', `${ACCOUNT}, number, no, nr, nummer, numéro, número`),
      required(
        'name',
        'text',
        `account name, title, description, account, kontobezeichnung, kontenbeschriftung, beschriftung, bezeichnung,
         libellé, intitulé, nombre, descripción`,
      ),
      active,
    ],
  },
  'tax-codes': {
    schema: TaxCodeInput,
    maxRows: MAX_TAX_CODES,
    fields: [
      required(
        'code',
        'code',
        'tax code, vat code, tax key, steuerschlüssel, bu-schlüssel, steuercode, code tva, código',
      ),
      required('name', 'text', 'tax name, description, title, bezeichnung, libellé, nombre, descripción'),
      required('rate', 'percent', 'tax rate, vat rate, percentage, percent, steuersatz, satz, prozent, taux, tipo'),
      optional('reverseCharge', 'flag', 'is reverse charge, autoliquidation, inversión del sujeto pasivo'),
      optional('taxAccount', 'code', `vat account, input tax account, vorsteuerkonto, steuerkonto, ${ACCOUNT}`),
      active,
    ],
  },
  'creditor-numbers': {
    schema: CreditorNumberRow,
    maxRows: MAX_IMPORT_ROWS,
    fields: [
      supplierName,
      taxNumber,
      required(
        'creditorNumber',
        'code',
        `${CREDITOR}, kreditor, supplier number, vendor number, vendor no, ${ACCOUNT}`,
      ),
    ],
  },
  lines: {
    schema: LineInput,
    maxRows: MAX_LINES,
    fields: [
      required(
        'description',
        'text',
        `item description, product description, product name, item name, name, title, product, item, article,
         bezeichnung, beschreibung, artikel`,
      ),
      required('quantity', 'number', 'qty, order qty, order quantity, count, menge, anzahl, quantité'),
      optional('unit', 'text', 'uom, unit of measure, einheit, unité'),
      required(
        'estUnitPrice',
        'price',
        `unit price, estimated unit price, price per unit, price each, unit cost, cost each, einzelpreis, stückpreis, prix unitaire,
         price, preis, each`,
      ),
      optional(
        'link',
        'link',
        'url, product link, product url, item link, item url, product page, web link, hyperlink',
      ),
      amountsIn,
      extra('discount', 'text', 'disc, discount percent, discount amount, line discount, rebate, rabatt, remise'),
    ],
  },
};

/** The fields that a record has, in the order of an export. */
export const recordFields = (kind: ImportKind) =>
  SHEET_LAYOUTS[kind].fields.filter(({ use }) => use === 'required' || use === 'optional');

/** A company that codes no invoices is not shown coding's columns in its other lists. An import still reads them. */
export const shownFields = (kind: ImportKind, codesInvoices: boolean) =>
  recordFields(kind).filter(
    ({ name }) => codesInvoices || isCodingKind(kind) || (name !== 'creditorNumber' && name !== 'ledgerAccount'),
  );

/** The fields that a person can match. An extra one shows only if the file has it, or the person has left it out. */
export const matchableFields = (kind: ImportKind, columns: object) =>
  SHEET_LAYOUTS[kind].fields.filter(({ name, use }) => use !== 'extra' || name in columns);
