import { setImmediate as otherCalls } from 'node:timers/promises';
import {
  checkNotFuture,
  checkRunPayment,
  holds,
  money,
  refuse,
  toAmount,
  type PaymentRunInput,
  type PaymentRunResult,
} from '@countersign/core';
import { enforce, Refused } from '../platform/http/refused';
import { act } from '../requests/act';
import type { Services } from '../services';
import type { Caller } from '../sign-in/caller';

/** The money has already left the bank, so one request's refusal does not keep the others from being recorded. */
export async function recordPaymentRun(
  services: Services,
  caller: Caller,
  { payments, ...ofAll }: PaymentRunInput,
  key: string | undefined,
): Promise<PaymentRunResult> {
  enforce(
    holds(caller.person, 'finance')
      ? checkNotFuture('paidOn', ofAll.paidOn, caller.company.today)
      : refuse('not_allowed'),
  );

  const result: PaymentRunResult = { recorded: [], refused: [] };
  for (const payment of payments) {
    const { requestId, version, amount } = payment;
    try {
      const { number, total } = await act(services, caller, {
        requestId,
        key: key && `${key} ${requestId}`,
        operation: `${requestId}/payment-run/${version}/${amount}`,
        body: { version },
        intent({ purchase }) {
          enforce(checkRunPayment(purchase, payment));
          return { name: 'record_payment', input: { ...ofAll, ...payment } };
        },
      });
      result.recorded.push({ requestId, number, amount: toAmount(money(amount, total.currency)) });
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      result.refused.push({ requestId, code: error.refusal.code, detail: error.refusal.message });
    }
    await otherCalls();
  }
  return result;
}
