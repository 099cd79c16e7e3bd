import { checkFileIsOpen, type BankFile, type SheetFormat } from '@countersign/core';
import type { FastifyReply } from 'fastify';
import { COMPANY_LOCK } from '../../company/snapshot';
import { downloadHeaders } from '../../platform/http/download';
import { enforce, found } from '../../platform/http/refused';
import { msg } from '../../platform/messages';
import type { Services } from '../../purchases/services';
import { sendTable } from '../documents/send-table';

const checkNotCancelled = (file: Pick<BankFile, 'status'>) =>
  file.status === 'cancelled' ? checkFileIsOpen(file) : undefined;

/** The download is noted before a byte leaves, so a file is never cancelled as if nobody had it. */
export async function sendPain001({ db, now }: Services, reply: FastifyReply, id: string): Promise<void> {
  const { xml, messageId } = await db.write(async () => {
    await db.lock(COMPANY_LOCK, 'shared');
    const file = found(await db.query.selectFrom('bankFiles').selectAll().where('id', '=', id).executeTakeFirst());
    enforce(checkNotCancelled(file));
    if (file.downloadedAt === null)
      await db.query.updateTable('bankFiles').set({ downloadedAt: now() }).where('id', '=', id).execute();
    return { ...file, xml: found(file.xml ?? undefined) };
  });
  await reply.headers(downloadHeaders(`${messageId}.xml`, 'application/xml; charset=utf-8')).send(xml);
}

/** Only those that have no outcome yet, so that nobody enters one twice. */
export function sendByHandList(reply: FastifyReply, format: SheetFormat, file: BankFile): Promise<void> {
  enforce(checkNotCancelled(file));
  return sendTable(reply, format, {
    name: `${file.messageId}-by-hand`,
    rows: file.transfers.filter(({ byHand, status }) => byHand && status === 'sent'),
    columns: [
      { header: msg('bankFile.column.holder'), value: ({ holder }) => holder },
      { header: msg('bankFile.column.iban'), width: 34, value: ({ iban }) => iban },
      { header: msg('bankFile.column.bic'), width: 12, value: ({ bic }) => bic },
      { header: msg('bankFile.column.amount'), type: 'number', value: ({ amount }) => amount },
      { header: msg('bankFile.column.currency'), width: 8, value: ({ currency }) => currency },
      { header: msg('bankFile.column.reference'), width: 40, value: ({ reference }) => reference },
      { header: msg('bankFile.column.executeOn'), type: 'date', value: () => file.executeOn },
      { header: msg('bankFile.column.endToEndId'), width: 28, value: ({ endToEndId }) => endToEndId },
      { header: msg('bankFile.column.byHand'), value: ({ byHand }, t) => byHand && t(`bankFile.byHand.${byHand}`) },
    ],
  });
}
