import { msg, type Message } from '@countersign/messages';
import { sumBy } from '../collections';
import { shortened } from '../shortened';
import { isSameAccount, type Statement } from './statements';

export type StatementSummary = Omit<Statement, 'entries'>;

export interface StatementWarning {
  code: 'other_account' | 'missing_page' | 'unbalanced' | 'unreadable_entries';
  message: Message;
}

function lacksPages({ source, id, account }: StatementSummary, all: readonly StatementSummary[]): boolean {
  const pages = all.filter((other) => other.source === source && other.id === id && other.account === account);
  const last = pages.find(({ isLastPage }) => isLastPage);
  return !last || new Set(pages.map(({ page }) => page)).size < last.page;
}

/** `ownIbans` are the company's account and those that its bank files have paid from. */
export function statementWarnings(
  statements: readonly StatementSummary[],
  ownIbans: readonly string[],
): StatementWarning[] {
  const distinct = (texts: string[]) => [...new Set(texts)].map((text) => shortened(text, 40));
  const idsOf = (some: StatementSummary[]) => distinct(some.map(({ id }) => id));
  const others = statements.filter(({ account }) => !ownIbans.some((iban) => isSameAccount(account, iban)));
  const paged = statements.filter(({ page, isLastPage }) => page > 1 || !isLastPage);
  const count = sumBy(statements, ({ unreadable }) => unreadable);
  return [
    ...distinct(others.map(({ account }) => account)).map((account): StatementWarning => ({
      code: 'other_account',
      message: account ? msg('statement.otherAccount', { account }) : msg('statement.noAccount'),
    })),
    ...idsOf(paged.filter((statement) => lacksPages(statement, paged))).map((id): StatementWarning => ({
      code: 'missing_page',
      message: msg('statement.missingPage', { id }),
    })),
    ...idsOf(statements.filter(({ isUnbalanced }) => isUnbalanced)).map((id): StatementWarning => ({
      code: 'unbalanced',
      message: msg('statement.unbalanced', { id }),
    })),
    ...(count > 0
      ? [{ code: 'unreadable_entries', message: msg('statement.unreadableEntries', { count }) } as const]
      : []),
  ];
}
