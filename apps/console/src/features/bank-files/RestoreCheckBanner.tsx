import { checkMayUseBank } from '@countersign/core';
import { mdiCheck } from '@mdi/js';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Banner } from '../../ui/Banner';
import { SmallButton } from '../../ui/SmallButton';
import { confirm } from '../../ui/confirm';
import { formatDateTime } from '../../ui/format';
import { t } from '../../ui/messages';
import { useAction } from '../../ui/useAction';
import { useBankStatus } from './queries';

export function RestoreCheckBanner() {
  const me = useMe();
  const status = useBankStatus();
  const check = useAction(api.bankFiles.markChecked, () =>
    confirm({
      title: t('bankPage.restore.title'),
      body: t('bankPage.restore.body'),
      confirmLabel: t('bankPage.restore.confirm'),
    }),
  );
  if (!status?.inUse || !status.uncheckedSince) return null;
  const button = (
    <SmallButton icon={mdiCheck} loading={check.busy} onClick={check.run}>
      {t('bankPage.restore.checked')}
    </SmallButton>
  );
  return (
    <Banner tone="amber" action={!checkMayUseBank(me) && button}>
      {t('bankPage.restore.banner', { time: formatDateTime(status.uncheckedSince, me.company.timeZone) })}
    </Banner>
  );
}
