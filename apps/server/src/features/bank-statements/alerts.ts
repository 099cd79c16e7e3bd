import {
  checkAlertComment,
  holds,
  toAmount,
  toTimestamp,
  type BankAlert,
  type CommentInput,
  type NewAlert,
  type Person,
} from '@countersign/core';
import { sql } from 'kysely';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import type { Row } from '../../platform/database/tables';
import { enforce, found } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import type { Mail } from '../../platform/mail/mail-types';
import { translatorFor, type Translator } from '../../platform/messages';
import type { WriteServices } from '../../purchases/services';

const MOST_LISTED = 100;

export const alertText = (t: Translator, { kind, messageId: file, bookedOn, amount }: NewAlert) =>
  t(`bankAlert.${kind}`, { file, bookedOn, amount });

/** The files at the bank that hold an invoice which this one has paid. */
async function filesPayingAgain(
  db: Database,
  { kind, fileId }: Pick<NewAlert, 'kind' | 'fileId'>,
): Promise<BankAlert['alsoIn']> {
  if (kind !== 'cancelled_file' || fileId === null) return [];
  return db.query
    .selectFrom('transferItems as paid')
    .crossJoin('transferItems as sent')
    .crossJoin('bankFiles')
    .whereRef('sent.requestSeq', '=', 'paid.requestSeq')
    .whereRef('sent.invoiceId', '=', 'paid.invoiceId')
    .whereRef('bankFiles.id', '=', 'sent.fileId')
    .where((eb) => eb.and({ 'paid.fileId': fileId, 'paid.status': 'paid', 'sent.status': 'sent' }))
    .select(['bankFiles.id', 'messageId'])
    .distinct()
    .orderBy('messageId')
    .execute();
}

function alertMail(
  to: Person,
  { person, company }: Caller,
  url: string,
  alerts: (NewAlert & Pick<BankAlert, 'alsoIn'>)[],
): Mail {
  const t = translatorFor(to, company);
  return {
    to: { name: to.name, email: to.email },
    locale: t.locale,
    subject: t('bankAlert.heading'),
    sender: company.name,
    heading: t('bankAlert.heading'),
    paragraphs: alerts.flatMap((alert) => [
      alertText(t, alert),
      ...(alert.alsoIn.length > 0
        ? [t('bankAlert.alsoIn', { files: alert.alsoIn.map(({ messageId }) => messageId) })]
        : []),
    ]),
    link: { label: t('bankAlert.open'), url },
    footnote: t('bankAlert.footnote', { name: person.name }),
  };
}

export async function withoutKnownAlerts(db: Database, alerts: readonly NewAlert[]): Promise<NewAlert[]> {
  if (alerts.length === 0) return [];
  const keyOf = ({ kind, messageId, bookedOn }: Omit<NewAlert, 'amount'>) => `${kind} ${messageId} ${bookedOn}`;
  const known = new Set((await db.query.selectFrom('bankAlerts').selectAll().execute()).map(keyOf));
  return alerts.filter((alert) => !known.has(keyOf(alert)));
}

/** Inside `writeWithBank`, after the statement's payments are recorded. */
export async function raiseAlerts(
  { db, mailer, publicUrl }: WriteServices,
  caller: Caller,
  alerts: readonly NewAlert[],
): Promise<void> {
  if (alerts.length === 0) return;
  const raised: Parameters<typeof alertMail>[3] = [];
  for (const alert of alerts) {
    const { minor: amount, currency } = alert.amount;
    await db.query
      .insertInto('bankAlerts')
      .values({ ...alert, id: newId(), amount, currency })
      .execute();
    raised.push({ ...alert, alsoIn: await filesPayingAgain(db, alert) });
  }
  for (const to of caller.company.roleHolders.filter((holder) => holds(holder, 'finance') || holds(holder, 'admin')))
    db.afterCommit(() => mailer?.send(alertMail(to, caller, `${publicUrl}/console/bank/statements`, raised)));
}

async function viewOf(db: Database, caller: Caller, row: Row<'bankAlerts'>): Promise<BankAlert> {
  const { id, kind, messageId, fileId, bookedOn, resolvedAt, resolvedBy, comment } = row;
  const amount = { minor: row.amount, currency: row.currency };
  return {
    id,
    kind,
    messageId,
    fileId,
    bookedOn,
    ...toAmount(amount),
    message: alertText(translatorFor(caller), { ...row, amount }),
    alsoIn: resolvedAt === null ? await filesPayingAgain(db, row) : [],
    resolved:
      resolvedAt === null ? null : { by: resolvedBy ?? '', at: toTimestamp(resolvedAt), comment: comment ?? '' },
  };
}

export async function listAlerts(db: Database, caller: Caller): Promise<{ items: BankAlert[] }> {
  const rows = await db.query
    .selectFrom('bankAlerts')
    .selectAll()
    .orderBy(sql`"resolvedAt" is not null`)
    .orderBy('id', 'desc')
    .limit(MOST_LISTED)
    .execute();
  const items: BankAlert[] = [];
  for (const row of rows) items.push(await viewOf(db, caller, row));
  return { items };
}

/** The first answer stays. */
export function resolveAlert(db: Database, caller: Caller, id: string, { comment }: CommentInput): Promise<BankAlert> {
  return db.write(async () => {
    const stored = () => db.query.selectFrom('bankAlerts').selectAll().where('id', '=', id).executeTakeFirst();
    found(await stored());
    enforce(checkAlertComment(comment));
    await db.query
      .updateTable('bankAlerts')
      .set({ resolvedAt: caller.company.now, resolvedBy: caller.person.name, comment })
      .where('id', '=', id)
      .where('resolvedAt', 'is', null)
      .execute();
    return viewOf(db, caller, found(await stored()));
  });
}
