import type { Button as ActionButton, RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import type { PropsWithChildren } from 'react';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ActionBar } from '@/components/ui/Screen';
import { Note } from '@/components/ui/Text';
import { useOnline } from '@/context/online';
import { actionLabel } from './action-display';
import { actionEntry, ACTIONS, type UiAction } from './action-table';

interface RequestActionBarProps extends PropsWithChildren {
  request: RequestDetail;
  actions: ActionButton<UiAction>[];
  onStart: (name: UiAction, request: RequestDetail) => void;
}

/** The bar of this person's actions. The main one is the first that can move the request on. */
export function RequestActionBar({ request, actions, onStart, children }: RequestActionBarProps) {
  const online = useOnline();
  const main = actions.find(({ name, enabled }) => enabled && !actionEntry(name).danger) ?? actions[0];
  if (!main) return children ? <ActionBar>{children}</ActionBar> : null;

  const others = actions.filter((action) => action !== main).reverse();
  const reasons = online ? new Set(actions.flatMap(({ reason }) => reason ?? [])) : [t('connection.reconnectToAct')];
  const button = ({ name, enabled }: typeof main) => ({
    label: actionLabel(name, request),
    disabled: !enabled || !online,
    onPress: () => onStart(name, request),
  });

  return (
    <ActionBar>
      {children}
      {[...reasons].map((reason) => (
        <Note key={reason} className="text-center">
          {reason}
        </Note>
      ))}
      <ButtonRow>
        {others.map((action) => (
          <Button key={action.name} {...button(action)} look={actionEntry(action.name).danger ? 'danger' : 'outline'} />
        ))}
        <Button {...button(main)} icon={ACTIONS[main.name].icon} />
      </ButtonRow>
    </ActionBar>
  );
}
