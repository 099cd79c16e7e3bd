import type { OfferView, RequestDetail } from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilesOf } from '@/components/files/FileChips';
import { Invitations } from '@/components/quotes/Invitations';
import { useAppNavigation } from '@/components/routes';
import { Badges, StatusBadge } from '@/components/ui/Badge';
import { LinkButton } from '@/components/ui/Button';
import { Divided } from '@/components/ui/Card';
import { MoreButton, Row } from '@/components/ui/Row';
import { Note, Text } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { dotted, showAmount, showShortDay } from '@/i18n/format';
import { BestPriceLink } from './BestPriceLink';
import { showAdvance, showConverted, showLinesPriced, showNoOffers } from './offer-labels';
import { OfferBadges } from './OfferBadges';
import { OfferMenu } from './OfferMenu';

export function Offers({ request }: { request: RequestDetail }) {
  return (
    <>
      {request.offers.length > 0 ? (
        <OfferList request={request} />
      ) : (
        <Note className="pb-2">{showNoOffers(request)}</Note>
      )}
      <Invitations request={request} />
    </>
  );
}

function OfferList({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <Divided>
        {request.offers.map((offer) => (
          <OfferRow key={offer.id} request={request} offer={offer} />
        ))}
      </Divided>
      <LinkButton
        icon="compare-horizontal"
        label={t('comparison.title')}
        onPress={() => navigation.navigate('OfferComparison', { id: request.id })}
      />
      <BestPriceLink request={request} />
    </>
  );
}

function OfferRow({ request, offer }: { request: RequestDetail; offer: OfferView }) {
  const { t } = useTranslation();
  const { currency } = useUser().company;
  const [menuOpen, setMenuOpen] = useState(false);
  return (
    <View>
      <Row
        title={offer.supplier.name}
        control={
          offer.actions.length > 0 && (
            <MoreButton
              label={t('common.actionsFor', { name: offer.supplier.name })}
              onPress={() => setMenuOpen(true)}
            />
          )
        }
      >
        <Text>{dotted(showAmount(offer), showConverted(offer, currency))}</Text>
        <Note>
          {dotted(
            showLinesPriced(offer, request.lines),
            t('offer.days', { count: offer.leadTimeDays }),
            t('offer.validUntilDay', { day: showShortDay(offer.validUntil) }),
            showAdvance(offer),
            offer.reference && t('offer.referenceIs', { reference: offer.reference }),
          )}
        </Note>
        {offer.notes && <Note>{offer.notes}</Note>}
        <Badges className="pt-1.5">
          <StatusBadge status={offer.status} />
          <OfferBadges offer={offer} />
        </Badges>
      </Row>
      <FilesOf request={request} itemId={offer.id} />
      {menuOpen && <OfferMenu request={request} offer={offer} onClose={() => setMenuOpen(false)} />}
    </View>
  );
}
