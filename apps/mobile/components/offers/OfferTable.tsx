import { addDays, advanceOf, type OfferView, type RequestDetail } from '@countersign/core';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { StatusBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ShrinkToFitText } from '@/components/ui/ShrinkToFitText';
import { Note, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday, useUser } from '@/context/account';
import { useTheme } from '@/context/theme';
import { SidewaysScroll } from '@/device/SidewaysScroll';
import { showAmount, showShortDay, toTyped } from '@/i18n/format';
import { useColumnWidths } from './column-widths';
import { LinePriceRows } from './LinePriceRows';
import { hasLinePrices, showConverted, showFreight, showLinesPriced } from './offer-labels';
import { OfferBadges } from './OfferBadges';

interface OfferTableProps {
  request: RequestDetail;
  pickedId?: string | null;
  /** Without it the table is read-only. */
  onPick?: (id: string) => void;
}

interface Figure {
  /** Replaces the row's own. */
  label?: string;
  value: string;
  notes?: (string | false | null | undefined)[];
  caution?: string | false;
}

function useFigures({
  neededBy,
  stage,
  offers,
  lines,
}: RequestDetail): { label: string; of: (offer: OfferView) => Figure }[] {
  const { t } = useTranslation();
  const { currency } = useUser().company;
  const today = useToday();
  const undecided = stage === 'offer' || stage === 'final_approval';
  const advances = {
    label: t('offer.advance'),
    of(offer: OfferView) {
      const advance = advanceOf(offer);
      if (!advance) return { value: t('offer.noAdvance') };
      return {
        value: t('common.percent', { percent: toTyped(offer.advancePercent) }),
        notes: [showAmount(advance)],
      };
    },
  };
  const freights = {
    label: t('prices.freightOrDiscount'),
    of: ({ freight, currency }: OfferView) =>
      freight === null ? { value: '–' } : showFreight({ amount: freight, currency }),
  };
  return [
    {
      label: t('common.amount'),
      of(offer) {
        const converted = showConverted(offer, currency);
        const { aboveCheapest, recoverableTax } = offer;
        return {
          value: converted ?? showAmount(offer),
          notes: [
            converted && showAmount(offer),
            recoverableTax && t('comparison.taxBack', { amount: showAmount({ ...offer, amount: recoverableTax }) }),
            aboveCheapest && !offer.cheapest && t('comparison.more', { amount: showAmount(aboveCheapest) }),
          ],
          caution: showLinesPriced(offer, lines),
        };
      },
    },
    {
      label: t('offer.leadTime'),
      of({ leadTimeDays }) {
        const late = addDays(today, leadTimeDays) > neededBy;
        return {
          value: t('offer.days', { count: leadTimeDays }),
          notes: [undecided && !late && t('comparison.inTime')],
          caution: undecided && late && t('comparison.misses', { day: showShortDay(neededBy) }),
        };
      },
    },
    { label: t('offer.validUntil'), of: ({ validUntil }) => ({ value: showShortDay(validUntil) }) },
    ...(offers.some(advanceOf) ? [advances] : []),
    {
      label: t('comparison.score'),
      of: ({ supplier: { avgScore, evaluationCount } }) =>
        avgScore === null
          ? { value: '–', notes: [t('offer.unrated')] }
          : { value: `★ ${toTyped(avgScore)}`, notes: [t('comparison.evaluations', { count: evaluationCount })] },
    },
    ...(hasLinePrices({ offers }) ? [freights] : []),
  ];
}

/** The offers that matter most come first, since the last columns may be out of sight. */
function placeOf({ status, cheapest, expired, incomplete }: OfferView): number {
  if (status === 'selected') return 0;
  if (cheapest) return 1;
  if (status === 'declined' || expired) return 4;
  return incomplete ? 3 : 2;
}

