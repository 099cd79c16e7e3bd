import { msg } from '@countersign/messages';
import Big from 'big.js';
import { awaitingNothing } from '../deliveries/replacements';
import { endAcceptances, withLapsedDecisions } from '../finance/acceptances';
import { invoiceBalance } from '../finance/outstanding-balance';
import type { Guard } from '../model/action-context';
import type { CommentInput } from '../model/action-inputs';
import { actionResult, type Effect } from '../model/action-result';
import { checkHasEmail, requireComment } from '../model/input-checks';
import { isPastFinance, selectedOffer, type OfferLine, type Purchase } from '../model/purchase';
import { goodsMayCome } from '../orders/goods-received';
import { isDeliveryOpen, lineProgress, outstandingQty, type OrderedLine } from '../orders/line-progress';
import { orderedFrom } from '../orders/order-actions';
import type { EndOrderInput } from '../orders/schemas';
import { refuse, type CheckResult } from '../refusal';
import { estimateFits } from '../requests/estimate';
import { aboutRequests, groupIdOf, startLinkedRequest, type Linking } from '../requests/linked-requests';

const isShort = (purchase: Purchase) =>
  lineProgress(purchase).some(({ orderedQty, receivedQty }) => new Big(receivedQty).lt(orderedQty));

export const goodsAreOutstanding: Guard = ({ purchase }) => {
  if (goodsMayCome(purchase) && isShort(purchase)) return undefined;
  return refuse('wrong_stage', {
    message: msg(purchase.orderEndedOn ? 'ordering.ended' : 'ordering.nothingOutstanding'),
  });
};

export function checkEndingReason({ comment }: CommentInput): CheckResult {
  return requireComment(comment, msg('receiving.sayWhyShort'));
}

function leavesNothingToSettle(purchase: Purchase): boolean {
  const { invoiced, paid } = invoiceBalance(purchase);
  return (
    invoiced.minor === 0 && paid.minor === 0 && lineProgress(purchase).every(({ receivedQty }) => receivedQty === '0')
  );
}

export const endOrder: Effect<EndOrderInput> = (context, { comment, tellSupplier }) => {
  const { purchase, data } = context;
  const supplier = orderedFrom(context);
  const refusal =
    checkEndingReason({ comment }) ?? (tellSupplier ? checkHasEmail(supplier, 'tellSupplier') : undefined);
  if (refusal) return refusal;

  const closesFinance = leavesNothingToSettle(purchase);
  const nextStage = closesFinance ? 'evaluation' : 'finance';
  return actionResult(
    {
      kind: 'order_ended',
      subject: supplier.name,
      comment,
      ...(tellSupplier && { tellSupplier }),
      ...(closesFinance && { lastInvoice: true }),
    },
    withLapsedDecisions(purchase, {
      stage: isPastFinance(purchase) ? purchase.stage : nextStage,
      orderEndedOn: purchase.orderEndedOn ?? data.today,
      deliveryReopened: false,
      returns: awaitingNothing(purchase.returns),
      orderChanges: purchase.orderChanges.map((change) =>
        change.status === 'waiting' ? { ...change, status: 'dropped' } : change,
      ),
      acceptances: endAcceptances(purchase, () => true),
      firstSignatures: [],
      invoicingClosedOn: purchase.invoicingClosedOn ?? (closesFinance ? data.today : null),
    }),
  );
};

type Quantities = Pick<OrderedLine, 'id' | 'quantity' | 'orderedQty' | 'expectedQty'>;

/** The lines of an ended order that fell short, each with the quantity that will not come. */
export function missingLines<Ordered extends Quantities>(lines: readonly Ordered[]): Ordered[] {
  return lines
    .map((line) => ({
      ...line,
      quantity: outstandingQty({ id: line.id, quantity: line.orderedQty, receivedQty: line.expectedQty }),
    }))
    .filter(({ quantity }) => quantity !== '0');
}

/** What the requester still lacks. Nobody asked for the extra that the offer added to fill its supplier's packs. */
export function linesToReorder<Ordered extends Quantities>(
  lines: readonly Ordered[],
  offered: readonly OfferLine[] | null | undefined,
): Ordered[] {
  const packed = new Map(offered?.map(({ lineId, quantity }) => [lineId, quantity]));
  return missingLines(
    lines.map((line) => {
      const ordered = new Big(line.orderedQty);
      const onlyFillsPacks = ordered.gt(line.quantity) && ordered.lte(packed.get(line.id) ?? 0);
      return onlyFillsPacks ? { ...line, orderedQty: line.quantity } : line;
    }),
  );
}

const stillNeeded = (purchase: Purchase) => linesToReorder(lineProgress(purchase), selectedOffer(purchase).lines);

export const somethingToReorder: Guard = ({ purchase }) => {
  if (purchase.reorderId) return refuse('already_exists', { message: msg('ordering.alreadyReordered') });
  // While a voided delivery is being put right, nobody knows what is missing.
  const hasEnded = purchase.orderEndedOn && !(isDeliveryOpen(purchase) && goodsMayCome(purchase));
  if (hasEnded && stillNeeded(purchase).length > 0) return undefined;
  return refuse('wrong_stage', { message: msg('ordering.nothingToReorder') });
};

export const reorder: Effect<Linking> = (context, { numbers, timeline }) => {
  const { purchase, data } = context;
  const lines = stillNeeded(purchase).map(({ description, quantity, unit, estUnitPrice, link }) => ({
    id: data.newId(),
    description,
    quantity,
    unit,
    estUnitPrice,
    link,
  }));
  if (!estimateFits(lines, purchase.estimatedTotal.currency))
    return refuse('invalid', { message: msg('field.amountTooLarge') });
  const created = numbers.map((number) =>
    startLinkedRequest(context, { number, lines, offers: [] }, { kind: 'reordered' }, timeline),
  );
  const requests = created.map((each) => each.purchase);
  const done = actionResult(
    { kind: 'reorder_started', ...aboutRequests(requests) },
    { reorderId: requests[0]?.id ?? null, groupId: groupIdOf(purchase) },
  );
  return { ...done, created };
};
