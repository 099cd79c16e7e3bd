import type { User, UserChange } from '@countersign/core';
import { Stack } from '@mantine/core';
import { api } from '../api';
import { confirm } from '../ui/confirm';
import { t } from '../ui/messages';
import { Stranded } from './Stranded';

/** Asks before a deactivation, and before any change that would get open requests stuck. */
export async function confirmChange(user: User, change: UserChange): Promise<boolean> {
  const stranded = await api.users.previewChange(user.id, change);
  const leaves = change.active === false;
  if (!leaves && stranded.total === 0) return true;

  return confirm({
    title: leaves
      ? t('userAccount.deactivateTitle', { name: user.name })
      : t('userAccount.changeTitle', { name: user.name }),
    confirmLabel: leaves ? t('userAccount.deactivate') : t('userAccount.saveAnyway'),
    destructive: true,
    body: (
      <Stack>
        {leaves && t('userAccount.deactivateBody')}
        <Stranded {...stranded} />
      </Stack>
    ),
  });
}
