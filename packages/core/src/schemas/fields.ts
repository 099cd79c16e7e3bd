import { fieldError, LANGUAGES, toFieldError } from '@countersign/messages';
import Big from 'big.js';
import * as z from 'zod';
import { isCurrency } from '../money/currency';
import { FINE_DECIMALS } from '../money/format';
import { amountProblem, type Decimal } from '../money/money';

function trimmedText(max: number, missing: string, tidy: (text: string) => string) {
  return z
    .string({ error: ({ input }) => (input === undefined || input === null ? missing : fieldError('field.notText')) })
    .overwrite(tidy)
    .trim()
    .max(max, fieldError('field.tooLong', { max }))
    .refine((text) => !/[^\P{Cc}\n\t]/u.test(text), fieldError('field.controlCharacters'));
}

/** One line of text. Pasted line breaks and tabs become spaces. */
export const line = (max: number, missing = fieldError('field.required')) =>
  trimmedText(max, missing, (text) => text.replace(/[\t\r\n]+/g, ' '));

export const requiredLine = (max: number, missing: string) => line(max, missing).min(1, missing);

export const paragraph = (max = 2000) =>
  trimmedText(max, fieldError('field.required'), (text) => text.replace(/\r\n?/g, '\n'));

/** Null or empty text clears a field; leaving it out leaves it alone. */
export const clearable = (text: z.ZodString) =>
  text
    .nullable()
    .transform((value) => value || null)
    .optional();

export const id = (missing = fieldError('field.notAnId')) => z.guid(missing).toLowerCase();

export const day = (missing = fieldError('field.chooseDate')) =>
  z.iso
    .date({ error: ({ input }) => (input ? fieldError('field.notADate') : missing), abort: true })
    .refine((value) => value >= '2000' && value < '2200', fieldError('field.checkYear'));

export const currency = z
  .string(fieldError('field.chooseCurrency'))
  .trim()
  .toUpperCase()
  .refine(isCurrency, fieldError('field.notACurrency'));

/** A browser's rule also takes `bea@example`, which is nearly always an address cut short, and no code would reach it. */
const isAddress = (text: string) => z.regexes.html5Email.test(text) && /@.+\./.test(text);

export const email = requiredLine(254, fieldError('field.enterEmail'))
  .toLowerCase()
  .refine((value) => value === '' || isAddress(value), fieldError('field.notAnEmail'));

/** A web page's address. People often leave out the `https://`. No other scheme passes, since the link will be opened. */
export const link = clearable(
  line(2000)
    .overwrite((text) => (text === '' || /^[a-z][a-z\d+-]*:/i.test(text) ? text : `https://${text}`))
    .refine((text) => text === '' || z.httpUrl().safeParse(text).success, fieldError('field.notALink')),
);

/** Counts before it checks any item, so that an oversized list is refused at once. */
export const list = <Item extends z.ZodType>(item: Item, max: number, messages: { missing: string; tooMany: string }) =>
  z.array(z.custom<z.input<Item>>(), messages.missing).max(max, messages.tooMany).pipe(z.array(item));

export const flag = z.boolean(fieldError('field.notAFlag'));

export const version = z
  .int(fieldError('field.sendVersion'))
  .min(0)
  .max(2 ** 31 - 1);

const YEAR = fieldError('field.year');

/** A financial year goes by the calendar year in which it starts. */
export const year = z.int(YEAR).min(2000, YEAR).max(2198, YEAR);
export const yearInQuery = z.coerce.number(YEAR).pipe(year);

const DECIMAL = /^-?\d{1,30}(\.\d{1,30})?$/;

/** Takes a string or a number, and gives the shortest exact spelling. */
export const decimal = (missing: string) =>
  z.union([z.string(), z.number()], missing).transform((value, context): Decimal => {
    const text = typeof value === 'number' ? new Big(value).toFixed() : value.trim();
    if (DECIMAL.test(text)) return new Big(text).toFixed();
    context.issues.push({
      code: 'custom',
      input: value,
      message: text === '' ? missing : fieldError('field.notANumber'),
    });
    return z.NEVER;
  });

export const positive = (missing: string) =>
  decimal(missing).refine((value) => Number(value) > 0, fieldError('field.notPositive'));

export const notNegative = (missing: string) =>
  decimal(missing).refine((value) => Number(value) >= 0, fieldError('field.negative'));

export const notZero = (missing: string) =>
  decimal(missing).refine((value) => Number(value) !== 0, fieldError('field.zeroAmount'));

/** For quantities, unit prices and rates, which are finer than amounts. */
export const fine = (number: ReturnType<typeof decimal>, decimals = FINE_DECIMALS) =>
  number
    .refine((value) => new Big(value).round(decimals).eq(value), fieldError('field.tooManyDecimals', { decimals }))
    .refine((value) => new Big(value).lt(1e12), fieldError('field.numberTooLarge'));

export const percent = fine(notNegative(fieldError('field.enterPercentage')), 2).refine(
  (value) => Number(value) <= 100,
  fieldError('field.aboveHundred'),
);

/** Checks that these amounts are valid in the object's `currency`. For example, yen have no decimals. */
export function amountsInCurrency<Field extends string>(...fields: Field[]) {
  return (value: { currency?: string } & Partial<Record<Field, Decimal | null>>, context: z.RefinementCtx) => {
    if (!value.currency || !isCurrency(value.currency)) return;
    for (const field of fields) {
      const amount = value[field];
      const message = amount ? amountProblem(amount, value.currency) : undefined;
      if (message) context.addIssue({ code: 'custom', path: [field], message: toFieldError(message) });
    }
  };
}

export const language = z.enum(LANGUAGES, fieldError('field.useOneOf', { values: LANGUAGES }));
