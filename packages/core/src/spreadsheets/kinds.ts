import type { ImportCatalogue, SharedCatalogue } from '@countersign/messages';
import type { z } from 'zod';
import { MAX_CATEGORIES } from '../administration/category-schemas';
import { CurrencyParameter, RateInput } from '../administration/exchange-rate-schemas';
import { checkAdministrator } from '../administration/person-changes';
import { MAX_REVIEW_RULES } from '../administration/review-rule-schemas';
import { UserInput } from '../administration/user-schemas';
import { checkMayEnterBankAccounts } from '../bank-accounts/two-people';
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
  if (kind === 'bank-accounts') return checkMayEnterBankAccounts(person);
  if (isCodingKind(kind)) return checkMayKeepCodingLists(person);
  if (kind !== 'lines') return checkAdministrator(person);
  return holds(person, 'requester') ? undefined : refuse('not_allowed');
}

type ColumnName = keyof SharedCatalogue['sheetColumn'];
type HeaderList = keyof ImportCatalogue['headers'];

export interface SheetField {
  name: ColumnName;
  /** The catalogue has its header under this name. */
  column: ColumnName;
  type:
    | 'text'
    | 'code'
    | 'number'
    | 'price'
    | 'amount'
    | 'limit'
    | 'day'
    | 'terms'
    | 'percent'
    | 'flag'
    | 'roles'
    | 'link'
    | 'language';
  /** A `part` is joined into the name, and an `extra` says what the other columns mean. Neither is exported. */
  use: 'required' | 'optional' | 'part' | 'extra';
  /** The catalogue's lists of other headers that an import recognises, the likeliest first. */
  usualHeaders: HeaderList[];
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
  (name: ColumnName, type: SheetField['type'], ...usualHeaders: HeaderList[]): SheetField => ({
    name,
    column: name,
    type,
    use,
    usualHeaders,
  });
const [required, optional, part] = [fieldFor('required'), fieldFor('optional'), fieldFor('part')];
const extra = fieldFor('extra');

const department = optional('department', 'text', 'department');
const active = optional('active', 'flag', 'active');
const supplierName = required('name', 'text', 'supplierName');
const taxNumber = [optional('taxNumber', 'code', 'taxNumber'), extra('taxCountry', 'text', 'taxCountry')];
const amountsIn = extra('currency', 'text', 'currency');
export const BUDGET = optional('budget', 'amount', 'budget');

export const SHEET_LAYOUTS: Record<ImportKind, SheetLayout> = {
  users: {
    schema: UserInput,
    maxRows: MAX_IMPORT_ROWS,
    fields: [
      required('name', 'text', 'personName'),
      part('firstName', 'text', 'firstName'),
      part('lastName', 'text', 'lastName'),
      extra('secondLastName', 'text', 'secondLastName'),
      required('email', 'text', 'email', 'personEmail'),
      department,
      optional('roles', 'roles', 'roles'),
      optional('approvalLimit', 'limit', 'approvalLimit'),
      optional('currency', 'text', 'limitCurrency', 'currency'),
      optional('phone', 'code', 'phone'),
      active,
    ],
  },
  suppliers: {
    schema: SupplierRow,
    maxRows: MAX_IMPORT_ROWS,
    fields: [
      supplierName,
      ...taxNumber,
      optional('category', 'text', 'supplierCategory'),
      optional('email', 'text', 'email', 'supplierEmail'),
      active,
      optional('street', 'text', 'street'),
      extra('houseNumber', 'code', 'houseNumber'),
      extra('street2', 'text', 'street2'),
      optional('postcode', 'code', 'postcode'),
      optional('town', 'text', 'town'),
      optional('country', 'text', 'country'),
      optional('paymentDays', 'terms', 'paymentDays'),
      optional('creditorNumber', 'code', 'creditorNumber'),
      optional('language', 'language', 'language'),
    ],
  },
  'cost-centres': {
    schema: CostCentreRow,
    maxRows: MAX_IMPORT_ROWS,
    fields: [
      required('code', 'code', 'costCentreCode'),
      required('name', 'text', 'costCentreName'),
      department,
      BUDGET,
      active,
      optional('owner', 'text', 'owner'),
      amountsIn,
      extra('year', 'text', 'year'),
    ],
  },
  'exchange-rates': {
    schema: CurrencyParameter.extend({ ...RateInput.shape, date: field.day().optional() }),
    maxRows: MAX_IMPORT_ROWS,
    fields: [
      required('currency', 'text', 'currency', 'currencyCode'),
      required('rate', 'number', 'rate'),
      extra('date', 'day', 'date'),
      extra('units', 'text', 'units'),
      extra('base', 'text', 'base'),
    ],
  },
  categories: {
    schema: CategoryRow,
    maxRows: MAX_CATEGORIES,
    fields: [
      required('name', 'text', 'categoryName'),
      active,
      optional('ledgerAccount', 'code', 'expenseAccount', 'account'),
    ],
  },
  'review-rules': {
    schema: ReviewRuleRow,
    maxRows: MAX_REVIEW_RULES,
    fields: [
      required('name', 'text', 'ruleName'),
      required('reviewers', 'text', 'reviewers'),
      optional('category', 'text', 'categoryName'),
      optional('costCentre', 'code', 'costCentre'),
      optional('above', 'amount', 'above'),
      amountsIn,
    ],
  },
  'bank-accounts': {
    schema: BankAccountRow,
    maxRows: MAX_IMPORT_ROWS,
    fields: [
      supplierName,
      ...taxNumber,
      required('iban', 'code', 'iban'),
      optional('bic', 'code', 'bic'),
      optional('holder', 'text', 'holder'),
    ],
  },
  'ledger-accounts': {
    schema: LedgerAccountInput,
    maxRows: MAX_LEDGER_ACCOUNTS,
    fields: [required('code', 'code', 'account', 'number'), required('name', 'text', 'accountName'), active],
  },
  'tax-codes': {
    schema: TaxCodeInput,
    maxRows: MAX_TAX_CODES,
    fields: [
      required('code', 'code', 'taxCode'),
      required('name', 'text', 'taxName'),
      { ...required('rate', 'percent', 'taxRate'), column: 'taxRate' },
      optional('reverseCharge', 'flag', 'reverseCharge'),
      optional('taxAccount', 'code', 'taxAccount', 'account'),
      active,
    ],
  },
  'creditor-numbers': {
    schema: CreditorNumberRow,
    maxRows: MAX_IMPORT_ROWS,
    fields: [
      supplierName,
      ...taxNumber,
      required('creditorNumber', 'code', 'creditorNumber', 'supplierNumber', 'account'),
    ],
  },
  lines: {
    schema: LineInput,
    maxRows: MAX_LINES,
    fields: [
      required('description', 'text', 'description'),
      required('quantity', 'number', 'quantity'),
      optional('unit', 'text', 'unit'),
      required('estUnitPrice', 'price', 'estUnitPrice'),
      optional('link', 'link', 'link'),
      amountsIn,
      extra('discount', 'text', 'discount'),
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
