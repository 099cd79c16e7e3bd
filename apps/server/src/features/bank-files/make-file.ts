import { createHash } from 'node:crypto';
import { groupBy, refuse, sendToBank, type BankFile, type BankFileInput } from '@countersign/core';
import type { Caller } from '../../company/caller';
import { claimKey } from '../../company/idempotency';
import { insertInto } from '../../platform/database/prepared';
import { bit, type Row } from '../../platform/database/tables';
import { inTurns } from '../../platform/event-loop-turns';
import { Refused } from '../../platform/http/refused';
import { newId } from '../../platform/ids';
import { msg } from '../../platform/messages';
import { commitChange } from '../../purchases/actions/transactions';
import type { Services } from '../../purchases/services';
import { fileDigest } from './file-digest';
import { newMessageId } from './own-ids';
import { writePain001 } from './pain-001';
import { planFile, type FilePlan } from './plan-file';
import { writeWithBank } from './transactions';
import { readBankFile } from './views';

const insertFile = insertInto('bankFiles');
const insertTransfer = insertInto('bankTransfers');

async function storeFile(
  services: Services,
  { person, company }: Caller,
  { id, executeOn }: Pick<BankFile, 'id' | 'executeOn'>,
  { payer, address, refused, ...plan }: FilePlan,
): Promise<void> {
  const { db } = services;
  const messageId = await newMessageId(db, company.today);
  const transfers = plan.transfers.map((transfer, index) => ({ ...transfer, endToEndId: `${messageId}-${index + 1}` }));
  const bySepa = transfers.filter(({ byHand }) => !byHand);
  const content = { messageId, madeAt: company.now, executeOn, payer, address, transfers: bySepa };
  const file: Row<'bankFiles'> = {
    id,
    messageId,
    status: 'open',
    iban: payer.iban,
    executeOn,
    madeOn: company.today,
    madeBy: person.name,
    downloadedAt: null,
    closedAt: null,
    closedBy: null,
    comment: null,
    refused: JSON.stringify(refused),
    xml: bySepa.length > 0 ? writePain001(content) : null,
  };
  const rows = transfers.map(({ account, amount, ...transfer }, position): Row<'bankTransfers'> => ({
    endToEndId: transfer.endToEndId,
    fileId: id,
    position,
    supplierId: transfer.supplier.id,
    holder: account.holder,
    iban: account.iban,
    bic: account.bic,
    amount: amount.minor,
    currency: amount.currency,
    reference: transfer.text,
    byHand: transfer.byHand,
    newAccount: bit(transfer.newAccount),
    status: 'sent',
    paidOn: null,
    debitedOn: null,
  }));
  await insertFile(db, file);
  for (const row of rows) await insertTransfer(db, row);

  const sealed = { id, messageId, executeOn, sha256: fileDigest(file, rows) };
  const sent = transfers.flatMap(({ items, endToEndId }) => items.map((item) => ({ ...item, endToEndId })));
  for await (const [request, items] of inTurns(groupBy(sent, (item) => item.request)))
    await commitChange(services, request, sendToBank(request, sealed, items));
}

/** The file and the marks on all of its invoices are stored together, or not at all. A repeated key gives the first file. */
export async function makeFile(services: Services, signedIn: Caller, input: BankFileInput, key: string | undefined) {
  const { db } = services;
  const operation = `bank-file ${createHash('sha256').update(JSON.stringify(input.payments)).digest('hex')}`;
  const madeId = await writeWithBank(services, signedIn, async (caller) => {
    const id = newId();
    const earlierId = await claimKey(db, caller, { key, operation }, id);
    if (earlierId) return earlierId;

    const plan = await planFile(db, caller, input);
    if (plan.transfers.length === 0) {
      const message = msg('bankFile.nothingToSend', { reason: plan.refused[0]?.message ?? '' });
      throw new Refused(refuse('nothing_to_send', { message }));
    }
    await storeFile(services, caller, { id, executeOn: input.executeOn }, plan);
    return id;
  });
  return readBankFile(db, signedIn, madeId);
}
