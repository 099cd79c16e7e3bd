import type { Day } from '../calendar';
import { isCurrency } from '../money/currency';
import { normalIban } from '../money/iban';
import { money, type Money } from '../money/money';
import type { StatedAmount, StatedEntry, StatedFile, StatedMessage, StatedStatement } from './stated-statement';

export type Direction = 'out' | 'in';

export interface StatementEntry {
  direction: Direction;
  /** Otherwise the bank has only announced it. */
  booked: boolean;
  bookedOn: Day;
  amount: Money;
  stated: StatedEntry;
}

/** A statement or a notification of one account, or one page of it. */
export interface Statement {
  source: keyof StatedFile;
  id: string;
  account: string;
  page: number;
  isLastPage: boolean;
  /** Its opening balance and its entries do not give its closing balance. */
  isUnbalanced: boolean;
  entries: StatementEntry[];
  /** How many entries lack an amount, a direction or a day that can be read. */
  unreadable: number;
}

const DIRECTIONS: Partial<Record<string, Direction>> = { DBIT: 'out', CRDT: 'in' };

export const directionOf = ({ direction = '' }: { direction?: string }) => DIRECTIONS[direction.toUpperCase()];

export const isTrue = (text = '') => /^(true|1)$/i.test(text);

export function moneyOf({ value = '', currency }: StatedAmount = {}, usual = ''): Money | undefined {
  const code = (currency ?? usual).toUpperCase();
  const digits = /^[+-]?(\d{1,13}(?:\.\d{0,18})?|\.\d{1,18})$/.exec(value)?.[1];
  return digits !== undefined && isCurrency(code) ? money(digits, code) : undefined;
}

/** The day as the bank wrote it, whatever time and zone follow. */
function bankDayOf(text = ''): Day | undefined {
  const day = text.slice(0, 10);
  const time = /^\d{4}-\d\d-\d\d$/.test(day) ? Date.parse(day) : NaN;
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(day) ? day : undefined;
}

/** Some banks state an account by its national number, and some add the currency to the IBAN. */
export function isSameAccount(stated: string, iban: string): boolean {
  const number = stated.replace(/^0+/, '');
  return stated.startsWith(iban) || (number.length >= 5 && iban.endsWith(number));
}

const signed = (direction: Direction | undefined, { minor }: Money) => (direction === 'out' ? -minor : minor);

function isUnbalanced({ balances, currency }: StatedStatement, entries: readonly StatementEntry[]): boolean {
  const [opening, closing] = [['OPBD', 'PRCD'], ['CLBD']].map((types) => {
    const balance = balances.find(({ type = '' }) => types.includes(type));
    const amount = moneyOf(balance, currency);
    return balance && amount && signed(directionOf(balance), amount);
  });
  if (opening === undefined || closing === undefined) return false;
  const booked = entries.filter((entry) => entry.booked);
  return booked.reduce((total, { direction, amount }) => total + signed(direction, amount), opening) !== closing;
}

function toStatement(source: Statement['source'], message: StatedMessage, statement: StatedStatement): Statement {
  const createdOn = bankDayOf(statement.createdAt ?? message.createdAt);
  const entries = statement.entries.flatMap((stated): StatementEntry | [] => {
    const direction = directionOf(stated);
    const amount = moneyOf(stated.amount[0], statement.currency);
    const day = stated.bookedOn ?? stated.valueOn;
    const bookedOn = day === undefined ? createdOn : bankDayOf(day);
    if (!direction || !amount || !bookedOn) return [];
    return { direction, booked: stated.status?.toUpperCase() === 'BOOK', bookedOn, amount, stated };
  });
  const paged = statement.page === undefined ? message : statement;
  const page = Number(paged.page) || 1;
  const isLastPage = isTrue(paged.lastPage ?? 'true');
  return {
    source,
    id: statement.id ?? '',
    account: normalIban(statement.account ?? ''),
    page,
    isLastPage,
    isUnbalanced: page === 1 && isLastPage && isUnbalanced(statement, entries),
    entries,
    unreadable: statement.entries.length - entries.length,
  };
}

export function statementsIn(file: StatedFile): Statement[] {
  return (['camt053', 'camt054'] as const).flatMap((source) =>
    file[source].flatMap((message) => message.statements.map((statement) => toStatement(source, message, statement))),
  );
}
