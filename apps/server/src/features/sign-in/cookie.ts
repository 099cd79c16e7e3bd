import { DAY, HOUR } from '@countersign/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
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

const MOST_ATTEMPTS_KEPT = 10;

/** Holds the secrets of a browser's latest attempts, so that asking for a new code does not lose the earlier ones. */
export function attemptsCookie(publicUrl: string) {
  const { name, options } = hiddenCookie(publicUrl, 'countersign-attempts', 'strict', HOUR);
  const read = ({ cookies }: FastifyRequest) => cookies[name]?.split('.', MOST_ATTEMPTS_KEPT) ?? [];
  return {
    read,
    add: (reply: FastifyReply, secret: string) =>
      void reply.setCookie(name, [secret, ...read(reply.request)].join('.'), options),
    clear: (reply: FastifyReply) => void reply.clearCookie(name, options),
  };
}
