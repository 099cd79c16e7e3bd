import { LANGUAGE_NAMES, msg, type Language, type Message } from '@countersign/messages';
import Big from 'big.js';
import type { Decimal } from '../money/money';
import type { DecimalSeparator } from '../money/typed-number';
import { link } from '../schemas/fields';
import { taxKeyOf } from '../tax-number';
import { referenceKey } from '../text-matching';
import { daysInCell } from './day-cells';
import type { AnyField } from './kinds';
import { numbersIn, unambiguous } from './number-cells';
import type { FieldValue, RowValues } from './schemas';
import { UNCALCULATED, type Cell, type ReadProblem } from './sheet';
import { cellText, meansNothing, tidyText } from './text-cells';
import type { FileWords } from './vocabulary';
import { isUnlimited, readFlag, readLanguage, readPaymentDays, readRoles } from './word-cells';
import type { SheetWords } from './words';

/** Spreadsheets translate these: `#REF!` is `#BEZUG!` in German and `#¡REF!` in Spanish. */
const FORMULA_ERROR = /^#[¡¿]?(N\/[AD]|NV|DIV\/0!|\p{Lu}{3,12}[!?])$/u;
const SHORTENED = /^\d[.,]\d+E\+\d+$/;

export const isMoney = ({ type }: AnyField) => type === 'price' || type === 'amount' || type === 'limit';
export const isNumeric = (field: AnyField) => field.type === 'number' || isMoney(field);

/** What an empty cell gives. Where that is undefined, the field is left alone. */
function emptyValue({ name, type, use }: AnyField): FieldValue | undefined {
  if (type === 'limit') return '0';
  if (type === 'amount' || type === 'terms' || type === 'language') return null;
  return type === 'flag' || type === 'roles' || name === 'currency' || use === 'required' || use === 'extra'
    ? undefined
    : '';
}

type Reading = { value: FieldValue | undefined } | ReadProblem;

function readNumber(cell: Cell, separator: DecimalSeparator | undefined): Reading {
  const [value, other] = numbersIn(cell, separator).sort((a, b) => Number(b) - Number(a));
  if (value === undefined) return { message: msg('field.notANumber') };
  if (other === undefined) return { value };
  return {
    choice: 'decimalMark',
    message: msg('sheetProblem.ambiguousNumber', { text: cellText(cell), larger: value, smaller: unambiguous(other) }),
  };
}

/** A spreadsheet stores 19% as 0.19, so a number below 1 without a sign is taken for a fraction. */
function readPercent(text: string): Decimal | undefined {
  const [, digits, sign] = /^(\d{1,3}(?:[.,]\d{1,20})?) ?(%)?$/.exec(text) ?? [];
  if (!digits) return undefined;
  const number = new Big(digits.replace(',', '.'));
  return (sign || number.gte(1) ? number : number.times(100)).toFixed();
}

function readDay(text: string): Reading {
  const [value, other] = daysInCell(text);
  if (value === undefined) return { message: msg('sheetProblem.notADate') };
  if (other === undefined) return { value };
  return {
    choice: 'dateOrder',
    message: msg('sheetProblem.ambiguousDate', { text, first: value, second: other }),
  };
}

export function readCell(
  field: AnyField,
  cell: Cell,
  separator: DecimalSeparator | undefined,
  words: FileWords,
): Reading {
  const text = cellText(cell);
  const mayBeAName = field.use === 'required' && !isNumeric(field) && text !== '' && text !== 'NULL';
  if (meansNothing(text) && !mayBeAName) return { value: emptyValue(field) };
  if (text.includes('\ufffd')) return { message: msg('sheetProblem.unreadableLetters') };
  if (text === UNCALCULATED) return { message: msg('sheetProblem.formulaWithoutResult') };
  if (FORMULA_ERROR.test(text)) return { message: msg('sheetProblem.formulaFailed') };

  const or = (value: FieldValue | undefined, message: Message) => (value === undefined ? { message } : { value });
  switch (field.type) {
    case 'text':
      return { value: text };
    case 'code':
      return or(SHORTENED.test(text) ? undefined : text, msg('sheetProblem.digitsCutOff'));
    case 'link':
      // A hyperlink's cell often holds only words such as “View”, which must not cost the line.
      return { value: link.safeParse(text).data };
    case 'day':
      return readDay(text);
    case 'terms':
      return or(readPaymentDays(text, words), msg('sheetProblem.notPaymentDays'));
    case 'percent':
      return or(readPercent(text), msg('field.enterPercentage'));
    case 'flag':
      return or(readFlag(text, words), msg('sheetProblem.notAFlag'));
    case 'roles':
      return readRoles(text, words);
    case 'language':
      return { value: readLanguage(text, words) };
    default:
      if (field.type === 'limit' && isUnlimited(text, words)) return { value: null };
      return readNumber(cell, separator);
  }
}

/** A value as an export writes it, which `readCell` reads back. */
export function writeCell(field: AnyField, value: FieldValue | undefined, words: SheetWords): string {
  if (value === null && field.type === 'limit') return words.unlimited;
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return value ? words.yes : words.no;
  if (typeof value === 'string' && field.type === 'percent') return `${words.decimal(value)}%`;
  if (field.type === 'language') return LANGUAGE_NAMES[value as Language];
  if (typeof value === 'string') return isNumeric(field) ? unambiguous(value) : value;
  return words.roles.flatMap(({ role, label }) => (value.includes(role) ? label : [])).join(', ');
}

function comparable(field: AnyField, value: FieldValue | undefined): string {
  if (typeof value !== 'string') return String(value ?? '');
  if (isNumeric(field)) return new Big(value).toFixed();
  const text = tidyText(value);
  if (meansNothing(text)) return '';
  if (field.name === 'taxNumber') return taxKeyOf(text) ?? referenceKey(text);
  return field.type === 'code' ? referenceKey(text) : text;
}

/** A record seen by the names of its sheet's fields. */
export const valuesOf = (record: object) => record as RowValues;

/** The fields in which a row differs from its record. Another spelling of a value, such as 5.0 for 5, is no change. */
export function changedFields(fields: readonly AnyField[], record: RowValues, values: RowValues): string[] {
  const differs = (field: AnyField, value = values[field.name], stored = record[field.name]) =>
    value !== undefined && value !== stored && comparable(field, value) !== comparable(field, stored);
  return fields.filter((field) => differs(field)).map(({ name }) => name);
}

/** A column called "Name" may hold the whole name, or be the other half of "First name" or "Surname". */
export function joinedName({ name, firstName, lastName, secondLastName }: RowValues): string {
  const parts = [name, firstName, lastName, secondLastName].map((part) => String(part ?? ''));
  const [whole = '', first = '', surname = '', second = ''] = parts;
  const last = surname.endsWith(` ${second}`) ? surname : `${surname} ${second}`.trim();
  if (whole && firstName !== undefined && lastName !== undefined) return whole;
  const unlessSaid = (part: string) => (` ${whole.replace(',', ' ')} `.includes(` ${part} `) ? '' : part);
  return [unlessSaid(first), whole, unlessSaid(last)].filter(Boolean).join(' ');
}
