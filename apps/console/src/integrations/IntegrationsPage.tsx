import { Button } from '@mantine/core';
import { mdiOpenInNew } from '@mdi/js';
import { Icon } from '../ui/Icon';
import { PageHeader } from '../ui/PageHeader';
import { KeysCard } from './KeysCard';
import { WebhooksCard } from './WebhooksCard';

export function IntegrationsPage() {
  return (
    <>
      <PageHeader title="Integrations" subtitle="Connect your accounting and other systems">
        <Button component="a" href="/docs" target="_blank" variant="outline" leftSection={<Icon path={mdiOpenInNew} />}>
          API docs
        </Button>
      </PageHeader>
      <KeysCard />
      <WebhooksCard />
    </>
  );
}
