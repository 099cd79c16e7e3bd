import type { MailChoice, Notification } from '@countersign/core';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useApi } from '@/context/services';
import { HOME_KEY } from './home';
import { itemsOf, pagedQuery } from './paging';

export const NOTIFICATIONS_KEY = ['notifications'];
const MAIL_CHOICE_KEY = ['mail-choice'];

export function useNotifications() {
  return useInfiniteQuery(pagedQuery(NOTIFICATIONS_KEY, useApi().notifications.list, {}));
}

const showRead = (queryClient: QueryClient) =>
  Promise.all([NOTIFICATIONS_KEY, HOME_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })));

/** Marks one notification as read, or all of them. */
export function useMarkRead() {
  const { notifications } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (which: Pick<Notification, 'id'> | 'all') =>
      which === 'all' ? notifications.markAllRead() : notifications.markRead(which.id),
    onSuccess: () => showRead(queryClient),
  });
}

/** Marks requests' notifications as read after acting on them. If this fails, they stay unread. */
export function useMarkReadAbout() {
  const { notifications } = useApi();
  const queryClient = useQueryClient();
  return (...requestIds: string[]) => {
    const { queryKey } = pagedQuery(NOTIFICATIONS_KEY, notifications.list, {});
    const known = queryClient.getQueryData(queryKey);
    const unread = known ? itemsOf(known).filter((each) => requestIds.includes(each.requestId) && !each.read) : [];
    if (unread.length > 0)
      void Promise.allSettled(unread.map(({ id }) => notifications.markRead(id))).then(() => showRead(queryClient));
  };
}

export function useMailChoice() {
  return useQuery({ queryKey: MAIL_CHOICE_KEY, queryFn: useApi().notifications.mailChoice, refetchOnMount: 'always' });
}

export function useChooseMail() {
  const { notifications } = useApi();
  const queryClient = useQueryClient();
  return async (choice: MailChoice) => {
    const saved = await notifications.chooseMail(choice);
    await queryClient.cancelQueries({ queryKey: MAIL_CHOICE_KEY });
    queryClient.setQueryData(MAIL_CHOICE_KEY, saved);
  };
}
