import { msg } from '@countersign/messages';
import type { RuleData } from '../model/action-context';
import { aboutRequest, type NewNotification } from '../model/notification';
import type { Purchase } from '../model/purchase';
import { noticeDueOn, renewalDates, renewalPeople, renewalStatus } from '../renewals/renewal-state';
import type { PurchaseUpdate } from './purchase-update';
import { quoted } from './quoted-comment';

export const RENEWAL_ANSWERS = ['renewed', 'let_end', 'let_end_undone'] as const;

/** One for each person who is asked. There are none unless the renewal is due. */
export function renewalReminders(purchase: Purchase, data: RuleData): NewNotification[] {
  const [{ renewsOn }, noticeDay] = [purchase, noticeDueOn(purchase)];
  if (!renewsOn || !noticeDay || renewalStatus(purchase, noticeDay, data.today) !== 'due') return [];
  return renewalPeople(purchase.costCentre, data.requester, data).map((person) => ({
    person,
    kind: 'action_needed',
    topic: 'renewal',
    title: msg('renewal.needed'),
    body: aboutRequest(purchase, renewalDates({ renewsOn, noticeDueOn: noticeDay }, data.today)),
  }));
}

/** When one person answers, the others who could have answered are told. */
export function toRenewalPeople({ purchase, data, event }: PurchaseUpdate): NewNotification[] {
  const answer = RENEWAL_ANSWERS.find((kind) => kind === event?.kind);
  const [{ renewsOn }, noticeDay] = [purchase, noticeDueOn(purchase)];
  if (!event || !answer || !renewsOn || !noticeDay) return [];
  const news = event.comment ? quoted(event.comment) : renewalDates({ renewsOn, noticeDueOn: noticeDay }, data.today);
  return renewalPeople(purchase.costCentre, data.requester, data).map((person) => ({
    person,
    kind: 'decided',
    topic: 'renewal',
    title: msg(`renewal.news.${answer}`, { name: event.actor.name }),
    body: aboutRequest(purchase, news),
  }));
}
