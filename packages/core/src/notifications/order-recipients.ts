import { msg, type Message } from '@countersign/messages';
import { invoiceBalance } from '../finance/outstanding-balance';
import { findExcess } from '../finance/excesses';
import { aboutRequest, type NewNotification } from '../model/notification';
import type { TimelineEntry } from '../model/timeline';
import { holds, type Person, type Role } from '../people/person';
import { newlyStuckTask, whyStuck } from '../workflow/stuck';
import { buyersInCharge } from './mailed-at-once';
import type { PurchaseUpdate } from './purchase-update';
import { quoted, quotedWithAuthor } from './quoted-comment';

function tell(
  people: readonly Person[],
  { purchase }: PurchaseUpdate,
  news: Pick<NewNotification, 'kind' | 'topic' | 'title'>,
  text: Message,
): NewNotification[] {
  return people.map((person) => ({ ...news, person, body: aboutRequest(purchase, text) }));
}

const holdersOf = (role: Role, { data }: PurchaseUpdate) => data.roleHolders.filter((person) => holds(person, role));

/** The proposer hears how their change was decided, or that it is stuck. */
function toProposer(update: PurchaseUpdate): NewNotification[] {
  const { purchase, data, event, before, after } = update;
  const change = purchase.orderChanges.at(-1);
  if (!change) return [];
  const proposer = holdersOf('buyer', update).filter(({ id }) => id === change.proposedBy);
  const stuck = newlyStuckTask(before, after);
  if (stuck?.task.action === 'approve_change' || stuck?.task.action === 'approve_review') {
    const title = msg('notification.order.changeStuck');
    return tell(proposer, update, { kind: 'action_needed', topic: 'stuck', title }, whyStuck(stuck, data));
  }
  if (event?.kind !== 'change_approved' && event?.kind !== 'change_rejected') return [];
  const text = event.comment ? quotedWithAuthor(event) : msg('general.amount', { amount: change.amount });
  if (event.kind === 'change_rejected')
    return tell(
      proposer,
      update,
      { kind: 'decided', topic: 'rejected', title: msg('notification.order.changeRejected') },
      text,
    );
  const title = msg(purchase.order?.placedOn ? 'notification.order.sendRevision' : 'notification.order.changeApproved');
  return tell(proposer, update, { kind: 'decided', topic: 'approved', title }, text);
}

/** A confirmation on time is only news. A problem or a later date needs a buyer. */
function toBuyers(update: PurchaseUpdate): NewNotification[] {
  const {
    purchase: { order },
    event,
  } = update;
  if (event?.kind !== 'supplier_objected' && event?.kind !== 'supplier_confirmed') return [];
  const buyers = holdersOf('buyer', update);
  const { id, name } = event.actor;
  if (!order || buyers.some((buyer) => buyer.id === id)) return [];
  const day = order.confirmedDeliveryOn;
  if (!day) {
    const title = msg('notification.order.problem', { name });
    return tell(buyers, update, { kind: 'action_needed', topic: 'delivery', title }, quoted(event.comment ?? ''));
  }
  const isLater = day > order.deliverBy;
  const title = msg(isLater ? 'notification.order.confirmedLater' : 'notification.order.confirmed', { name });
  return tell(
    buyers,
    update,
    { kind: isLater ? 'action_needed' : 'stage_changed', topic: 'delivery', title },
    msg('notification.order.deliveryOn', { day }),
  );
}

/** Tells finance of a return that causes no loss, such as one within the tolerance. A credit note may still be due. */
function toFinanceOnReturn(update: PurchaseUpdate): NewNotification[] {
  const { purchase, event } = update;
  if (event?.kind !== 'goods_returned' || invoiceBalance(purchase).invoiced.minor === 0 || findExcess(purchase, 'loss'))
    return [];
  const others = holdersOf('finance', update).filter(({ id }) => id !== event.actor.id);
  return tell(
    others,
    update,
    { kind: 'decided', topic: 'finance', title: msg('notification.order.returned') },
    quotedWithAuthor(event),
  );
}

export function orderNotifications(update: PurchaseUpdate, timeline: readonly TimelineEntry[]): NewNotification[] {
  const answers = toBuyers(update);
  const inCharge = answers.length > 0 ? buyersInCharge(timeline, update.data) : [];
  return [
    ...toProposer(update),
    ...answers.map((answer) => ({ ...answer, forDailyMail: !inCharge.includes(answer.person) })),
    ...toFinanceOnReturn(update),
  ];
}
