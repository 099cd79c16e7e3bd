import type { Named, Role, User } from '@countersign/core';
import { t } from 'i18next';
import { dotted, showAmount } from '@/i18n/format';

export function showLimit({ approvalLimit, currency }: User): string {
  return approvalLimit === null ? t('profile.unlimited') : showAmount({ amount: approvalLimit, currency });
}

export const showRoles = (roles: readonly Role[]) => roles.map((role) => t(`role.${role}`)).join(', ');

/** "Bea for Aron", when someone acts as a deputy. */
export function showActor(name: string, onBehalfOf: Named | undefined): string {
  return onBehalfOf ? t('deputy.actingFor', { name, absent: onBehalfOf.name }) : name;
}

const MAX_NAMES = 3;

/** "A", "A or B", "A, B or C", and then "A, B or 4 others". Hermes, the phones' engine, has no `Intl.ListFormat`. */
function listNames(names: string[], joint: 'Or' | 'And'): string {
  const first = names.slice(0, Math.min(names.length, MAX_NAMES) - 1);
  const [last = '', ...more] = names.slice(first.length);
  if (more.length > 0) return t(`waitingFor.names${joint}More`, { first, count: more.length + 1 });
  return first.length > 0 ? t(`waitingFor.names${joint}Last`, { first, last }) : last;
}

export const anyOf = (names: string[]) => listNames(names, 'Or');
export const allOf = (names: string[]) => listNames(names, 'And');

/** Reviewing is no role, but a deputy takes it over like one. */
export function showDuties(roles: readonly Role[], withReviews: boolean): string {
  return [showRoles(roles), withReviews && t('reviews.reviewer')].filter(Boolean).join(', ');
}

/** The roles that a deputy takes over, with their own limit where that matters. */
export function showCover(deputy: User, roles: readonly Role[], withReviews: boolean): string {
  return dotted(
    showDuties(roles, withReviews),
    roles.includes('final_approver') && t('away.limit', { limit: showLimit(deputy) }),
  );
}
