import { isWorthRetrying } from '@countersign/client';
import type { UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { useOnline } from '@/context/online';
import { asSentence, dayAndTime } from '@/i18n/format';
import { messageOf } from '@/queries/failures';
import { useRefresh } from '@/queries/offline-cache';
import { Banner } from './Banner';
import { Column } from './Screen';

type Freshness = Pick<UseQueryResult, 'dataUpdatedAt' | 'error'>;

function showLastUpdated(at: number): string {
  const { form, ...when } = dayAndTime(at);
  return t(`connection.lastUpdated.${form}`, when);
}

/** Says how old a screen's data is, when it cannot be brought up to date. */
export function LastUpdatedBanner({ query }: { query: Freshness }) {
  const online = useOnline();
  const { refresh, refreshing } = useRefresh();
  // `dataUpdatedAt` is read last, because reading it makes the screen render again after every fetch.
  if ((online && !isWorthRetrying(query.error)) || query.dataUpdatedAt === 0) return null;
  return (
    <Column className="pb-2">
      <Banner
        urgent
        tone={online ? 'red' : 'grey'}
        icon={online ? 'alert-circle-outline' : 'cloud-off-outline'}
        lead={online ? asSentence(messageOf(query.error)) : t('connection.offline')}
        action={{ label: t('common.retry'), onPress: refresh, busy: refreshing }}
      >
        {showLastUpdated(query.dataUpdatedAt)}
      </Banner>
    </Column>
  );
}
