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

/** The roles that a deputy takes over, with their own limit where that matters. */
export function showCover(deputy: User, roles: readonly Role[]): string {
  return dotted(showRoles(roles), roles.includes('final_approver') && t('away.limit', { limit: showLimit(deputy) }));
}
