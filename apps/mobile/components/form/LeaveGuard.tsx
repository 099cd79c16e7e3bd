import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/components/routes';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useUnloadWarning } from '@/device/unload-warning';

interface DiscardSheetProps {
  /** It was sent and no answer came, so it may have been saved. */
  unanswered?: boolean;
  onKeep: () => void;
  onDiscard: () => void;
}

export function DiscardSheet({ unanswered, onKeep, onDiscard }: DiscardSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('common.discardTitle')}
      text={unanswered ? t('form.maybeSaved') : t('common.discardText')}
      titleIcon={{ icon: 'pencil-off-outline', tone: 'amber' }}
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

interface LeaveGuardProps extends Partial<Omit<DiscardSheetProps, 'onKeep'>> {
  unsaved: boolean;
}

/** Asks before a screen is left with something entered and not saved. */
export function LeaveGuard({ unsaved, unanswered, onDiscard }: LeaveGuardProps) {
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  useUnloadWarning(unsaved);
  return (
    leaving && (
      <DiscardSheet
        unanswered={unanswered}
        onKeep={() => setLeaving(undefined)}
        onDiscard={() => {
          onDiscard?.();
          navigation.dispatch(leaving);
        }}
      />
    )
  );
}
