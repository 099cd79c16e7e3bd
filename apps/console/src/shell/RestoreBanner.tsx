import { CHECKS_AFTER_RESTORE } from '@countersign/core';
import { Anchor, List } from '@mantine/core';
import { mdiCheck } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { api } from '../api';
import { useMe } from '../session/me';
import { Banner } from '../ui/Banner';
import { confirm } from '../ui/confirm';
import { formatMoment } from '../ui/format';
import { SmallButton } from '../ui/SmallButton';
import { useAction } from '../ui/useAction';

function DismissButton() {
  const dismiss = useAction(api.company.dismissRestoreNotice, () =>
    confirm({
      title: 'Have the records been checked?',
      body: 'This removes the notice for everyone. The audit log keeps the backup’s date and the skipped numbers.',
      confirmLabel: 'Remove notice',
    }),
  );
  return (
    <SmallButton icon={mdiCheck} loading={dismiss.busy} onClick={dismiss.run}>
      Mark as checked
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
      <b>The records were restored from a backup of {formatMoment(restore.takenAt, company.timeZone)}.</b> What happened
      between then and {formatMoment(restore.restoredAt, company.timeZone)} is missing, and the numbers{' '}
      {restore.skippedNumbers} are skipped.{' '}
      {isAdministrator ? (
        <List fz="inherit" mt={4}>
          {CHECKS_AFTER_RESTORE.map((check) => (
            <List.Item key={check}>{check}</List.Item>
          ))}
          <List.Item>
            Under{' '}
            <Anchor component={Link} to="/integrations" inherit c="inherit" underline="always">
              Integrations
            </Anchor>
            , resume the API keys and webhooks that you still use.
          </List.Item>
        </List>
      ) : (
        'Before you order or pay, check that it has not been done already.'
      )}
    </Banner>
  );
}
