import { CHECKS_AFTER_RESTORE } from '@countersign/core';
import { Anchor, List } from '@mantine/core';
import { mdiCheck } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { api } from '../services/api';
import { useMe } from '../services/session';
import { Banner } from '../ui/Banner';
import { SmallButton } from '../ui/SmallButton';
import { confirm } from '../ui/confirm';
import { formatDateTime } from '../ui/format';
import { t } from '../ui/messages';
import { useAction } from '../ui/useAction';

function DismissButton() {
  const dismiss = useAction(api.company.dismissRestoreNotice, () =>
    confirm({
      title: t('restoreBanner.confirmTitle'),
      body: t('restoreBanner.confirmBody'),
      confirmLabel: t('restoreBanner.confirm'),
    }),
  );
  return (
    <SmallButton icon={mdiCheck} loading={dismiss.busy} onClick={dismiss.run}>
      {t('restoreBanner.markChecked')}
    </SmallButton>
  );
}

/** Finance sees it too, because an invoice that was paid after the backup is open again. */
export function RestoreBanner() {
  const { roles, company } = useMe();
  const restore = useQuery({ queryKey: ['restore-notice'], queryFn: api.company.restoreNotice }).data?.restore;
  if (!restore) return null;

  const isAdministrator = roles.includes('admin');
  return (
    <Banner tone="amber" action={isAdministrator && <DismissButton />}>
      <b>{t('restoreBanner.restored', { time: formatDateTime(restore.takenAt, company.timeZone) })}</b>{' '}
      {t('restoreBanner.missing', {
        time: formatDateTime(restore.restoredAt, company.timeZone),
        numbers: restore.skippedNumbers,
      })}{' '}
      {isAdministrator ? (
        <List fz="inherit" mt={4}>
          {CHECKS_AFTER_RESTORE.map((check) => (
            <List.Item key={check.code}>{t(check)}</List.Item>
          ))}
          <List.Item>
            {t.parts('restoreBanner.resume', {
              link: (
                <Anchor key="link" component={Link} to="/integrations" inherit c="inherit" underline="always">
                  {t('restoreBanner.integrations')}
                </Anchor>
              ),
            })}
          </List.Item>
        </List>
      ) : (
        t('restoreBanner.checkFirst')
      )}
    </Banner>
  );
}
