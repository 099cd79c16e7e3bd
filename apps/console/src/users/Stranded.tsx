import type { SomeRequests } from '@countersign/core';
import { Stack } from '@mantine/core';
import { Banner } from '../ui/Banner';
import { formatCount } from '../ui/format';
import { FewRequests } from './FewRequests';

export function Stranded(requests: SomeRequests) {
  if (requests.total === 0) return <Banner tone="green">No waiting request would be left with nobody.</Banner>;
  return (
    <Stack>
      <Banner tone="amber">{formatCount(requests.total, 'waiting request')} would be left with nobody.</Banner>
      <FewRequests {...requests} />
    </Stack>
  );
}
