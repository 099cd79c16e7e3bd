import Big from 'big.js';
import { MAX_LINES } from '../model/action-inputs';
import { FINE_DECIMALS } from '../money/format';
import { money, type Decimal } from '../money/money';
import { estimatedTotal } from '../requests/estimate';
import { LineInput } from '../requests/request-validation';
import { shortened } from '../shortened';
import type { ReadInvoice } from './read-invoice';

/**
 * The lines of a request for what an invoice bills. Tax, freight and allowances are spread over them, so that they come
 * to `amount`. If they cannot, the request gets a single line.
 */
export function requestLinesFrom(read: ReadInvoice, title: string, amount: Decimal, currency: string): LineInput[] {
  const charged = read.lines.filter(({ net, quantity }) => Number(net) > 0 && Number(quantity) > 0);
  const single = [{ description: title, quantity: '1', unit: '', estUnitPrice: amount }];
  if (charged.length > MAX_LINES) return single;

  let netLeft = charged.reduce((sum, { net }) => sum.plus(net ?? 0), new Big(0));
  let left = money(amount, currency).minor;
  const unit = new Big(amount).div(left);
  const lines = charged.flatMap(({ description, quantity, net }) => {
    const minor = Math.round(new Big(net ?? 0).div(netLeft).times(left).toNumber());
    netLeft = netLeft.minus(net ?? 0);
    left -= minor;
    const price = unit.times(minor).div(quantity ?? 1);
    const line = { description: shortened(description ?? title, 500), quantity };
    return LineInput.safeParse({ ...line, estUnitPrice: price.round(FINE_DECIMALS).toFixed() }).data ?? [];
  });
  return estimatedTotal(lines, currency).minor === money(amount, currency).minor ? lines : single;
}
