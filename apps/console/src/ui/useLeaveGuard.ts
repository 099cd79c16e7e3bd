import { useWindowEvent } from '@mantine/hooks';
import { useEffect } from 'react';
import { useBlocker } from 'react-router';
import { confirm } from './confirm';
import { useUnsavedWork } from './unsaved-work';

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    body: 'What you typed has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

/** Asks before unsaved changes are lost to another page, a reload or a closed tab. */
export function useLeaveGuard(dirty: boolean): void {
  useUnsavedWork(dirty);
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => dirty && currentLocation.pathname !== nextLocation.pathname,
  );
  useEffect(() => {
    if (blocker.state === 'blocked') void confirmDiscard().then((yes) => (yes ? blocker.proceed() : blocker.reset()));
  }, [blocker]);
  useWindowEvent('beforeunload', (event) => {
    if (dirty) event.preventDefault();
  });
}
