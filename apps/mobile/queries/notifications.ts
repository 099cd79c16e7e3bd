import type { MailChoice, Notification } from '@countersign/core';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '@/context/services';
import { HOME_KEY } from './home';
import { pagedQuery } from './paging';

export const NOTIFICATIONS_KEY = ['notifications'];
const MAIL_CHOICE_KEY = ['mail-choice'];

export function useNotifications() {
  return useInfiniteQuery(pagedQuery(NOTIFICATIONS_KEY, useApi().notifications.list, {}));
}

/** Marks one notification as read, or all of them. */
export function useMarkRead() {
  const { notifications } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (which: Pick<Notification, 'id'> | 'all') =>
      which === 'all' ? notifications.markAllRead() : notifications.markRead(which.id),
    onSuccess: () =>
      Promise.all([NOTIFICATIONS_KEY, HOME_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
  });
}

export function useMailChoice() {
  return useQuery({ queryKey: MAIL_CHOICE_KEY, queryFn: useApi().notifications.mailChoice });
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
