import type { BackgroundCheck } from './alert-types';

const EVERY_MS = 60_000;

let started = false;

/** A hidden tab gives up its event stream, since a browser has only six connections for all tabs. */
export const backgroundCheck: BackgroundCheck = {
  define(check) {
    setInterval(() => {
      if (started && document.hidden) check().catch(() => undefined);
    }, EVERY_MS);
  },
  start() {
    started = true;
    return Promise.resolve();
  },
  stop() {
    started = false;
    return Promise.resolve();
  },
};
