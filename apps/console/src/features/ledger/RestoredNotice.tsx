import { checkMayExportOrClose } from '@countersign/core';
import { mdiCheck } from '@mdi/js';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Banner } from '../../ui/Banner';
import { SmallButton } from '../../ui/SmallButton';
import { confirm } from '../../ui/confirm';
import { formatDateTime } from '../../ui/format';
import { t } from '../../ui/messages';
import { useAction } from '../../ui/useAction';

export function RestoredNotice({ takenAt }: { takenAt: string }) {
  const me = useMe();
  const dismiss = useAction(api.ledger.dismissRestoreNotice, () =>
    confirm({
      title: t('ledgerPage.restored.confirmTitle'),
      body: t('ledgerPage.restored.confirmBody'),
      confirmLabel: t('restoreBanner.markChecked'),
    }),
  );
  const button = (
    <SmallButton icon={mdiCheck} flex="none" loading={dismiss.busy} onClick={dismiss.run}>
      {t('restoreBanner.markChecked')}
    </SmallButton>
  );
  return (
    <Banner tone="amber" action={!checkMayExportOrClose(me) && button}>
      <b>{t('ledgerPage.restored.title', { time: formatDateTime(takenAt, me.company.timeZone) })}</b>{' '}
      {t('ledgerPage.restored.detail')}
    </Banner>
  );
}
