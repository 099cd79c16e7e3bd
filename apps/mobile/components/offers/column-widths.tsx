import type { OfferView } from '@countersign/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { useTheme } from '@/context/theme';
import { showAmount } from '@/i18n/format';
import { showConverted } from './offer-labels';

/** In font sizes, with a little to spare. */
const DIGIT_WIDTH = 0.7;
const FEWEST_DIGITS = 11;

/** Shorter words fit in any column. */
const LONG_WORDS = /\S{8,}/g;

/** The padding on both sides of a supplier's name, and two points for rounding. */
const AROUND_NAME = 14;

/** Fits each column to its amount and its supplier's longest word. Draw `measuringViews` in the table. */
export function useColumnWidths(offers: OfferView[]) {
  const { fonts } = useTheme();
  const { currency } = useUser().company;
  const [availableWidth, setAvailableWidth] = useState(0);
  const [wordWidths, setWordWidths] = useState<Record<string, number>>({});

  const amounts = offers.map((offer) => showConverted(offer, currency) ?? showAmount(offer));
  const digits = Math.max(FEWEST_DIGITS, ...amounts.map(({ length }) => length - 1));
  // Past three, a column is cut by the edge, to show that there is more.
  const narrowest = Math.max(digits * fonts.body.fontSize * DIGIT_WIDTH, offers.length > 3 ? availableWidth / 2.6 : 0);
  const needOf = ({ id }: OfferView) =>
    Math.max(narrowest, Math.min((wordWidths[id] ?? 0) + AROUND_NAME, availableWidth));
  const needed = (some: OfferView[]) => some.reduce((sum, offer) => sum + needOf(offer), 0);
  const spareForEach = Math.max(0, availableWidth - needed(offers)) / offers.length;

  const measuringViews = offers.map(({ id, supplier }) => (
    <View
      key={id}
      aria-hidden
      className="pointer-events-none absolute max-w-full opacity-0"
      onLayout={({ nativeEvent: { layout } }) => setWordWidths((known) => ({ ...known, [id]: layout.width }))}
    >
      {supplier.name.match(LONG_WORDS)?.map((word, index) => (
        <Text key={index} strong>
          {word}
        </Text>
      ))}
    </View>
  ));
  return {
    widthOf: (some: OfferView[]) => needed(some) + some.length * spareForEach,
    overflowing: availableWidth > 0 && needed(offers) > availableWidth,
    availableWidth,
    setAvailableWidth,
    measuringViews,
  };
}
