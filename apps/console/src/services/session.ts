import type { Me } from '@countersign/core';
import { queryOptions } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { api, forgetSession, isSessionEnd, queryClient, SESSION_KEY, type Session } from './api';
import { languages } from './language';

const knownSession = () => queryClient.getQueryData<Session | null>([SESSION_KEY]) ?? null;

async function loadSession(): Promise<Session | null> {
  try {
    const me = await languages.fetchMe(api);
    // Every tab shares the cookie, so someone else may have signed in meanwhile.
    if (me.id !== (knownSession() ?? me).id) forgetSession();
    await languages.follow(me);
    return me;
  } catch (failure) {
    await languages.follow(knownSession());
    if (isSessionEnd(failure)) return knownSession();
    throw failure;
  }
}

export const sessionQuery = queryOptions({ queryKey: [SESSION_KEY], queryFn: loadSession });

/** Takes a person whom a write has answered with, and shows their language. */
export async function setSession(me: Me): Promise<void> {
  await queryClient.cancelQueries(sessionQuery);
  await languages.follow(me);
  queryClient.setQueryData(sessionQuery.queryKey, me);
}

export const installationQuery = queryOptions({
  queryKey: ['installation'],
  queryFn: api.installation,
  meta: { public: true },
});

export const MeContext = createContext<Session | null>(null);

/** The signed-in person and their company. */
export function useMe(): Session {
  const me = use(MeContext);
  if (!me) throw new Error('useMe works only on pages behind the sign-in');
  return me;
}
