import { amountToSettle, type Day } from '@countersign/core';
import { t } from 'i18next';
import { useAppNavigation } from '@/app/routes';
import { Card } from '@/components/ui/Card';
import { MarkIcon } from '@/components/ui/Icon';
import { Chevron, Row } from '@/components/ui/Row';
import { useToday } from '@/context/account';
import { dotted } from '@/i18n/format';
import { useLayout } from '@/theme/layout';
import { STAGE_MARKS, type Mark } from '@/theme/marks';
import type { Books } from './Entries';
import { balanceOf, EXCESS_ICONS, showDue, showExcess, showRest } from './finance-words';

function summaryOf(books: Books, today: Day): { title: string; note: string; mark: Mark } | undefined {
  const { finance } = books;
  const [excess] = finance.excesses;
  if (excess)
    return {
      title: showExcess(excess, finance),
      note: excess.reason,
      mark: { icon: EXCESS_ICONS[excess.kind], tone: 'amber' },
    };

  const mark = STAGE_MARKS.finance;
  const { label, value } = balanceOf(finance);
  if (amountToSettle(finance).minor > 0) return { title: value, note: dotted(label, showDue(finance, today)), mark };
  const rest = showRest(books);
  return rest ? { title: rest, note: t('finance.restText'), mark } : undefined;
}

/** On a request: what is left to settle or, if something stands in the way, why. It leads to the Finance screen. */
export function OpenBalance(books: Books) {
  const navigation = useAppNavigation();
  const { stacked } = useLayout();
  const summary = summaryOf(books, useToday());
  if (!summary) return null;

  const { mark, ...words } = summary;
  return (
    <Card className="px-3.5 py-0.5" onPress={() => navigation.navigate('Finance', { id: books.request.id })}>
      <Row {...words} leading={!stacked && <MarkIcon {...mark} />} trailing={<Chevron />} />
    </Card>
  );
}
