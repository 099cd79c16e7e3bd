import { LONG_WAIT_DAYS, type OverviewReport } from '@countersign/core';
import { SimpleGrid, Skeleton } from '@mantine/core';
import { mdiCashMultiple, mdiClipboardTextOutline, mdiFileSign, mdiTimerOutline } from '@mdi/js';
import { FigureCard } from '../../ui/Card';
import { EMPTY_CELL, formatDecimal, formatShare, formatTenths } from '../../ui/format';
import { t } from '../../ui/messages';
import { useMoney } from '../../ui/useMoney';

const COLUMNS = { base: 1, xs: 2, lg: 4 };

export function KeyFiguresSkeleton() {
  return (
    <SimpleGrid cols={COLUMNS} role="status" aria-label={t('common.loading')}>
      {[1, 2, 3, 4].map((card) => (
        <Skeleton key={card} height={104} radius="lg" />
      ))}
    </SimpleGrid>
  );
}

export function KeyFigures({
  budget,
  openRequests,
  waitingLong,
  submittedToApproved: { days, count },
}: OverviewReport) {
  const money = useMoney();
  const budgeted = Number(budget.amount);
  return (
    <SimpleGrid cols={COLUMNS}>
      <FigureCard
        icon={mdiCashMultiple}
        label={t('budgetFigure.spent')}
        value={money.whole(budget.spent)}
        note={
          budgeted > 0
            ? t('overviewPage.shareOfBudget', {
                share: formatShare(Number(budget.spent) / budgeted),
                budget: money.whole(budgeted),
              })
            : t('overviewPage.noBudget')
        }
      />
      <FigureCard
        icon={mdiFileSign}
        label={t('budgetFigure.committed')}
        value={money.whole(budget.committed)}
        note={t('budgetFigure.committedNote')}
      />
      <FigureCard
        icon={mdiClipboardTextOutline}
        label={t('overviewPage.openRequests')}
        value={formatDecimal(openRequests)}
        note={t('overviewPage.waitingLong', { requests: waitingLong, count: LONG_WAIT_DAYS })}
      />
      <FigureCard
        icon={mdiTimerOutline}
        label={t('overviewPage.submittedToApproved')}
        value={days === null ? EMPTY_CELL : t('overviewPage.medianDays', { days: formatTenths(days), count: days })}
        note={days === null ? t('overviewPage.nothingApproved') : t('overviewPage.medianOf', { count })}
      />
    </SimpleGrid>
  );
}
