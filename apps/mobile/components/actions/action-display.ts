import type { Button, RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { actionEntry, actionHas, ACTIONS, ORDER_MENU_ACTIONS, type UiAction } from './action-table';

export function actionLabel(name: UiAction, request: RequestDetail): string {
  return actionEntry(name).texts?.(request)?.label ?? t(`action.${name}.label`);
}

/** This person's buttons on the request and on its order. */
export function listedActions({ actions, order }: RequestDetail): Button<UiAction>[] {
  const onOrder = ORDER_MENU_ACTIONS.flatMap((name) => {
    const button = order?.actions.find((action) => action.name === name);
    return button ? { ...button, name } : [];
  });
  return [...actions, ...onOrder];
}

/** This person's buttons that someone waits for, in the table's order. */
function awaitedActions(request: RequestDetail): Button<UiAction>[] {
  const buttons = (Object.keys(ACTIONS) as (keyof typeof ACTIONS)[]).flatMap((name): Button<UiAction>[] => {
    if (!actionHas(name, 'isOffered')) return request.actions.filter((button) => button.name === name);
    return ACTIONS[name].isOffered(request) ? [{ name, enabled: true }] : [];
  });
  return buttons.filter((button) => actionEntry(button.name).isAwaited?.(request, button) ?? true);
}

export const isReview = (name: string) => name === 'approve_review' || name === 'refuse_review';

export const isAskedToReview = ({ actions }: RequestDetail) => actions.some(({ name }) => isReview(name));

/** A review has the bar to itself. What the reviewer can do in other roles is in the menu until they have given it. */
export function requestBarActions(request: RequestDetail): Button<UiAction>[] {
  const inBar = awaitedActions(request).filter(({ name }) => actionEntry(name).inBar?.(request));
  return isAskedToReview(request) ? inBar.filter(({ name }) => isReview(name)) : inBar;
}

export function menuActions(request: RequestDetail): Button<UiAction>[] {
  const inBar = new Set<UiAction | undefined>(requestBarActions(request).map(({ name }) => name));
  return listedActions(request).filter(({ name }) => !inBar.has(name) && !inBar.has(actionEntry(name).sameAs));
}

export function financeBarActions(request: RequestDetail): Button<UiAction>[] {
  const rankOf = ({ name }: Button<UiAction>) => actionEntry(name).financeBarRank ?? 0;
  return awaitedActions(request)
    .filter((button) => rankOf(button) > 0)
    .sort((a, b) => rankOf(a) - rankOf(b));
}
