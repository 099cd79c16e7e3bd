import { HOUR } from '@countersign/core';
import { useEffect, useState } from 'react';
import { BASE_PATH } from './shell';

/** Time for a draft that was just left to reach the disk. */
const SETTLE_MS = 2000;

// Missing over plain HTTP.
const workers = 'serviceWorker' in navigator ? navigator.serviceWorker : undefined;

function lookForRelease() {
  if (!document.hidden) workers?.ready.then((registration) => registration.update()).catch(() => undefined);
}

export function registerServiceWorker(): void {
  if (!workers || __DEV__) return;
  workers.register(`${BASE_PATH}/service-worker.js`).catch(console.warn);
  // A browser looks by itself only when a page loads, and an app on the home screen stays open for weeks.
  document.addEventListener('visibilitychange', lookForRelease);
  setInterval(lookForRelease, HOUR);
}

/** Reloads once a new release is on the device, but never under a form. */
export function useReloadOnNewRelease(safeToReload: boolean): void {
  const [released, setReleased] = useState(false);

  useEffect(() => {
    // The very first worker brings the release that is running already.
    let hadWorker = Boolean(workers?.controller);
    function onNewWorker() {
      setReleased(hadWorker);
      hadWorker = true;
    }
    workers?.addEventListener('controllerchange', onNewWorker);
    return () => workers?.removeEventListener('controllerchange', onNewWorker);
  }, []);

  useEffect(() => {
    if (!released || !safeToReload) return undefined;
    const timer = setTimeout(() => location.reload(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [released, safeToReload]);
}

export function tintTitleBar(colour: string): void {
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colour);
}
