import {
  checkExecutionDay,
  invoicesToSend,
  planTransfers,
  refuse,
  selectedOffer,
  supplierOf,
  toDecimal,
  type BankAccount,
  type BankFileInput,
  type BankFilePreview,
  type InvoiceToTransfer,
  type Refusal,
} from '@countersign/core';
import { confirmedAccounts, ownAccountOf } from '../../company/bank-accounts';
import type { Caller } from '../../company/caller';
import type { Database } from '../../platform/database/database';
import { enforce, Refused } from '../../platform/http/refused';
import { msg } from '../../platform/messages';
import type { RequestWithActor } from '../../purchases/services';
import { isNewAccount, paymentReferences, refundsDue, voidedPaidInvoices } from './look-up';
import { uncheckedSince } from './restore-check';
import { remittanceText, sepaAddress, sepaText } from './sepa-text';
import { loadApproved } from './transactions';
import { wordedFor, type LeftOutRequest } from './views';

type PlannedInvoice = InvoiceToTransfer & { request: RequestWithActor };

const forTransfer = ({ iban, bic, holder }: BankAccount) => ({ iban, bic, holder, sepaName: sepaText(holder, 70) });

async function chooseInvoices(db: Database, caller: Caller, { executeOn, payments }: BankFileInput) {
  const requestIds = payments.map(({ requestId }) => requestId);
  const loaded = await loadApproved(db, caller, 'id', requestIds);
  const requests = new Map(loaded.map((request) => [request.purchase.id, request]));
  const supplierIds = loaded.map(({ purchase }) => selectedOffer(purchase).supplierId);
  const accounts = await confirmedAccounts(db, supplierIds);
  const voidedOf = await voidedPaidInvoices(db, caller, supplierIds, accounts);
  const seqs = loaded.map(({ seq }) => seq);
  const references = await paymentReferences(db, seqs);

  function choose({ requestId, ...payment }: BankFileInput['payments'][number]): PlannedInvoice[] | Refusal {
    const request = requests.get(requestId);
    if (!request) return refuse('not_found');
    const { id, name } = supplierOf(selectedOffer(request.purchase), request.data);
    const toSend = invoicesToSend(request, { ...payment, executeOn }, voidedOf(id));
    if ('code' in toSend) return toSend;
    const account = accounts.get(id);
    if (!account)
      return refuse('no_confirmed_account', { message: msg('bankFile.noSupplierAccount', { supplier: name }) });
    const payee = { request, supplier: { id, name }, account: forTransfer(account) };
    return toSend.map((each) => ({ ...each, ...payee, paymentReference: references.get(each.invoice.id) ?? null }));
  }

  const invoices: PlannedInvoice[] = [];
  const refused: LeftOutRequest[] = [];
  for (const payment of payments) {
    const chosen = choose(payment);
    const { requestId } = payment;
    const requestNumber = requests.get(requestId)?.purchase.number ?? null;
    if ('code' in chosen) refused.push({ requestId, requestNumber, code: chosen.code, message: chosen.message });
    else invoices.push(...chosen);
  }
  return { invoices, refused };
}

/** Works out what a file would pay, and which requests it would leave out. It stores nothing. */
export async function planFile(db: Database, caller: Caller, input: BankFileInput) {
  const { company } = caller;
  const ownAccount = ownAccountOf(company);
  if (!ownAccount) throw new Refused(refuse('no_company_account'));
  if (await uncheckedSince(db)) throw new Refused(refuse('bank_not_checked'));
  enforce(checkExecutionDay(input.executeOn, company.today));

  const address = sepaAddress(company.address);
  const payer = { ...forTransfer(ownAccount), hasAddress: address !== null };
  const { invoices, refused } = await chooseInvoices(db, caller, input);
  const transfers = [];
  for (const transfer of planTransfers(payer, invoices)) {
    const { reference, texts, items, supplier, account } = transfer;
    const text = reference?.value ?? remittanceText(texts, items[0]?.request.purchase.number ?? '');
    transfers.push({ ...transfer, text, newAccount: await isNewAccount(db, supplier.id, account.iban) });
  }
  return { payer, address, transfers, refused };
}

export type FilePlan = Awaited<ReturnType<typeof planFile>>;

export async function previewFile(db: Database, caller: Caller, input: BankFileInput): Promise<BankFilePreview> {
  const { transfers, refused } = await planFile(db, caller, input);
  const supplierIds = transfers.map(({ supplier }) => supplier.id);
  const refundsOf = await refundsDue(db, supplierIds);
  return {
    refused: wordedFor(caller, refused),
    transfers: transfers.map(
      ({ supplier, account: { iban, bic, holder }, amount, text, byHand, newAccount, items }) => ({
        supplier,
        holder,
        iban,
        bic,
        amount: toDecimal(amount),
        currency: amount.currency,
        reference: text,
        byHand,
        newAccount,
        refundsDue: refundsOf(supplier.id),
        invoices: items.map(({ invoice, request: { purchase }, ...item }) => ({
          id: invoice.id,
          number: invoice.number,
          request: { id: purchase.id, number: purchase.number },
          amount: toDecimal(item.amount),
          discount: toDecimal(item.discount),
        })),
      }),
    ),
  };
}
