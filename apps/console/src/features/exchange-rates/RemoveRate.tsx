import { mdiTrashCanOutline } from '@mdi/js';
import { api, unlessAlreadyGone } from '../../services/api';
import { useMe } from '../../services/session';
import { SmallButton } from '../../ui/SmallButton';
import { confirm } from '../../ui/confirm';
import { t } from '../../ui/messages';
import { toast } from '../../ui/toast';
import { useAction } from '../../ui/useAction';

export function RemoveRate({ currency, onRemoved }: { currency: string; onRemoved: () => void }) {
  const approvesOrPays = useMe().roles.some((role) => role === 'final_approver' || role === 'finance');
  const removing = useAction(
    async () => {
      await api.exchangeRates.remove(currency).catch(unlessAlreadyGone);
      toast(t('rateDrawer.removed', { currency }));
      onRemoved();
    },
    () =>
      confirm({
        title: t('rateDrawer.removeTitle', { currency }),
        body: (
          <>
            {t('rateDrawer.removeBody', { currency })} {approvesOrPays && t('rateDrawer.removeCaution')}
          </>
        ),
        confirmLabel: t('rateDrawer.removeConfirm'),
        destructive: true,
      }),
  );
  return (
    <SmallButton icon={mdiTrashCanOutline} color="red" flex="none" loading={removing.busy} onClick={removing.run}>
      {t('rateDrawer.remove')}
    </SmallButton>
  );
}
