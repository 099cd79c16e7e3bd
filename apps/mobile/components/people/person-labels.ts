import type { Named, Role, User } from '@countersign/core';
import { msg } from '@countersign/messages';
import { t } from 'i18next';
import { showMessage } from '@/i18n';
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

/** "A", "A or B", "A, B or C", and then "A, B or 4 others". */
function listNames(names: string[], joint: 'anyOf' | 'allOf'): string {
  if (names.length <= MAX_NAMES) return showMessage(msg(`general.${joint}`, { names }));
  const first = names.slice(0, MAX_NAMES - 1);
  return t(`common.${joint}Many`, { first, count: names.length - first.length });
}

export const anyOf = (names: string[]) => listNames(names, 'anyOf');
export const allOf = (names: string[]) => listNames(names, 'allOf');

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
