import { isUndelivered } from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { availabilityOf } from '@/components/actions/action-availability';
import { ConfirmSheet } from '@/components/form/FormSheet';
import { useAttempt } from '@/components/form/validated-form';
import { FailureBanner } from '@/components/ui/Banner';
import { Menu, MenuItem } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/components/ui/Toast';
import { useOnline } from '@/context/online';
import { useApi } from '@/context/services';
import { showShortDay } from '@/i18n/format';
import { useRequestWrite } from '@/queries/requests';
import { MoreTimeSheet, type InvitationSheetProps } from './MoreTimeSheet';

export function InvitationMenu({ request, invitation, onClose }: InvitationSheetProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const toast = useToast();
  const { requests } = useApi();
  const [chosen, setChosen] = useState<'moreTime' | 'revoke'>();
  const supplier = invitation.supplier.name;
  const undelivered = invitation.live && isUndelivered(invitation);
  const send = useRequestWrite<'remindSupplier' | 'revokeInvitation'>(request, (target, call) =>
    requests[call](target, invitation.id),
  );
  const reminding = useAttempt(async () => {
    await send('remindSupplier');
    toast(t(undelivered ? 'quotes.sentAgain' : 'quotes.reminderSent', { supplier }));
    onClose();
  });
  const mayRemind = availabilityOf(invitation, 'remind_supplier');
  const mayRevoke = availabilityOf(invitation, 'revoke_invitation');

  if (chosen === 'moreTime') return <MoreTimeSheet request={request} invitation={invitation} onClose={onClose} />;
  if (chosen === 'revoke') {
    return (
      <ConfirmSheet
        icon="link-off"
        title={t('quotes.revokeTitle')}
        text={t(invitation.status === 'quoted' ? 'quotes.revokeQuoted' : 'quotes.revokeText', { supplier })}
        label={t('quotes.revoke')}
        onConfirm={() => send('revokeInvitation')}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={supplier} text={t('quotes.replyByDay', { day: showShortDay(invitation.replyBy) })} onClose={onClose}>
      <FailureBanner failure={reminding.failure} onRetry={reminding.run} />
      <Menu>
        {(invitation.awaited || undelivered) && (
          <MenuItem
            icon={undelivered ? 'email-fast-outline' : 'bell-ring-outline'}
            label={t(undelivered ? 'quotes.sendAgain' : 'quotes.remind')}
            note={mayRemind.reason}
            disabled={!mayRemind.enabled || !online}
            busy={reminding.busy}
            onPress={reminding.run}
          />
        )}
        <MenuItem
          icon="calendar-arrow-right"
          label={t('quotes.moreTime')}
          disabled={!online || reminding.busy}
          onPress={() => setChosen('moreTime')}
        />
        {invitation.live && (
          <MenuItem
            danger
            icon="link-off"
            label={t('quotes.revoke')}
            note={mayRevoke.reason}
            disabled={!mayRevoke.enabled || !online || reminding.busy}
            onPress={() => setChosen('revoke')}
          />
        )}
      </Menu>
    </Sheet>
  );
}
