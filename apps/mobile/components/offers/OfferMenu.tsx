import { checkNotPast, OfferChange, type OfferView, type RequestDetail } from '@countersign/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/app/routes';
import { ACTION_ICONS } from '@/components/detail/action-looks';
import { useAttempt, useCheckedForm, useSubmission } from '@/components/form/checked-form';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { permitFor } from '@/components/requests/permits';
import { FailureBanner } from '@/components/ui/Banner';
import { Menu, MenuItem } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/context/account';
import { useOnline } from '@/context/online';
import { useApi } from '@/context/services';
import { showAmount } from '@/i18n/format';
import { useRequestWrite } from '@/queries/requests';

interface OfferSheetProps {
  request: RequestDetail;
  offer: OfferView;
  onClose: () => void;
}

const NEW_STATUS = {
  shortlist_offer: 'shortlisted',
  unshortlist_offer: 'received',
  decline_offer: 'declined',
  reinstate_offer: 'received',
} as const;

function useChangeOffer({ request, offer, onClose }: OfferSheetProps) {
  const { requests } = useApi();
  const send = useRequestWrite<OfferChange>(request, (target, change) =>
    requests.changeOffer(target, offer.id, change),
  );
  return (change: OfferChange) => send(change).then(onClose);
}

export function OfferMenu(props: OfferSheetProps) {
  const { t } = useTranslation();
  const { request, offer, onClose } = props;
  const navigation = useAppNavigation();
  const online = useOnline();
  const [sheet, setSheet] = useState<'validity' | 'withdrawn'>();
  const change = useChangeOffer(props);
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: (action: keyof typeof NEW_STATUS) => change({ status: NEW_STATUS[action] }),
  });

  function start(action: OfferView['actions'][number]['name']) {
    if (action === 'extend_offer') return setSheet('validity');
    if (action === 'reinstate_offer' && offer.withdrawn) return setSheet('withdrawn');
    if (action !== 'correct_offer' && action !== 'select_offer') return mutate(action);
    onClose();
    navigation.navigate(action === 'correct_offer' ? 'OfferEditor' : 'OfferComparison', {
      id: request.id,
      offer: offer.id,
    });
  }

  if (sheet === 'validity') return <ValiditySheet {...props} />;
  if (sheet === 'withdrawn') return <WithdrawnSheet {...props} />;
  return (
    <Sheet title={offer.supplier.name} text={showAmount(offer)} onClose={onClose}>
      <FailureBanner failure={error} onRetry={variables && (() => mutate(variables))} />
      <Menu>
        {offer.actions.map(({ name, enabled, reason }) => (
          <MenuItem
            key={name}
            icon={ACTION_ICONS[name]}
            label={t(`action.${name}`)}
            note={reason}
            danger={name === 'decline_offer'}
            disabled={!enabled || !online || isPending}
            busy={isPending && variables === name}
            onPress={() => start(name)}
          />
        ))}
      </Menu>
    </Sheet>
  );
}

function WithdrawnSheet(props: OfferSheetProps) {
  const { t } = useTranslation();
  const { offer, onClose } = props;
  const change = useChangeOffer(props);
  const submission = useAttempt(() => change({ status: NEW_STATUS.reinstate_offer }));
  return (
    <FormSheet
      title={t('offer.reinstateTitle')}
      text={t('offer.reinstateText', { supplier: offer.supplier.name })}
      mark={{ icon: ACTION_ICONS.reinstate_offer, tone: 'amber' }}
      onClose={onClose}
      submit={{ label: t('offer.reinstateConfirm'), permit: permitFor(offer, 'reinstate_offer'), submission }}
    />
  );
}

export function ValiditySheet(props: OfferSheetProps) {
  const { t } = useTranslation();
  const { offer, onClose } = props;
  const today = useToday();
  const form = useCheckedForm({
    start: { validUntil: offer.validUntil },
    schema: OfferChange.pick({ validUntil: true }).required(),
    check: ({ validUntil }) => checkNotPast('validUntil', validUntil, today),
  });
  const submission = useSubmission(form, useChangeOffer(props));
  return (
    <FormSheet
      title={t('action.extend_offer')}
      text={t('offer.extendText', { supplier: offer.supplier.name })}
      mark={{ icon: ACTION_ICONS.extend_offer, tone: 'blue' }}
      edited={submission.edited}
      onClose={onClose}
      submit={{ label: t('offer.saveDate'), permit: permitFor(offer, 'extend_offer'), submission }}
    >
      <DateField form={form} name="validUntil" label={t('offer.validUntil')} earliest={today} />
    </FormSheet>
  );
}
