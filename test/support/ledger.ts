import { BALANCE_REPORTS } from '@countersign/core';
import { parse } from 'csv-parse/sync';

export async function textAt(person, path) {
  const reply = await person.fetch('GET', path);
  if (!reply.ok) throw new Error(`${path} was refused: ${await reply.text()}`);
  return reply.text();
}

export const rowsAt = async (person, path) => parse(await textAt(person, path), { columns: true, bom: true });

export const journalOf = (person, { id }) => rowsAt(person, `/ledger-exports/${id}/journal.csv`);

/** Makes an export, and gives its rows. */
export const exported = async (finance, through) => journalOf(finance, await finance.ledger.export({ through }));

/** As in `2031-03-10 INV-1 Expenses / Payables:Birch 100.00`. */
export const brief = (rows) =>
  rows.map(({ date, document, debit, credit, amount }) => `${date} ${document} ${debit} / ${credit} ${amount}`);

/** All that the two month-end reports show for a day, on the screen and in their exports. */
export async function monthEnd(person, asOf) {
  const shown = BALANCE_REPORTS.flatMap((name) => [`/reports/${name}?limit=100&`, `/exports/${name}.csv?`]);
  return Promise.all(shown.map((path) => textAt(person, `${path}asOf=${asOf}`)));
}

/** Adds `[key, decimal]` pairs up in thousandths, and leaves out the sums that come to 0. */
export function sums(pairs) {
  const totals = {};
  for (const [key, amount] of pairs) totals[key] = (totals[key] ?? 0) + Math.round(Number(amount) * 1000);
  return Object.fromEntries(Object.entries(totals).filter(([, total]) => total !== 0));
}

/** "Invoiced, not paid" on a day, by request or by supplier. */
export async function unpaidOn(person, asOf, keyOf = (row) => row.Number) {
  const rows = await rowsAt(person, `/exports/invoiced-not-paid.csv?asOf=${asOf}`);
  return sums(rows.map((row) => [keyOf(row), row.Balance]));
}

/** The same from a journal that has readable account names. */
export function owedOn(rows, day) {
  const isPayables = (account) => Number(account.startsWith('Payables:'));
  const upToThen = rows.filter(({ date }) => date <= day);
  return sums(upToThen.map((row) => [row.request, row.amount * (isPayables(row.credit) - isPayables(row.debit))]));
}
