import { role as ROLE_NAMES } from '@countersign/messages/en/shared';
import Big from 'big.js';
import type { DecimalSeparator } from '../money/typed-number';
import { ROLES } from '../people/person';
import { taxKeyOf } from '../tax-number';
import { referenceKey } from '../text';
import { daysIn } from './day-cells';
import type { SheetField } from './kinds';
import { numbersIn, unmistakable } from './number-cells';
import type { FieldValue, RowValues } from './schemas';
import { UNCALCULATED, type Cell, type Fault } from './sheet';
import { cellText, meansNothing, readFlag, readRoles, tidyText } from './text-cells';

export const UNLIMITED = /^(unlimited|∞|unbegrenzt|illimitée?)$/i;
const FORMULA_ERROR = /^#(N\/A|NV|DIV\/0!|[A-Z]{3,8}[!?])$/;
const SHORTENED = /^\d[.,]\d+E\+\d+$/;

export const isMoney = ({ type }: SheetField) => type === 'price' || type === 'amount' || type === 'limit';
export const isNumeric = (field: SheetField) => field.type === 'number' || isMoney(field);

/** What an empty cell gives. Where that is undefined, the field is left alone. */
function emptyValue({ name, type, use }: SheetField): FieldValue | undefined {
  if (type === 'limit') return '0';
  if (type === 'amount') return null;
  return type === 'flag' || type === 'roles' || name === 'currency' || use === 'required' || use === 'extra'
    ? undefined
    : '';
}

type Reading = { value: FieldValue | undefined } | Fault;

function readNumber(cell: Cell, separator: DecimalSeparator | undefined): Reading {
  const [value, other] = numbersIn(cell, separator).sort((a, b) => Number(b) - Number(a));
  if (value === undefined) return { message: 'This is not a number' };
  if (other === undefined) return { value };
  return {
    choice: 'decimalMark',
    message: `${cellText(cell)} could be read two ways, with a thousands or a decimal separator. Choose the decimal mark, or write ${value} or ${unmistakable(other)}`,
  };
}

function readDay(text: string): Reading {
  const [value, other] = daysIn(text);
  if (value === undefined) return { message: 'Write this date as YYYY-MM-DD' };
  if (other === undefined) return { value };
  return {
    choice: 'dateOrder',
    message: `${text} could be read two ways. Choose the order of day and month, or write ${value} or ${other}`,
  };
}

export function readCell(field: SheetField, cell: Cell, separator: DecimalSeparator | undefined): Reading {
  const text = cellText(cell);
  const mayBeAName = field.use === 'required' && !isNumeric(field) && text !== '' && text !== 'NULL';
  if (meansNothing(text) && !mayBeAName) return { value: emptyValue(field) };
  if (text.includes('\ufffd'))
    return { message: 'Some letters could not be read. Save the file as XLSX or as CSV UTF-8' };
  if (text === UNCALCULATED)
    return { message: 'This formula has no saved result. Open the file in a spreadsheet program and save it again' };
  if (FORMULA_ERROR.test(text)) return { message: 'A formula has failed here. Correct or clear the cell' };

  const or = (value: FieldValue | undefined, message: string) => (value === undefined ? { message } : { value });
  switch (field.type) {
    case 'text':
      return { value: text };
    case 'code':
      return or(SHORTENED.test(text) ? undefined : text, 'A spreadsheet has cut digits off. Format the column as text');
    case 'day':
      return readDay(text);
    case 'flag':
      return or(readFlag(text), 'Use Yes or No');
    case 'roles':
      return or(readRoles(text), `Use these roles: ${Object.values(ROLE_NAMES).join(', ')}`);
    default:
      return field.type === 'limit' && UNLIMITED.test(text) ? { value: null } : readNumber(cell, separator);
  }
}

/** A value as an export writes it, which `readCell` reads back. */
export function writeCell(field: SheetField, value: FieldValue | undefined): string {
  if (value === null && field.type === 'limit') return 'Unlimited';
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'string') return isNumeric(field) ? unmistakable(value) : value;
  return ROLES.flatMap((role) => (value.includes(role) ? ROLE_NAMES[role] : [])).join(', ');
}

function comparable(field: SheetField, value: FieldValue | undefined): string {
  if (typeof value !== 'string') return String(value ?? '');
  if (isNumeric(field)) return new Big(value).toFixed();
  const text = tidyText(value);
  if (meansNothing(text)) return '';
  if (field.name === 'taxNumber') return taxKeyOf(text) ?? referenceKey(text);
  return field.type === 'code' ? referenceKey(text) : text;
}

/** A record seen by the names of its sheet's fields. */
export const valuesOf = (record: object) => record as RowValues;

/** The names of the fields in which a row says something else than its record. Another spelling of the same is no change. */
export function changedFields(fields: readonly SheetField[], record: RowValues, values: RowValues): string[] {
  const differs = (field: SheetField, value = values[field.name], stored = record[field.name]) =>
    value !== undefined && value !== stored && comparable(field, value) !== comparable(field, stored);
  return fields.filter((field) => differs(field)).map(({ name }) => name);
}

/** A column called "Name" may hold the whole name, or be the other half of "First name" or "Surname". */
export function joinedName({ name, firstName, lastName }: RowValues): string {
  const [whole = '', first = '', last = ''] = [name, firstName, lastName].map((part) => String(part ?? ''));
  if (whole && firstName !== undefined && lastName !== undefined) return whole;
  const unlessSaid = (part: string) => (` ${whole.replace(',', ' ')} `.includes(` ${part} `) ? '' : part);
  return [unlessSaid(first), whole, unlessSaid(last)].filter(Boolean).join(' ');
}
