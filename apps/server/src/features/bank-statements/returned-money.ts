import { holds, shortened, type BankStatementResult, type Booking, type Person } from '@countersign/core';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { batchesOf } from '../../platform/event-loop-turns';
import type { Mail } from '../../platform/mail/mail-types';
import { translatorFor, type Translator } from '../../platform/messages';
import type { WriteServices } from '../../purchases/services';

export type ReturnDetails = Pick<Booking, 'bookedOn' | 'reversal'> & { recordedAgain?: boolean };

export type ReturnedTransfer = Omit<BankStatementResult['returned'][number], 'reason'> & ReturnDetails;

const EXPLAINED = ['AC01', 'AC04', 'AC06'] as const;

function bankReason(t: Translator, { bookedOn, reversal }: ReturnDetails): string {
  const code = EXPLAINED.find((each) => each === reversal?.code);
  const reason = code ? t(`returnedMoney.code.${code}`) : (reversal?.text ?? reversal?.code);
  return reason
    ? t('returnedMoney.because', { bookedOn, reason: shortened(reason.replace(/\s+/g, ' '), 140) })
    : t('returnedMoney.plain', { bookedOn });
}

export const returnReason = (t: Translator, back: ReturnDetails): string =>
  back.recordedAgain ? `${bankReason(t, back)} ${t('returnedMoney.recordedAgain')}` : bankReason(t, back);

/**
 * The transfers whose payment was voided and followed by another. That may be the same money with
 * another date, or a second attempt that arrived, so only finance can say whether it must be voided too.
 */
export async function transfersRecordedAgain(db: Database, transferIds: readonly string[]): Promise<Set<string>> {
  const found = new Set<string>();
  for (const ids of batchesOf(transferIds)) {
    const rows = await db.query
      .selectFrom('transferItems as items')
      .crossJoin('payments as own')
      .crossJoin('payments as later')
      .whereRef('own.requestSeq', '=', 'items.requestSeq')
      .whereRef('own.id', '=', 'items.paymentId')
      .whereRef('later.requestSeq', '=', 'items.requestSeq')
      .whereRef('later.recordedAt', '>=', 'own.voidedAt')
      .select('endToEndId')
      .where('endToEndId', 'in', ids)
      .where('later.voidedAt', 'is', null)
      .where('later.amount', '>', 0)
      .execute();
    for (const { endToEndId } of rows) found.add(endToEndId);
  }
  return found;
}

function returnMail(to: Person, { person, company }: Caller, url: string, returned: readonly ReturnedTransfer[]): Mail {
  const t = translatorFor(to, company);
  const heading = t('returnedMoney.heading', { count: returned.length });
  const items = returned.map((transfer) =>
    t('returnedMoney.item', {
      supplier: transfer.supplier.name,
      amount: transfer,
      numbers: transfer.invoices.map(({ number }) => number),
      reason: returnReason(t, transfer),
    }),
  );
  return {
    to: { name: to.name, email: to.email },
    locale: t.locale,
    subject: heading,
    sender: company.name,
    heading,
    paragraphs: [t('returnedMoney.intro'), ...items],
    link: { label: t('returnedMoney.open'), url },
    footnote: t('bankAlert.footnote', { name: person.name }),
  };
}

export function tellOfReturns(
  { db, mailer, publicUrl }: WriteServices,
  caller: Caller,
  returned: readonly ReturnedTransfer[],
): void {
  if (returned.length === 0) return;
  for (const to of caller.company.roleHolders.filter((holder) => holds(holder, 'finance')))
    db.afterCommit(() => mailer?.send(returnMail(to, caller, `${publicUrl}/console/invoices`, returned)));
}
