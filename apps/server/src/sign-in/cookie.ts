import { DAY } from '@countersign/core';
import { SESSION_LIFE } from './sessions';

function hiddenCookie(publicUrl: string, name: string, sameSite: 'strict' | 'lax', life: number) {
  const secure = publicUrl.startsWith('https:');
  return {
    name: secure ? `__Host-${name}` : name,
    options: { path: '/', httpOnly: true, sameSite, secure, maxAge: life / 1000 },
  } as const;
}

/** Browsers have no secure store, so their session lives where scripts cannot read it. */
export const sessionCookie = (publicUrl: string) => hiddenCookie(publicUrl, 'countersign', 'strict', SESSION_LIFE);

/** Tells the browser that left for the provider from any other. It is lax, since it must come back from another site. */
export const browserCookie = (publicUrl: string) => hiddenCookie(publicUrl, 'countersign-browser', 'lax', DAY);
