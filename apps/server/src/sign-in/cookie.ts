import { SESSION_LIFE } from './sessions';

/** Browsers have no secure store, so their session lives where scripts cannot read it. */
export function sessionCookie(publicUrl: string) {
  const secure = publicUrl.startsWith('https:');
  return {
    name: secure ? '__Host-countersign' : 'countersign',
    options: { path: '/', httpOnly: true, sameSite: 'strict', secure, maxAge: SESSION_LIFE / 1000 },
  } as const;
}
