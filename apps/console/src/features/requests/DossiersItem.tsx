import { MOST_DOSSIERS, type RequestFilter } from '@countersign/core';
import { Text } from '@mantine/core';
import { mdiFolderZipOutline } from '@mdi/js';
import { DownloadItem } from '../../ui/FormatMenu';
import { linkTo } from '../../ui/link-to';
import { t } from '../../ui/messages';

export function DossiersItem({ filter, total }: { filter: RequestFilter; total: number | undefined }) {
  const tooMany = total !== undefined && total > MOST_DOSSIERS;
  const href = linkTo('/dossiers.zip', { ...filter, limit: undefined, cursor: undefined });
  return (
    <DownloadItem href={href} icon={mdiFolderZipOutline} disabled={!total || tooMany}>
      {t('requestsPage.dossiers')}
      {tooMany && <Text size="xs">{t('requestsPage.tooManyDossiers', { max: MOST_DOSSIERS })}</Text>}
    </DownloadItem>
  );
}
