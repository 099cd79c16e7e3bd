import { groupBy } from '../collections';
import { totalMinor } from '../money/money';
import type { StatedDetail } from './stated-statement';
import type { Statement, StatementEntry } from './statements';

export interface AccountEntry extends StatementEntry {
  statement: Statement;
  /** A camt.053 shows it, whichever file it was taken from. */
  onStatement: boolean;
}

const keyOf = ({ statement, direction, booked, bookedOn, amount }: AccountEntry, minor = amount.minor) =>
  [statement.account, direction, booked, bookedOn, amount.currency, minor].join(' ');

const differ = (one?: string, other?: string) => one !== undefined && other !== undefined && one !== other;

const saysTheSame = (one: StatementEntry, other: StatementEntry) =>
  JSON.stringify(one.stated) === JSON.stringify(other.stated);

const sharesReference = ({ stated: { bankReference } }: StatementEntry, other: StatementEntry) =>
  bankReference !== undefined && bankReference === other.stated.bankReference;

/** For two entries of different statements, with the same account, day and amount. */
function isSameMovement(one: AccountEntry, other: AccountEntry): boolean {
  const [first, second] = [one.statement, other.statement];
  if (first.source === second.source)
    return (
      sharesReference(one, other) || (first.id === second.id && first.page === second.page && saysTheSame(one, other))
    );
  const [[detail], [otherDetail]] = [one.stated.details, other.stated.details];
  return (
    sharesReference(one, other) ||
    !(['endToEndId', 'creditorIban', 'debtorIban'] as const).some((name) => differ(detail?.[name], otherDetail?.[name]))
  );
}

/** Pages each carry some of a batch's details. A notification carries all of them. */
function joinedDetails(earlier: AccountEntry, later: AccountEntry): StatedDetail[] {
  const [known, more] = [earlier.stated.details, later.stated.details];
  const [first, second] = [earlier.statement, later.statement];
  if (first.source === second.source && first.page !== second.page && !saysTheSame(earlier, later))
    return [...known, ...more];
  return more.length > known.length || (more.length === known.length && second.source === 'camt054') ? more : known;
}

/** A statement may book one sum for what a notification lists as entries of their own. */
function withoutListedSums(entries: readonly AccountEntry[]): AccountEntry[] {
  const notified = entries.filter(({ statement }) => statement.source === 'camt054');
  const listed = new Map(
    [...groupBy(notified, ({ statement }) => statement).values()]
      .flatMap((ofOne) => [...groupBy(ofOne, (entry) => keyOf(entry, 0)).values()])
      .filter((parts) => parts.length > 1)
      .map((parts) => [keyOf(parts[0], totalMinor(parts)), parts] as const),
  );
  const isSum = ({ statement, stated, direction }: AccountEntry) =>
    statement.source === 'camt053' &&
    stated.details.every(({ creditorIban, debtorIban }) => !(direction === 'out' ? creditorIban : debtorIban));
  return entries.filter((entry) => {
    if (listed.size === 0 || !isSum(entry)) return true;
    for (const part of listed.get(keyOf(entry)) ?? []) part.onStatement = true;
    return !listed.delete(keyOf(entry));
  });
}

/** The entries of all statements in order, with each movement of money once, however many of them show it. */
export function distinctEntries(statements: readonly Statement[]): AccountEntry[] {
  const distinct: AccountEntry[] = [];
  const earlier = new Map<string, AccountEntry[]>();
  for (const statement of statements) {
    const unpaired = new Map<string, Set<AccountEntry>>();
    const added: AccountEntry[] = [];
    const onStatement = statement.source === 'camt053';
    for (const entry of statement.entries.map((each) => ({ ...each, statement, onStatement }))) {
      const key = keyOf(entry);
      const alike = unpaired.get(key) ?? new Set(earlier.get(key));
      unpaired.set(key, alike);
      const same = [...alike].find((other) => isSameMovement(other, entry));
      if (!same) added.push(entry);
      else {
        alike.delete(same);
        same.onStatement ||= onStatement;
        const batches = same.stated.batches.length > 0 ? same.stated.batches : entry.stated.batches;
        same.stated = { ...same.stated, batches, details: joinedDetails(same, entry) };
      }
    }
    for (const entry of added) {
      distinct.push(entry);
      if (!earlier.get(keyOf(entry))?.push(entry)) earlier.set(keyOf(entry), [entry]);
    }
  }
  return withoutListedSums(distinct);
}
