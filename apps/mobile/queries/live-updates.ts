import type { LiveEvent } from '@countersign/core';
import { matchQuery, useQueryClient, type Query, type QueryFilters } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import { useForeground, useOnline } from '@/context/online';
import { useServices } from '@/context/services';
import { FILES_KEY } from './files';
import { goodsInKeys } from './goods-in';
import { HOME_KEY, useHome } from './home';
import { NOTIFICATIONS_KEY } from './notifications';
import { detailsLinkedTo, requestKeys } from './requests';
import { createThrottledRefresh } from './throttled-refresh';

const WAITING_LISTS = { queryKey: [...requestKeys.lists, { waiting: true }] };

const Rows = z.object({ pages: z.array(z.object({ items: z.array(z.object({ id: z.string() })) })) });

const shows = ({ state }: Query, requestId: string) =>
  Rows.safeParse(state.data).data?.pages.some(({ items }) => items.some(({ id }) => id === requestId)) ?? true;

function outdatedBy(event: LiveEvent): QueryFilters[] {
  switch (event.type) {
    case 'everything':
      return [{}];
    case 'notifications':
      return [{ queryKey: HOME_KEY }, { queryKey: NOTIFICATIONS_KEY }];
    case 'request':
      return [
        { queryKey: requestKeys.detail(event.requestId) },
        detailsLinkedTo(event.requestId),
        { queryKey: HOME_KEY },
        { queryKey: FILES_KEY },
        { queryKey: goodsInKeys.order(event.requestId) },
        { queryKey: goodsInKeys.lists },
        {
          queryKey: requestKeys.lists,
          predicate: (list) => !matchQuery(WAITING_LISTS, list) || shows(list, event.requestId),
        },
      ];
  }
}

/** Keeps what is on show up to date, while the app is in sight. */
export function useLiveUpdates(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const [{ refresh, stop }] = useState(() => createThrottledRefresh(queryClient));
  const online = useOnline();
  const listening = useForeground() && online;
  const home = useHome().data;
  const lastHome = useRef(home);

  useEffect(() => {
    if (!listening) return undefined;
    return push.onMessage((event) => outdatedBy(event).forEach((filters) => refresh(filters)));
  }, [push, listening, refresh]);

  // Most changes in a company are other people's work. Home's counts tell when one is this person's.
  useEffect(() => {
    const before = lastHome.current;
    lastHome.current = home;
    if (!home || !before) return;
    if (home.unread !== before.unread) refresh({ queryKey: NOTIFICATIONS_KEY });
    if (home.waiting !== before.waiting) refresh(WAITING_LISTS);
  }, [home, refresh]);

  useEffect(() => stop, [stop]);
}
