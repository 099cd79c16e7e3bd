import { useWindowEvent } from '@mantine/hooks';
import { useEffect, useEffectEvent } from 'react';
import { useBlocker, type Location } from 'react-router';
import { confirm } from './confirm';
import { t } from './messages';
import { useUnsavedWork } from './unsaved-work';

export const confirmDiscard = ({ inDoubt, busy }: { inDoubt: boolean; busy: boolean }) =>
  confirm({
    title: t('form.discardTitle'),
    body: inDoubt || busy ? t('form.discardMaybeSaved') : t('form.discardUnsaved'),
    confirmLabel: t('form.discard'),
    cancelLabel: t('form.keepEditing'),
    destructive: true,
  });

/** Asks before navigation, a reload or closing the tab loses unsaved work. Locations with one `pageOf` are one page. */
export function useLeaveGuard(
  unsaved: boolean,
  confirmLeaving: () => Promise<boolean>,
  placeOf = ({ pathname }: Location) => pathname,
): void {
  useUnsavedWork(unsaved);
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => unsaved && placeOf(currentLocation) !== placeOf(nextLocation),
  );
  const ask = useEffectEvent(confirmLeaving);
  useEffect(() => {
    if (blocker.state === 'blocked') void ask().then((yes) => (yes ? blocker.proceed() : blocker.reset()));
  }, [blocker]);
  useWindowEvent('beforeunload', (event) => {
    if (unsaved) event.preventDefault();
  });
}
