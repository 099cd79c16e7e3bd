import { msg, type Message } from '@countersign/messages';
import { addDays, type Day } from '../calendar';
import type { CompanyData } from '../model/action-context';
import { isApproved, isStopped, type Purchase } from '../model/purchase';
import { lineProgress } from '../orders/line-progress';
import { canTakeWork } from '../people/auditors';
import { actorLabel, reviewerAndDeputies, type Actor } from '../people/deputies';
import { holds, type Person } from '../people/person';
import { caseless } from '../text-matching';
import type { RenewalStatus, RenewalView } from './schemas';

export const REMINDER_DAYS_BEFORE_NOTICE = 30;

/** A contract is due once its notice day is this one or an earlier one. */
export const lastNoticeDayDue = (today: Day) => addDays(today, REMINDER_DAYS_BEFORE_NOTICE);

export const noticeDayOf = (renewsOn: Day, noticeDays: number | null) => addDays(renewsOn, -(noticeDays ?? 0));

/** It was rejected or cancelled, or its order was ended with nothing received. */
export function fellThrough(purchase: Purchase): boolean {
  if (purchase.orderEndedOn === null) return isStopped(purchase);
  return lineProgress(purchase).every(({ receivedQty }) => receivedQty === '0');
}

/** Null for a purchase that does not renew, or is not approved yet. */
export function noticeDueOn(purchase: Purchase): Day | null {
  const { renewsOn, noticeDays } = purchase;
  return renewsOn && isApproved(purchase) && !fellThrough(purchase) ? noticeDayOf(renewsOn, noticeDays) : null;
}

export function renewalStatus(
  { renewalId, letEndOn }: Pick<Purchase, 'renewalId' | 'letEndOn'>,
  noticeDay: Day,
  today: Day,
): RenewalStatus {
  if (renewalId) return 'renewed';
  if (letEndOn) return 'ending';
  return noticeDay <= lastNoticeDayDue(today) ? 'due' : 'upcoming';
}

/**
 * Those who are reminded of a renewal, and may answer: the requester, and the cost centre's owner with today's deputies.
 * If none of them can answer, it is the administrators.
 */
export function renewalPeople(costCentre: string, requester: Person, data: CompanyData): Actor[] {
  const owners = reviewerAndDeputies(data.ownerIds.get(caseless(costCentre)) ?? null, data);
  const people = [requester, ...owners.filter((owner) => owner.id !== requester.id && canTakeWork(owner))].filter(
    ({ active }) => active,
  );
  return people.length > 0 ? people : data.roleHolders.filter((holder) => holds(holder, 'admin'));
}

export function whoAnswersRenewal({ status, people, noticeDueOn: noticeDay }: RenewalView): Message {
  const names = people.map(actorLabel);
  if (status === 'due') return msg('renewal.waitsFor', { names });
  return msg('renewal.remindedFrom', { names, day: addDays(noticeDay, -REMINDER_DAYS_BEFORE_NOTICE) });
}

export function renewalDates(dates: Pick<RenewalView, 'renewsOn' | 'noticeDueOn'>, today: Day): Message {
  const { renewsOn, noticeDueOn: noticeDay } = dates;
  if (renewsOn < today) return msg('renewal.dates.renewalPassed', { renewsOn });
  if (noticeDay === renewsOn) return msg('renewal.dates.noNotice', { renewsOn });
  return msg(noticeDay < today ? 'renewal.dates.noticePassed' : 'renewal.dates.ahead', { renewsOn, noticeDay });
}
