import { setImmediate as otherCalls } from 'node:timers/promises';
import {
  checkNotFuture,
  checkRunPayment,
  holds,
  money,
  refuse,
  settledInvoices,
  toAmount,
  type PaymentRunInput,
  type PaymentRunResult,
  type Refusal,
  type RunPayment,
} from '@countersign/core';
import type { Caller } from '../../company/caller';
import { enforce, Refused } from '../../platform/http/refused';
import { translatorFor } from '../../platform/messages';
import { act } from '../../purchases/actions/run-action';
import { detailOf } from '../../purchases/actions/transactions';
import type { Services } from '../../purchases/services';
import { loadVisible } from '../../purchases/store/load-purchase';
import { sendRemittanceAdvice, type PaymentKey } from '../remittance/remittance-advice';

/** Gives the payment as it is stored. After a repeated key, that is what the first call sent. */
async function recordPayment(
  services: Services,
  caller: Caller,
  payment: RunPayment & Omit<PaymentRunInput, 'payments'>,
  key: string | undefined,
  made: PaymentKey[],
) {
  const { requestId, version, amount, invoiceIds } = payment;
  const detail = await act(services, caller, {
    requestId,
    key: key && `${key} ${requestId}`,
    operation: `${requestId}/payment-run/${version}/${amount}`,
    body: { version },
    intent(request) {
      enforce(checkRunPayment(request, payment));
      return { name: 'record_payment', input: payment };
    },
    followUp({ seq, purchase }) {
      const payments = purchase.payments.slice(-1).map(({ id }) => ({ requestSeq: seq, paymentId: id }));
      return Promise.resolve(services.db.afterCommit(() => made.push(...payments)));
    },
  });
  const [stored] = settledInvoices(detail, invoiceIds);
  // The first call's payment has been voided since.
  if (!stored) throw new Refused(refuse('stale_version'));
  const { paidOn, reference } = stored;
  return {
    requestId,
    number: detail.number,
    amount: toAmount(money(amount, detail.total.currency)),
    paidOn,
    reference,
  };
}

async function describeRefusal(
  services: Services,
  caller: Caller,
  { requestId, invoiceIds }: RunPayment,
  refusal: Refusal,
) {
  const t = translatorFor(caller);
  const refused = { requestId, code: refusal.code, detail: t(refusal.message), alreadyPaid: [] };
  if (refusal.code !== 'stale_version' && refusal.code !== 'idempotency_key_reused') return refused;

  const request = await detailOf(services, await loadVisible(services.db, caller, requestId));
  const lastChange = request.timeline.findLast(({ kind }) => kind !== 'commented');
  return { ...refused, lastChange, alreadyPaid: settledInvoices(request, invoiceIds) };
}

/** The money has already left the bank, so one request's refusal does not keep the others from being recorded. */
export async function recordPaymentRun(
  services: Services,
  caller: Caller,
  { payments, ...common }: PaymentRunInput,
  key: string | undefined,
): Promise<PaymentRunResult> {
  enforce(
    holds(caller.person, 'finance')
      ? checkNotFuture('paidOn', common.paidOn, caller.company.today)
      : refuse('not_allowed'),
  );

  const result: PaymentRunResult = { recorded: [], refused: [] };
  // A repeated call makes no payment again, so no supplier is told twice.
  const made: PaymentKey[] = [];
  for (const payment of payments) {
    try {
      result.recorded.push(await recordPayment(services, caller, { ...common, ...payment }, key, made));
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      result.refused.push(await describeRefusal(services, caller, payment, error.refusal));
    }
    await otherCalls();
  }
  await sendRemittanceAdvice(services, caller, made);
  return result;
}
