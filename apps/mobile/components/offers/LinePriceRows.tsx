import { convert, money, type LineView, type OfferLineView, type OfferView } from '@countersign/core';
import { t } from 'i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { STATUS_ICONS } from '@/components/ui/status-icons';
import { Note, Text } from '@/components/ui/Text';
import { WindowedRows } from '@/components/ui/WindowedRows';
import { useUser } from '@/context/account';
import { useTheme } from '@/context/theme';
import { PinnedLeft } from '@/device/SidewaysScroll';
import { CellText, TableCell } from '@/device/TableCell';
import type { TableCellProps } from '@/device/types';
import { showAmount, showMoney, showQuantity } from '@/i18n/format';
import type { Colour, Theme } from '@/theme/theme';
import { hasLargerQuantity } from './offer-labels';

/** A row's padding and its badge, beside its four lines of text. */
const AROUND_TEXT = 57;

/** For the views in a row. A browser otherwise stacks each as a layer of its own, which costs time in every frame. */
const UNLAYERED = 'web:static web:z-auto';

interface LinePriceRowsProps {
  lines: LineView[];
  offers: OfferView[];
  cellStyle: (offer: OfferView, best: boolean) => TableCellProps['style'];
  /** How much of the table is in sight. */
  visibleWidth: number;
}

/** What the cells of one offer share. There may be a thousand cells, so they use no hooks and only plain text. */
interface Column {
  offer: OfferView;
  prices: Map<string, OfferLineView>;
  companyCurrency: string;
  cell: Record<'usual' | 'lowest', TableCellProps['style']>;
  text: ReturnType<typeof textStyles>;
}

function textStyles({ fonts, colour }: Theme, { expired, status }: OfferView) {
  const style = (variant: 'body' | 'caption', name: Colour, fontWeight: '400' | '600' = '400') =>
    ({ ...fonts[variant], color: colour(name), fontWeight, textAlign: 'center' }) as const;
  return {
    price: style('body', expired || status === 'declined' ? 'muted' : 'text', '600'),
    noPrice: style('body', 'muted'),
    packs: style('caption', 'amber', '600'),
    note: style('caption', 'muted'),
  };
}

/** The comparison's row for each line of the request. */
export function LinePriceRows({ lines, offers, cellStyle, visibleWidth }: LinePriceRowsProps) {
  const theme = useTheme();
  const { company } = useUser();
  const { body, small, caption } = theme.fonts;
  const columns = offers.map((offer): Column => ({
    offer,
    prices: new Map(offer.lines.map((price) => [price.lineId, price])),
    companyCurrency: company.currency,
    cell: { usual: cellStyle(offer, false), lowest: cellStyle(offer, true) },
    text: textStyles(theme, offer),
  }));
  return (
    <WindowedRows usualHeight={small.lineHeight + body.lineHeight + 2 * caption.lineHeight + AROUND_TEXT}>
      {lines.map((line) => (
        <LinePriceRow key={line.id} line={line} columns={columns} visibleWidth={visibleWidth} />
      ))}
    </WindowedRows>
  );
}

function LinePriceRow({ line, columns, visibleWidth }: { line: LineView; columns: Column[]; visibleWidth: number }) {
  return (
    <View role="row" className={`web:block ${UNLAYERED}`}>
      <View role="rowheader" className={`border-t border-line bg-field ${UNLAYERED}`}>
        <PinnedLeft width={visibleWidth}>
          <Text strong variant="small" className="px-3 py-1.5">
            {line.description}
            <Note className="font-normal">{` · ${showQuantity(line.quantity, line.unit)}`}</Note>
          </Text>
        </PinnedLeft>
      </View>
      <View className={`flex-row ${UNLAYERED} web:[&_*]:static web:[&_*]:z-auto`}>
        {columns.map((column) => (
          <PriceCell key={column.offer.id} line={line} column={column} />
        ))}
      </View>
    </View>
  );
}

function showLineTotal({ total }: OfferLineView, { offer: { currency, rate }, companyCurrency }: Column): string {
  const inAll = t('comparison.lineTotal', { amount: showAmount({ amount: total, currency }) });
  if (currency === companyCurrency || rate === null) return inAll;
  const converted = convert(money(total, currency), companyCurrency, { [companyCurrency]: '1', [currency]: rate });
  return converted ? `${inAll}\n≈\u00a0${showMoney(converted)}` : inAll;
}

function PriceCell({ line, column }: { line: LineView; column: Column }) {
  const { offer, prices, cell, text } = column;
  const price = prices.get(line.id);
  return (
    <TableCell style={price?.lowest ? cell.lowest : cell.usual}>
      {/* The column's heading is out of sight by now. */}
      <CellText oneLine style={text.note}>
        {offer.supplier.name}
      </CellText>
      {price ? (
        <>
          <CellText style={text.price}>{showAmount({ amount: price.unitPrice, currency: offer.currency })}</CellText>
          {hasLargerQuantity(price, line) && (
            <CellText style={text.packs}>
              {t('comparison.inPacks', { quantity: showQuantity(price.quantity, line.unit) })}
            </CellText>
          )}
          <CellText style={text.note}>{showLineTotal(price, column)}</CellText>
        </>
      ) : (
        <CellText style={text.noPrice}>
          {offer.incomplete ? t('comparison.noPrice') : t('comparison.totalOnly')}
        </CellText>
      )}
      {price?.lowest && (
        <View className="items-center pt-1">
          <Badge {...STATUS_ICONS.cheapest} label={t('comparison.lowest')} />
        </View>
      )}
    </TableCell>
  );
}
