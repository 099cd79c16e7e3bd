import { msg, type Message } from '@countersign/messages';
import { quantityOf } from '../sourcing/supplier-labels';
import { pricedLines } from './order-content';
import { addressLines, type PurchaseOrder } from './order-for-supplier';

type OrderedLine = PurchaseOrder['lines'][number];

const inOneLine = (...parts: string[]) =>
  parts
    .flatMap((part) => part.split('\n'))
    .filter(Boolean)
    .join(', ');

const textsOf = ({ deliverTo, paymentTerms, quoteReference, company, supplier }: PurchaseOrder) => ({
  deliverTo: inOneLine(deliverTo),
  paymentTerms,
  quoteReference,
  company: inOneLine(company.name, company.address, company.taxNumber),
  supplier: inOneLine(supplier.name, ...addressLines(supplier.address), supplier.taxNumber),
});

function* lineDifferences(before: OrderedLine, after: OrderedLine, item: Message, currency: string) {
  if (after.quantity === '0') {
    if (before.quantity !== '0') yield msg('orderRevision.removed', { item, was: quantityOf(before) });
    return;
  }
  if (after.quantity !== before.quantity)
    yield msg('orderRevision.quantity', { item, now: quantityOf(after), was: quantityOf(before) });
  if (after.unitPrice === null || after.unitPrice === before.unitPrice) return;
  const now = { amount: after.unitPrice, currency };
  yield before.unitPrice === null
    ? msg('orderRevision.firstPrice', { item, now })
    : msg('orderRevision.price', { item, now, was: { amount: before.unitPrice, currency } });
}

/** What a supplier who has one revision must know of the next. `embed` prepares people's text for a place in a sentence. */
export function* orderDifferences(
  before: PurchaseOrder,
  after: PurchaseOrder,
  embed = (text: string) => text,
): Generator<Message> {
  const { currency } = after.total;
  for (const [index, line] of after.lines.entries()) {
    const item = msg('orderRevision.item', { position: index + 1, description: embed(line.description) });
    yield* lineDifferences(before.lines[index] ?? line, line, item, currency);
  }
  const taxOf = ({ recoverableTax }: PurchaseOrder) => ({ amount: recoverableTax ?? '0', currency });
  if (pricedLines(after.lines) && Number(after.recoverableTax) !== Number(before.recoverableTax))
    yield msg('orderRevision.tax', { now: taxOf(after), was: taxOf(before) });
  if (after.total.amount !== before.total.amount)
    yield msg('orderRevision.total', { now: after.total, was: before.total });
  if (after.deliverBy !== before.deliverBy)
    yield msg('orderRevision.deliverBy', { now: after.deliverBy, was: before.deliverBy });

  const [was, now] = [textsOf(before), textsOf(after)];
  const shown = (text: string) => (text ? msg('orderRevision.text', { text: embed(text) }) : msg('orderRevision.none'));
  for (const name of ['deliverTo', 'paymentTerms', 'quoteReference', 'company', 'supplier'] as const)
    if (now[name] !== was[name]) yield msg(`orderRevision.${name}`, { now: shown(now[name]), was: shown(was[name]) });
}
