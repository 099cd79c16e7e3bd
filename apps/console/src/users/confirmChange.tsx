import type { User, UserChange } from '@countersign/core';
import { Stack } from '@mantine/core';
import { api } from '../api';
import { confirm } from '../ui/confirm';
import { Stranded } from './Stranded';

/** Asks before a deactivation, and before any change that would get open requests stuck. */
export async function confirmChange(user: User, change: UserChange): Promise<boolean> {
  const stranded = await api.users.previewChange(user.id, change);
  const leaves = change.active === false;
  if (!leaves && stranded.total === 0) return true;

  return confirm({
    title: leaves ? `Deactivate ${user.name}?` : `Change what ${user.name} may do?`,
    confirmLabel: leaves ? 'Deactivate' : 'Save anyway',
    destructive: true,
    body: (
      <Stack>
        {leaves &&
          'They are signed out at once and get no more mail. Their history stays, and you can activate them again.'}
        <Stranded {...stranded} />
      </Stack>
    ),
  });
}
