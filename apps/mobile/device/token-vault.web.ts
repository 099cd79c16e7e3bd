import type { TokenVault } from './types';

/** A browser has no secure store, so its session is a cookie that scripts cannot read. */
export const tokenVault: TokenVault = {
  usesCookie: true,
  load: () => Promise.resolve(null),
  save: () => Promise.resolve(),
};
