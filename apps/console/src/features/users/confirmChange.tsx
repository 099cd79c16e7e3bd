import type { User, UserChange } from '@countersign/core';
import { Stack } from '@mantine/core';
import { api } from '../../services/api';
import { confirm } from '../../ui/confirm';
import { t } from '../../ui/messages';
import { StuckRequestsPreview } from './StuckRequestsPreview';

/** Asks before a deactivation, and before any change that would get open requests stuck. */
export async function confirmChange(user: User, change: UserChange): Promise<boolean> {
  const stuck = await api.users.previewChange(user.id, change);
  const deactivates = change.active === false;
  if (!deactivates && stuck.total === 0) return true;

  return confirm({
    title: deactivates
      ? t('userAccount.deactivateTitle', { name: user.name })
      : t('userAccount.changeTitle', { name: user.name }),
    confirmLabel: deactivates ? t('userAccount.deactivate') : t('userAccount.saveAnyway'),
    destructive: true,
    body: (
      <Stack>
        {deactivates && t('userAccount.deactivateBody')}
        <StuckRequestsPreview {...stuck} />
      </Stack>
    ),
  });
}
