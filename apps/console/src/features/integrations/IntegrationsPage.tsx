import { Button } from '@mantine/core';
import { mdiOpenInNew } from '@mdi/js';
import { Icon } from '../../ui/Icon';
import { PageHeader } from '../../ui/PageHeader';
import { t } from '../../ui/messages';
import { KeysCard } from './KeysCard';
import { WebhooksCard } from './WebhooksCard';

export function IntegrationsPage() {
  return (
    <>
      <PageHeader title={t('integrationsPage.title')} subtitle={t('integrationsPage.subtitle')}>
        <Button component="a" href="/docs" target="_blank" variant="outline" leftSection={<Icon path={mdiOpenInNew} />}>
          {t('integrationsPage.apiDocs')}
        </Button>
      </PageHeader>
      <KeysCard />
      <WebhooksCard />
    </>
  );
}
