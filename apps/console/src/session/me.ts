import { ApiError } from '@countersign/client';
import type { Me } from '@countersign/core';
import { queryOptions } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { api, SESSION_KEY } from '../api';

export const sessionQuery = queryOptions({
  queryKey: [SESSION_KEY],
  queryFn: () =>
    api.me().catch((failure: unknown) => {
      if (failure instanceof ApiError && failure.status === 401) return null;
      throw failure;
    }),
});

export const installationQuery = queryOptions({
  queryKey: ['installation'],
  queryFn: api.installation,
  meta: { public: true },
});

export const MeContext = createContext<Me | null>(null);

/** The signed-in person and their company. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe works only on pages behind the sign-in');
  return me;
}