/** A column for each offer. Past three, or with long amounts or names, it scrolls sideways. */
export function OfferTable({ request, pickedId, onPick }: OfferTableProps) {
  const { t } = useTranslation();
  const { colours, fill } = useTheme();
  const figures = useFigures(request);
  const offers = [...request.offers].sort((a, b) => placeOf(a) - placeOf(b));
  const { widthOf, overflowing, availableWidth, setAvailableWidth, measuringViews } = useColumnWidths(offers);
  const pickedAt = offers.findIndex(({ id }) => id === pickedId);

  function cellStyle(offer: OfferView, best = offer.cheapest) {
    const width = widthOf([offer]);
    if (best) return { width, backgroundColor: `${fill('green')}80` };
    return { width, backgroundColor: offer.id === pickedId ? colours.tint : undefined };
  }
  const picker = (offer: OfferView) =>
    onPick && availabilityOf(offer, 'select_offer').enabled ? () => onPick(offer.id) : undefined;

  return (
    <Card className="overflow-hidden">
      {measuringViews}
      <SidewaysScroll onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}>
        <View role="table" aria-label={t('detail.offers')}>
          <View role="rowgroup">
            <View role="row" className="flex-row">
              {offers.map((offer) => (
                <View key={offer.id} role="columnheader" style={cellStyle(offer)}>
                  <OfferHead
                    offer={offer}
                    picked={offer.id === pickedId}
                    choosing={onPick !== undefined}
                    onPick={picker(offer)}
                  />
                </View>
              ))}
            </View>
            {figures.map(({ label, of }) => (
              <View key={label} role="row" className="flex-row border-t border-line">
                {offers.map((offer) => (
                  <Pressable
                    key={offer.id}
                    role="cell"
                    tabIndex={-1}
                    onPress={picker(offer)}
                    className="items-center px-1 py-2.5"
                    style={cellStyle(offer)}
                  >
                    <Cell figure={{ label, ...of(offer) }} faded={offer.expired || offer.status === 'declined'} />
                  </Pressable>
                ))}
              </View>
            ))}
            {pickedAt >= 0 && (
              <View
                className="pointer-events-none absolute inset-y-0 rounded-[15px] border-2 border-ink"
                style={{
                  left: widthOf(offers.slice(0, pickedAt)),
                  width: widthOf(offers.slice(pickedAt, pickedAt + 1)),
                }}
              />
            )}
          </View>
          {hasLinePrices(request) && (
            <LinePriceRows
              lines={request.lines}
              offers={offers}
              cellStyle={cellStyle}
              visibleWidth={availableWidth || widthOf(offers)}
            />
          )}
        </View>
      </SidewaysScroll>
      {overflowing && (
        <View className="border-t border-line px-3 py-2">
          <Note variant="caption" className="text-center">
            {t('comparison.sideways', { count: offers.length })}
          </Note>
        </View>
      )}
    </Card>
  );
}

function Cell({ figure: { label, value, notes = [], caution }, faded }: { figure: Figure; faded: boolean }) {
  const note = notes.filter(Boolean).join('\n');
  return (
    <>
      <Note variant="caption" className="text-center">
        {label}
      </Note>
      <Text strong colour={faded ? 'muted' : 'text'} className="text-center">
        {value}
      </Text>
      {note !== '' && (
        <Note variant="caption" className="text-center">
          {note}
        </Note>
      )}
      {caution && (
        <Text strong variant="caption" colour="amber" className="text-center">
          {caution}
        </Text>
      )}
    </>
  );
}

function OfferHead({
  offer,
  picked,
  choosing,
  onPick,
}: {
  offer: OfferView;
  picked: boolean;
  choosing: boolean;
  onPick?: () => void;
}) {
  const layout = 'grow items-center gap-1.5 px-0.5 py-2.5';
  const contents = (
    <>
      <View className="grow justify-center self-stretch px-1">
        <ShrinkToFitText strong className="text-center">
          {offer.supplier.name}
        </ShrinkToFitText>
      </View>
      <OfferBadges offer={offer} />
      {(offer.status !== 'received' || !(offer.cheapest || offer.expired || offer.incomplete)) && (
        <StatusBadge status={offer.status} />
      )}
    </>
  );
  if (!choosing) return <View className={layout}>{contents}</View>;

  const unpicked = onPick ? 'circle-outline' : 'cancel';
  return (
    <Touchable
      role="radio"
      aria-checked={picked}
      disabled={!onPick}
      onPress={() => onPick?.()}
      className={`${layout} rounded-card`}
    >
      <Icon name={picked ? 'check-circle' : unpicked} size={28} colour={picked ? 'ink' : 'outline'} />
      {contents}
    </Touchable>
  );
}
