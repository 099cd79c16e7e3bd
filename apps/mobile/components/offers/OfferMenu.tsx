import { checkNotPast, OfferChange, type OfferView, type RequestDetail } from '@countersign/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { availabilityOf } from '@/components/actions/action-availability';
import { actionEntry, actionHas, ACTIONS, type ActionWith } from '@/components/actions/action-table';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { useAttempt, useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { useAppNavigation } from '@/components/routes';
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
    mutationFn: (action: ActionWith<'offerStatus'>) => change({ status: ACTIONS[action].offerStatus }),
  });

  function start(action: OfferView['actions'][number]['name']) {
    if (actionHas(action, 'offerSheet')) return setSheet(ACTIONS[action].offerSheet);
    if (action === 'reinstate_offer' && offer.withdrawn) return setSheet('withdrawn');
    if (actionHas(action, 'offerStatus')) return mutate(action);
    onClose();
    navigation.navigate(ACTIONS[action].screen, { id: request.id, offer: offer.id });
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
            icon={ACTIONS[name].icon}
            label={t(`action.${name}.label`)}
            note={reason}
            danger={actionEntry(name).danger}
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
  const submission = useAttempt(() => change({ status: ACTIONS.reinstate_offer.offerStatus }));
  return (
    <FormSheet
      title={t('action.reinstate_offer.question')}
      text={t('action.reinstate_offer.effect', { supplier: offer.supplier.name })}
      titleIcon={{ icon: ACTIONS.reinstate_offer.icon, tone: 'amber' }}
      onClose={onClose}
      submit={{
        label: t('action.reinstate_offer.confirm'),
        availability: availabilityOf(offer, 'reinstate_offer'),
        submission,
      }}
    />
  );
}

export function ValiditySheet(props: OfferSheetProps) {
  const { t } = useTranslation();
  const { offer, onClose } = props;
  const today = useToday();
  const form = useValidatedForm({
    start: { validUntil: offer.validUntil },
    schema: OfferChange.pick({ validUntil: true }).required(),
    check: ({ validUntil }) => checkNotPast('validUntil', validUntil, today),
  });
  const submission = useSubmission(form, useChangeOffer(props));
  return (
    <FormSheet
      title={t('action.extend_offer.label')}
      text={t('action.extend_offer.hint', { supplier: offer.supplier.name })}
      titleIcon={{ icon: ACTIONS.extend_offer.icon, tone: 'blue' }}
      edited={submission.edited}
      onClose={onClose}
      submit={{
        label: t('action.extend_offer.confirm'),
        availability: availabilityOf(offer, 'extend_offer'),
        submission,
      }}
    >
      <DateField form={form} name="validUntil" label={t('offer.validUntil')} earliest={today} />
    </FormSheet>
  );
}
