import { isWorthRetrying } from '@countersign/client';
import { workingRoles, type DelegationInput, type User } from '@countersign/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useUser } from '@/context/account';
import { useApi } from '@/context/services';
import { ignoreNotFound, SavedEarlier } from './failures';
import { NOT_PERSISTED } from './offline-cache';
import { fetchAllPages } from './paging';

function useDelegationsQuery() {
  const { delegations } = useApi();
  const { id: userId } = useUser();
  return { queryKey: ['delegations'], queryFn: () => fetchAllPages((page) => delegations.list({ ...page, userId })) };
}

/** This person's present and planned absences, and those in which they stand in. */
export function useDelegations() {
  return useQuery(useDelegationsQuery());
}

/** The colleagues who hold any of this person's working roles. */
export function usePossibleDeputies() {
  const { users } = useApi();
  const me = useUser();
  const roles = workingRoles(me);
  async function findAll(): Promise<User[]> {
    const holders = await Promise.all(
      roles.map((role) => fetchAllPages((page) => users.list({ ...page, role, active: true }))),
    );
    return [...new Map(holders.flat().map((user) => [user.id, user])).values()].filter(({ id }) => id !== me.id);
  }
  return useQuery({ queryKey: ['possible-deputies', roles], queryFn: findAll, ...NOT_PERSISTED });
}

const isSameAbsence = (a: DelegationInput, b: DelegationInput) =>
  a.toUserId === b.toUserId && a.startsOn === b.startsOn && a.endsOn === b.endsOn;

export function useDelegationCalls() {
  const { delegations } = useApi();
  const queryClient = useQueryClient();
  const list = useDelegationsQuery();
  const showChanged = () => queryClient.invalidateQueries({ queryKey: list.queryKey });

  const unanswered = useRef<DelegationInput[]>([]);

  async function savedTry() {
    if (unanswered.current.length === 0) return undefined;
    const saved = await queryClient.query({ ...list, staleTime: 0 });
    return unanswered.current.find((input) => saved.some((each) => isSameAbsence(each, input)));
  }

  // A first try may have gone through with its reply lost.
  return {
    create: async (input: DelegationInput) => {
      const earlier = await savedTry();
      if (earlier && !isSameAbsence(earlier, input)) throw new SavedEarlier();
      if (earlier) return;
      await delegations.create(input).catch((failure: unknown) => {
        if (isWorthRetrying(failure)) unanswered.current.push(input);
        void showChanged();
        throw failure;
      });
      await showChanged();
    },
    end: async (id: string) => {
      await delegations.remove(id).catch(ignoreNotFound);
      await showChanged();
    },
  };
}
