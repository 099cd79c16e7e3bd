import { DAY, HOUR } from '@countersign/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { SESSION_LIFE } from './sessions';

function httpOnlyCookie(publicUrl: string, name: string, sameSite: 'strict' | 'lax', life: number) {
  const secure = publicUrl.startsWith('https:');
  return {
    name: secure ? `__Host-${name}` : name,
    options: { path: '/', httpOnly: true, sameSite, secure, maxAge: life / 1000 },
  } as const;
}

/** Browsers have no secure store, so their session lives where scripts cannot read it. */
export const sessionCookie = (publicUrl: string) => httpOnlyCookie(publicUrl, 'countersign', 'strict', SESSION_LIFE);

/** Identifies the browser that began a company sign-in. It is lax, since the browser comes back from another site. */
export const browserCookie = (publicUrl: string) => httpOnlyCookie(publicUrl, 'countersign-browser', 'lax', DAY);

const MOST_ATTEMPTS_KEPT = 10;

/** Holds the secrets of a browser's latest attempts, so that asking for a new code does not lose the earlier ones. */
export function attemptsCookie(publicUrl: string) {
  const { name, options } = httpOnlyCookie(publicUrl, 'countersign-attempts', 'strict', HOUR);
  const read = ({ cookies }: FastifyRequest) => cookies[name]?.split('.', MOST_ATTEMPTS_KEPT) ?? [];
  return {
    read,
    add: (reply: FastifyReply, secret: string) =>
      void reply.setCookie(name, [secret, ...read(reply.request)].join('.'), options),
    clear: (reply: FastifyReply) => void reply.clearCookie(name, options),
  };
}
