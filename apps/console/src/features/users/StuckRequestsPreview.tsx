import type { SomeRequests } from '@countersign/core';
import { Stack } from '@mantine/core';
import { Banner } from '../../ui/Banner';
import { t } from '../../ui/messages';
import { ShortRequestList } from './ShortRequestList';

export function StuckRequestsPreview(requests: SomeRequests) {
  if (requests.total === 0) return <Banner tone="green">{t('userAccount.noneStuck')}</Banner>;
  return (
    <Stack>
      <Banner tone="amber">{t('userAccount.wouldGetStuck', { count: requests.total })}</Banner>
      <ShortRequestList {...requests} />
    </Stack>
  );
}
