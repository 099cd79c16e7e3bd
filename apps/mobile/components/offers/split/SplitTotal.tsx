import { sum, type PartPreview, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { Panel } from '@/components/ui/Card';
import { LabelledValue } from '@/components/ui/Row';
import { showAmount, showMoney } from '@/i18n/format';

/** Whether splitting pays: what the parts cost together, once each has an offer, beside the best offer for it all. */
export function SplitTotal({ request, parts }: { request: RequestDetail; parts: PartPreview[] }) {
  const amounts = parts.flatMap(({ cheapest }) => cheapest?.amount ?? []);
  if (parts.length < 2 || amounts.length < parts.length) return null;

  const totals = [...new Set(amounts.map(({ currency }) => currency))].map((currency) =>
    sum(
      amounts.filter((amount) => amount.currency === currency),
      currency,
    ),
  );
  const whole = request.offers.find(({ cheapest }) => cheapest);
  return (
    <Panel>
      <View className="py-2">
        <LabelledValue label={t('split.together', { count: parts.length })} value={totals.map(showMoney).join(' + ')} />
        {whole && (
          <LabelledValue label={t('split.allFrom', { supplier: whole.supplier.name })} value={showAmount(whole)} />
        )}
      </View>
    </Panel>
  );
}
