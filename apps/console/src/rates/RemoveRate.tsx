import { ApiError } from '@countersign/client';
import { mdiTrashCanOutline } from '@mdi/js';
import { api } from '../api';
import { useMe } from '../session/me';
import { confirm } from '../ui/confirm';
import { SmallButton } from '../ui/SmallButton';
import { toast } from '../ui/toast';
import { useAction } from '../ui/useAction';

/** Someone else may have removed it, or an earlier try whose answer was lost. */
function unlessAlreadyGone(failure: unknown): void {
  if (!(failure instanceof ApiError && failure.status === 404)) throw failure;
}

export function RemoveRate({ currency, onRemoved }: { currency: string; onRemoved: () => void }) {
  const approvesOrPays = useMe().roles.some((role) => role === 'final_approver' || role === 'finance');
  const caution = approvesOrPays ? ' You may have to ask another administrator to enter it again.' : '';
  const removing = useAction(
    async () => {
      await api.exchangeRates.remove(currency).catch(unlessAlreadyGone);
      toast(`The rate for ${currency} is removed`);
      onRemoved();
    },
    () =>
      confirm({
        title: `Remove the rate for ${currency}?`,
        body: `Amounts in ${currency} can then no longer be compared with limits in another currency, so requests may have to wait for a new rate. Approved purchases keep theirs.${caution}`,
        confirmLabel: 'Remove it',
        destructive: true,
      }),
  );
  return (
    <SmallButton icon={mdiTrashCanOutline} color="red" flex="none" loading={removing.busy} onClick={removing.run}>
      Remove rate
    </SmallButton>
  );
}
