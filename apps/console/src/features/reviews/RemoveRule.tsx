import type { Named } from '@countersign/core';
import { mdiTrashCanOutline } from '@mdi/js';
import { api, unlessAlreadyGone } from '../../services/api';
import { SmallButton } from '../../ui/SmallButton';
import { confirm } from '../../ui/confirm';
import { t } from '../../ui/messages';
import { toast } from '../../ui/toast';
import { useAction } from '../../ui/useAction';

export function RemoveRule({ rule: { id, name }, onRemoved }: { rule: Named; onRemoved: () => void }) {
  const removing = useAction(
    async () => {
      await api.reviewRules.remove(id).catch(unlessAlreadyGone);
      toast(t('ruleDrawer.removed', { name }));
      onRemoved();
    },
    () =>
      confirm({
        title: t('ruleDrawer.removeTitle', { name }),
        body: t('ruleDrawer.removeBody'),
        confirmLabel: t('ruleDrawer.removeConfirm'),
        destructive: true,
      }),
  );
  return (
    <SmallButton icon={mdiTrashCanOutline} color="red" flex="none" loading={removing.busy} onClick={removing.run}>
      {t('ruleDrawer.remove')}
    </SmallButton>
  );
}
