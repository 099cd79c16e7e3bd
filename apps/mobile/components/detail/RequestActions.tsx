import type { RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ActionBar } from '@/components/ui/Screen';
import { Note } from '@/components/ui/Text';
import { useOnline } from '@/context/online';
import { ACTION_ICONS, actionLabel, offeredActions, type Step } from './action-looks';

interface ActionsProps {
  request: RequestDetail;
  only?: Step[];
  onStart: (step: Step) => void;
}

const isRefusal = (name: Step) => name === 'reject' || name === 'decline_ask';

/** The bar of this person's actions. The main one is the first that can move the request on. */
export function RequestActions({ request, only, onStart }: ActionsProps) {
  const online = useOnline();
  const actions = offeredActions(request, only);
  const main = actions.find(({ name, enabled }) => enabled && !isRefusal(name)) ?? actions[0];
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
          <Button key={action.name} {...button(action)} look={isRefusal(action.name) ? 'danger' : 'outline'} />
        ))}
        <Button {...button(main)} icon={ACTION_ICONS[main.name]} />
      </ButtonRow>
    </ActionBar>
  );
}
