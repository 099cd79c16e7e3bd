import type { RequestAction, RequestDetail } from '@countersign/core';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Menu, MenuItem } from '@/components/ui/Menu';
import { ActionBar } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Note } from '@/components/ui/Text';
import { useOnline } from '@/context/online';
import { useRefresh } from '@/queries/cache';
import { ACTION_ICONS, actionLabel, offeredActions } from './action-looks';

interface ActionsProps {
  request: RequestDetail;
  onStart: (action: RequestAction) => void;
}

/** The bar of this person's actions. The main one is the first that can move the request on. */
export function RequestActions({ request, only, onStart }: ActionsProps & { only?: RequestAction[] }) {
  const { t } = useTranslation();
  const online = useOnline();
  const actions = offeredActions(request, only);
  const main = actions.find(({ name, enabled }) => enabled && name !== 'reject') ?? actions[0];
  if (!main) return null;

  const others = actions.filter((action) => action !== main).reverse();
  const reasons = online ? new Set(actions.flatMap(({ reason }) => reason ?? [])) : [t('connection.reconnectToAct')];
  const button = ({ name, enabled }: typeof main) => ({
    label: actionLabel(name, request),
    disabled: !enabled || !online,
    onPress: () => onStart(name),
  });

  return (
    <ActionBar>
      {[...reasons].map((reason) => (
        <Note key={reason} className="text-center">
          {reason}
        </Note>
      ))}
      <ButtonRow>
        {others.map((action) => (
          <Button key={action.name} {...button(action)} look={action.name === 'reject' ? 'danger' : 'outline'} />
        ))}
        <Button {...button(main)} icon={ACTION_ICONS[main.name]} />
      </ButtonRow>
    </ActionBar>
  );
}

export function RequestMenu({ request, onStart, onClose }: ActionsProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { refresh } = useRefresh();
  const inBar = offeredActions(request);
  return (
    <Sheet title={request.number} text={request.title} onClose={onClose}>
      <Menu>
        <MenuItem
          icon="refresh"
          label={t('common.refresh')}
          onPress={() => {
            refresh();
            onClose();
          }}
        />
        {request.actions
          .filter((action) => !inBar.includes(action))
          .map(({ name, enabled, reason }) => (
            <MenuItem
              key={name}
              icon={ACTION_ICONS[name]}
              label={actionLabel(name, request)}
              note={reason}
              danger={name === 'cancel'}
              disabled={!enabled || !online}
              onPress={() => onStart(name)}
            />
          ))}
      </Menu>
    </Sheet>
  );
}
