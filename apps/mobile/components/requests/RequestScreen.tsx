import { hasStatus } from '@countersign/client';
import type { RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useAppNavigation } from '@/components/routes';
import { FormSkeleton } from '@/components/Skeleton/Skeletons';
import { LastUpdatedBanner } from '@/components/ui/LastUpdatedBanner';
import { LoadFailed } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Body, Screen } from '@/components/ui/Screen';
import { useLayout } from '@/context/layout';
import { ShownRequestContext } from '@/context/shown-request';
import { dotted } from '@/i18n/format';
import { useRequest } from '@/queries/requests';

interface RequestScreenProps {
  id: string;
  /** Without one, the screen is named after the request's number. */
  title?: string;
  skeleton?: ReactNode;
  control?: (request: RequestDetail) => ReactNode;
  children: (request: RequestDetail) => ReactNode;
}

/** Any screen about one request: its header, and its loading, failed and offline states. */
export function RequestScreen({ id, title, skeleton = <FormSkeleton />, control, children }: RequestScreenProps) {
  const navigation = useAppNavigation();
  const { stacked, roomy } = useLayout();
  const query = useRequest(id);
  const request = hasStatus(query.error, 404) ? undefined : query.data;
  return (
    <Screen>
      <Header
        title={title ?? request?.number ?? t('detail.title')}
        subtitle={
          title &&
          request &&
          dotted(request.number, !stacked && request.title.length <= (roomy ? 80 : 48) && request.title)
        }
        control={request && control?.(request)}
        // Also after a reload, when the request's own screen is not underneath.
        onBack={title ? () => navigation.popTo('RequestDetail', { id }) : undefined}
      />
      <LastUpdatedBanner query={query} />
      {request ? (
        <ShownRequestContext key={id} value={request}>
          {children(request)}
        </ShownRequestContext>
      ) : (
        <Body>{query.error ? <LoadFailed failure={query.error} /> : skeleton}</Body>
      )}
    </Screen>
  );
}
