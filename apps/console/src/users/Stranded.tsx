import type { SomeRequests } from '@countersign/core';
import { Stack } from '@mantine/core';
import { Banner } from '../ui/Banner';
import { formatCount } from '../ui/format';
import { FewRequests } from './FewRequests';

export function Stranded(requests: SomeRequests) {
  if (requests.total === 0)
    return <Banner tone="green">No open request would get stuck, now or at a later step.</Banner>;
  return (
    <Stack>
      <Banner tone="amber">{formatCount(requests.total, 'open request')} would get stuck.</Banner>
      <FewRequests {...requests} />
    </Stack>
  );
}
