import { useWindowEvent } from '@mantine/hooks';
import { useEffect, useEffectEvent } from 'react';
import { useBlocker, type Location } from 'react-router';
import { useUnsavedWork } from '../services/unsaved-work';
import { confirm } from '../ui/confirm';
import { t } from '../ui/messages';

export const confirmDiscard = ({ maybeSaved, busy }: { maybeSaved: boolean; busy: boolean }) =>
  confirm({
    title: t('form.discardTitle'),
    body: maybeSaved || busy ? t('form.discardMaybeSaved') : t('form.discardUnsaved'),
    confirmLabel: t('form.discard'),
    cancelLabel: t('form.keepEditing'),
    destructive: true,
  });

/** Asks before navigation, a reload or closing the tab loses unsaved work. Locations with one `pageOf` are one page. */
export function useLeaveGuard(
  unsaved: boolean,
  confirmLeaving: () => Promise<boolean>,
  pageOf = ({ pathname }: Location) => pathname,
): void {
  useUnsavedWork(unsaved);
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => unsaved && pageOf(currentLocation) !== pageOf(nextLocation),
  );
  const ask = useEffectEvent(confirmLeaving);
  useEffect(() => {
    if (blocker.state === 'blocked') void ask().then((yes) => (yes ? blocker.proceed() : blocker.reset()));
  }, [blocker]);
  useWindowEvent('beforeunload', (event) => {
    if (unsaved) event.preventDefault();
  });
}
