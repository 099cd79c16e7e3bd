import { toTimestamp } from '../../calendar';
import { ExpectedDelivery, type DeliveryView, type ReturnView } from '../../deliveries/schemas';
import type { ActionContext } from '../../model/action-context';
import type { StoredFile } from '../../model/files';
import { selectedOffer } from '../../model/purchase';
import { ITEM_ACTIONS } from '../../model/vocabulary';
import { lineProgress, outstandingQty } from '../../orders/line-progress';
import { orderOf, orderProgress, orderStateOn } from '../../orders/order-state';
import { supplierOf } from '../../sourcing/compare-offers';
import { buttons, type ViewContext } from './buttons';
import { fileItem } from './file-view';

export function deliveryViews(context: ViewContext): { deliveries: DeliveryView[]; returns: ReturnView[] } {
  const { purchase } = context;
  return {
    deliveries: purchase.deliveries.map((delivery) => ({
      ...delivery,
      requestId: purchase.id,
      lines: [...delivery.lines],
      voided: delivery.voidedAt !== null,
      actions: buttons(ITEM_ACTIONS.deliveries, { ...context, itemId: delivery.id }),
    })),
    returns: purchase.returns.map((entry) => ({
      ...entry,
      lines: [...entry.lines],
      voided: entry.voidedAt !== null,
      actions: buttons(ITEM_ACTIONS.returns, { ...context, itemId: entry.id }),
    })),
  };
}

/** The only files that the Receiver role opens: those that this person attached to a delivery or a return. */
export function ownDeliveryFiles({ purchase, actor }: ActionContext): StoredFile[] {
  const entryIds = new Set<string | null>([...purchase.deliveries, ...purchase.returns].map(({ id }) => id));
  return purchase.files.filter(
    ({ ownerId, attachedTo, hidden }) => ownerId === actor.id && entryIds.has(attachedTo) && !hidden,
  );
}

/** All that the Receiver role shows of an approved purchase. */
export function expectedDelivery(context: ViewContext): ExpectedDelivery {
  const { purchase, data } = context;
  const progress = orderProgress(purchase);
  // Parsing drops the prices, and whatever else the schema does not declare.
  return ExpectedDelivery.parse({
    ...purchase,
    ...deliveryViews(context),
    supplier: supplierOf(selectedOffer(purchase), data),
    requester: data.requester,
    createdAt: toTimestamp(purchase.createdAt),
    deliverTo: orderOf(purchase, data).deliverTo,
    dueOn: progress.goodsDueOn,
    orderState: orderStateOn(data.today, progress),
    lines: lineProgress(purchase).map((line) => ({
      ...line,
      quantity: line.orderedQty,
      outstandingQty: outstandingQty(line),
    })),
    files: ownDeliveryFiles(context).map((file) => fileItem(file, context.actor)),
    actions: buttons(['record_delivery', 'return_goods'], context),
  } satisfies ExpectedDelivery);
}
