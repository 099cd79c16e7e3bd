import { isOpenOffer, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { showAdvance } from '@/components/offers/offer-labels';
import { useAppNavigation } from '@/components/routes';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { longWordsIn } from '@/components/ui/ShrinkToFitText';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/context/layout';
import { dotted, showAmount } from '@/i18n/format';
import { selectedOfferOf } from '@/queries/request-selectors';

function summaryOf(request: RequestDetail) {
  const { offers, status } = request;
  const chosen = selectedOfferOf(request);
  if (chosen)
    return {
      title: chosen.supplier.name,
      note: dotted(t('detail.selectedFrom', { count: offers.length }), showAdvance(chosen)),
    };

  const open = status === 'pending' ? offers.filter((offer) => isOpenOffer(offer) && !offer.expired) : [];
  if (open.length === 0) return undefined;
  const cheapest = open.find((offer) => offer.cheapest);
  return {
    title: t('detail.offersSoFar', { count: open.length }),
    note: cheapest && t('detail.cheapestAt', { amount: showAmount(cheapest) }),
  };
}

/** The selected offer or, until there is one, how many there are to choose from. */
export function OffersCard({ request }: { request: RequestDetail }) {
  const navigation = useAppNavigation();
  const { stacked } = useLayout();
  const summary = summaryOf(request);
  if (!summary) return null;
  const longName = longWordsIn(summary.title).length > 0;
  const icon = request.selectedOfferId ? 'tag-check-outline' : 'tag-outline';
  return (
    <Card className="px-3.5 py-0.5" onPress={() => navigation.navigate('OfferComparison', { id: request.id })}>
      <Row
        {...summary}
        leading={!(stacked && longName) && <IconTile icon={icon} tone="blue" />}
        trailing={
          <View className="flex-row items-center">
            {!stacked && !longName && (
              <Text strong variant="small" colour="ink">
                {t('detail.compare')}
              </Text>
            )}
            <Icon name="chevron-right" />
          </View>
        }
      />
    </Card>
  );
}
