import {
  groupBy,
  remittanceLines,
  selectedOffer,
  supplierOf,
  totalsPerCurrency,
  type RemittanceLine,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { batchesOf } from '../../platform/event-loop-turns';
import type { Mail } from '../../platform/mail/mail-types';
import { translatorFor } from '../../platform/messages';
import type { WriteServices } from '../../purchases/services';
import { readPurchases } from '../../purchases/store/load-many';

type Payee = ReturnType<typeof supplierOf>;

export interface PaymentKey {
  requestSeq: number;
  paymentId: string;
}

/** The payments that were recorded for those of the transfers that are paid. */
export async function paymentsOfTransfers(
  db: Database,
  transfers: readonly Row<'bankTransfers'>[],
): Promise<PaymentKey[]> {
  const payments: PaymentKey[] = [];
  for (const ids of batchesOf(transfers.flatMap(({ status, endToEndId }) => (status === 'paid' ? endToEndId : [])))) {
    const items = await db.query
      .selectFrom('transferItems')
      .select(['requestSeq', 'paymentId'])
      .distinct()
      .where('endToEndId', 'in', ids)
      .execute();
    payments.push(...items.flatMap(({ requestSeq, paymentId }) => (paymentId ? { requestSeq, paymentId } : [])));
  }
  return payments;
}

function adviceMail({ person, company }: Caller, supplier: Payee, email: string, lines: RemittanceLine[]): Mail {
  const t = translatorFor(supplier, company);
  const amounts = totalsPerCurrency(lines.map(({ amount }) => amount)).map((amount) => t.money(amount));
  return {
    to: { name: supplier.name, email },
    locale: t.locale,
    replyTo: { name: person.name, email: person.email },
    subject: t('remittanceMail.subject', { company: company.name }),
    sender: company.name,
    heading: t('remittanceMail.heading', { amounts }),
    paragraphs: [
      t('remittanceMail.intro', { count: lines.length, company: company.name, supplier: supplier.name }),
      ...lines.map(({ discount, ...line }) =>
        discount ? t('remittanceMail.lineWithDiscount', { ...line, discount }) : t('remittanceMail.line', line),
      ),
    ],
    footnote: t('remittanceMail.footnote'),
  };
}

/**
 * Mails each supplier once, if the company has turned that on. Pass all that one occasion has just paid, and nothing that
 * was recorded earlier. Inside a transaction, the mails leave after the commit.
 */
export async function sendRemittanceAdvice(
  { db, mailer }: WriteServices,
  caller: Caller,
  payments: readonly PaymentKey[],
) {
  if (!caller.company.remittanceAdvice || !mailer) return;
  const bySeq = groupBy(payments, ({ requestSeq }) => requestSeq);
  const paid: { supplier: Payee; line: RemittanceLine }[] = [];
  for (const seqs of batchesOf([...bySeq.keys()].sort((one, other) => one - other))) {
    const rows = await db.query.selectFrom('requests').selectAll().where('seq', 'in', seqs).orderBy('seq').execute();
    for (const { load } of await readPurchases(db, rows, caller.company)) {
      const { seq, purchase, data } = load();
      const supplier = supplierOf(selectedOffer(purchase), data);
      for (const { paymentId } of bySeq.get(seq) ?? [])
        paid.push(...remittanceLines(purchase, paymentId).map((line) => ({ supplier, line })));
    }
  }
  for (const all of groupBy(paid, ({ supplier }) => supplier.id).values()) {
    const [{ supplier }] = all;
    const { email } = supplier;
    if (email)
      db.afterCommit(() =>
        mailer.send(
          adviceMail(
            caller,
            supplier,
            email,
            all.map(({ line }) => line),
          ),
        ),
      );
  }
}
