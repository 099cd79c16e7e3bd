import {
  averageTenths,
  CRITERIA,
  daysBetween,
  EvaluationInput,
  matchGaps,
  ratedAlike,
  tenthsToDecimal,
  type RequestDetail,
  type WaitingEvaluation,
} from '@countersign/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { TextField } from '@/components/form/TextField';
import { useValidatedForm } from '@/components/form/validated-form';
import { ActionForm } from '@/components/requests/ActionForm';
import { RequestScreen } from '@/components/requests/RequestScreen';
import type { ScreenProps } from '@/components/routes';
import { showSupplierScore } from '@/components/suppliers/supplier-labels';
import { Avatar } from '@/components/ui/Avatar';
import { Badge, Badges } from '@/components/ui/Badge';
import { Card, Panel, RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useApi } from '@/context/services';
import { showMoney, toTyped } from '@/i18n/format';
import { useEvaluateTogether, useWaitingEvaluations } from '@/queries/evaluations';
import { notVoided, selectedOfferOf } from '@/queries/request-selectors';
import type { RequestWrite } from '@/queries/requests';
import { OtherPurchases } from './OtherPurchases';
import { AllStars, SCORES, Stars } from './Stars';

export function EvaluationFormScreen({ route }: ScreenProps<'EvaluationForm'>) {
  const { t } = useTranslation();
  return (
    <RequestScreen id={route.params.id} title={t('evaluation.title')}>
      {(request) => <EvaluationForm request={request} />}
    </RequestScreen>
  );
}

function EvaluationForm({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const { requests } = useApi();
  const form = useValidatedForm({
    start: { quality: 0, timeliness: 0, price: 0, communication: 0, comment: '' },
    schema: EvaluationInput,
  });
  const scores = EvaluationInput.safeParse({ ...useWatch({ control: form.control }), comment: null }).data;

  const toast = useToast();
  const evaluateTogether = useEvaluateTogether();
  const waiting = useWaitingEvaluations(request.supplier?.id);
  const others = waiting.filter(({ id }) => id !== request.id);
  const [chosen, setChosen] = useState<WaitingEvaluation[]>();
  const ticked = chosen ?? ratedAlike(request.id, waiting);
  const count = ticked.length + 1;

  // A retry repeats both calls with the same key, and so takes up where the first try stopped.
  const write: RequestWrite<EvaluationInput> = async (target, input) => {
    const saved = await requests.evaluate(target, input);
    if (ticked.length === 0) return saved;
    const numbers = (await evaluateTogether(ticked, input, target.key)).map(({ number }) => number);
    toast(numbers.length > 0 ? t('evaluation.notRated', { numbers }) : t('evaluation.closed', { count }));
    return saved;
  };

  return (
    <ActionForm
      request={request}
      form={form}
      write={write}
      submit={{
        label: count > 1 ? t('evaluation.saveSeveral', { count }) : t('evaluation.save'),
        icon: 'check-all',
        availability: availabilityOf(request, 'evaluate'),
      }}
    >
      <TrackRecord request={request} />
      <Panel>
        <AllStars form={form} />
      </Panel>
      <RowsCard>
        {CRITERIA.map((criterion) => (
          <Stars key={criterion} form={form} criterion={criterion} />
        ))}
      </RowsCard>
      <Panel>
        <Row
          colour="ink"
          title={t('evaluation.average')}
          note={t('evaluation.averageNote')}
          trailing={
            <View role="status" aria-label={t('evaluation.average')} className="flex-row items-baseline gap-1">
              <Text variant="amount" colour="ink">
                {scores ? toTyped(tenthsToDecimal(averageTenths(scores))) : '–'}
              </Text>
              <Text colour="muted">/ {SCORES.length}</Text>
            </View>
          }
        />
      </Panel>
      <TextField form={form} name="comment" label={t('common.comment')} multiline />
      {request.supplier && others.length > 0 && (
        <OtherPurchases supplier={request.supplier.name} purchases={others} ticked={ticked} onChange={setChosen} />
      )}
    </ActionForm>
  );
}

/** The supplier, and what there is to remember of this purchase. */
function TrackRecord({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const supplier = selectedOfferOf(request)?.supplier;
  if (!supplier || !request.finance) return null;

  const deliveries = notVoided(request.deliveries);
  const daysLate = daysBetween(request.neededBy, deliveries.at(-1)?.deliveredOn ?? request.neededBy);
  const { undelivered, overInvoiced } = matchGaps(request.finance);
  const ended = Boolean(request.order?.endedOn);
  const returned = notVoided(request.returns).length > 0;
  return (
    <Card className="px-3.5 pb-3 pt-0.5">
      <Row
        leading={<Avatar pale name={supplier.name} size={48} />}
        title={supplier.name}
        note={showSupplierScore(supplier)}
      />
      <Badges>
        {deliveries.length > 0 && (
          <Badge tone="grey" icon="truck-outline" label={t('evaluation.parts', { count: deliveries.length })} />
        )}
        {daysLate > 0 && <Badge tone="amber" icon="clock-outline" label={t('evaluation.late', { count: daysLate })} />}
        {ended && <Badge tone="amber" icon="cancel" label={t('timelineTitle.order_ended')} />}
        {returned && <Badge tone="amber" icon="undo-variant" label={t('timelineTitle.goods_returned')} />}
        {undelivered && !ended && !returned && (
          <Badge tone="amber" icon="alert-outline" label={t('evaluation.problems.short')} />
        )}
        {overInvoiced && (
          <Badge tone="amber" icon="alert-outline" label={t('evaluation.over', { amount: showMoney(overInvoiced) })} />
        )}
      </Badges>
    </Card>
  );
}
