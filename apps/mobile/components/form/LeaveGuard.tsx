import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/routes';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useUnloadWarning } from '@/device/unload-warning';

export function DiscardSheet({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('common.discardTitle')}
      text={t('common.discardText')}
      mark={{ icon: 'pencil-off-outline', tone: 'amber' }}
      onClose={onKeep}
      footer={
        <ButtonRow>
          <Button look="quiet" label={t('common.keepEditing')} onPress={onKeep} />
          <Button look="destructive" label={t('common.discard')} onPress={onDiscard} />
        </ButtonRow>
      }
    />
  );
}

/** Asks before a screen is left with something entered and not saved. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  useUnloadWarning(unsaved);
  return (
    leaving && <DiscardSheet onKeep={() => setLeaving(undefined)} onDiscard={() => navigation.dispatch(leaving)} />
  );
}
