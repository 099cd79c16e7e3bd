import { convert, money, type LineView, type OfferLineView, type OfferView } from '@countersign/core';
import { t } from 'i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { STATUS_ICONS } from '@/components/ui/status-icons';
import { Note, Text } from '@/components/ui/Text';
import { WindowedRows } from '@/components/ui/WindowedRows';
import { useUser } from '@/context/account';
import { useTheme } from '@/context/theme';
import { PinnedLeft } from '@/device/SidewaysScroll';
import { showAmount, showMoney, showQuantity } from '@/i18n/format';
import { hasLargerQuantity } from './offer-labels';

/** A row's padding and its badge, beside its four lines of text. */
const AROUND_TEXT = 56;

interface Columns {
  offers: OfferView[];
  cellStyle: (offer: OfferView, best: boolean) => ViewStyle;
  /** How much of the table is in sight. */
  visibleWidth: number;
}

/** The comparison's row for each line of the request. */
export function LinePriceRows({ lines, ...columns }: Columns & { lines: LineView[] }) {
  const { body, small, caption } = useTheme().fonts;
  return (
    <WindowedRows usualHeight={small.lineHeight + body.lineHeight + 2 * caption.lineHeight + AROUND_TEXT}>
      {lines.map((line) => (
        <LinePriceRow key={line.id} line={line} {...columns} />
      ))}
    </WindowedRows>
  );
}

function LinePriceRow({ line, offers, cellStyle, visibleWidth }: Columns & { line: LineView }) {
  return (
    <View role="row">
      <View role="rowheader" className="border-t border-line bg-field">
        <PinnedLeft width={visibleWidth}>
          <Text strong variant="small" className="px-3 py-1.5">
            {line.description}
            <Note className="font-normal">{` · ${showQuantity(line.quantity, line.unit)}`}</Note>
          </Text>
        </PinnedLeft>
      </View>
      <View className="flex-row">
        {offers.map((offer) => {
          const price = offer.lines.find(({ lineId }) => lineId === line.id);
          return (
            <View key={offer.id} role="cell" style={[styles.cell, cellStyle(offer, price?.lowest ?? false)]}>
              {/* The column's heading is out of sight by now. */}
              <Note variant="caption" numberOfLines={1}>
                {offer.supplier.name}
              </Note>
              {price ? (
                <Price line={line} offer={offer} price={price} />
              ) : (
                <Text colour="muted">{offer.incomplete ? t('comparison.noPrice') : t('comparison.totalOnly')}</Text>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

function Price({ line, offer, price }: { line: LineView; offer: OfferView; price: OfferLineView }) {
  const { company } = useUser();
  const { currency, rate, expired, status } = offer;
  const converted =
    currency !== company.currency &&
    rate !== null &&
    convert(money(price.total, currency), company.currency, { [company.currency]: '1', [currency]: rate });
  return (
    <>
      <Text strong colour={expired || status === 'declined' ? 'muted' : 'text'} style={styles.centred}>
        {showAmount({ amount: price.unitPrice, currency })}
      </Text>
      {hasLargerQuantity(price, line) && (
        <Text strong variant="caption" colour="amber" style={styles.centred}>
          {t('comparison.inPacks', { quantity: showQuantity(price.quantity, line.unit) })}
        </Text>
      )}
      <Note variant="caption" style={styles.centred}>
        {t('comparison.lineTotal', { amount: showAmount({ amount: price.total, currency }) })}
        {converted && `\n≈\u00a0${showMoney(converted)}`}
      </Note>
      {price.lowest && (
        <View className="pt-1">
          <Badge {...STATUS_ICONS.cheapest} label={t('comparison.lowest')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', paddingHorizontal: 4, paddingVertical: 8 },
  centred: { textAlign: 'center' },
});
