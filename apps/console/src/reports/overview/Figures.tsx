import { LONG_WAIT_DAYS, type OverviewReport } from '@countersign/core';
import { SimpleGrid, Skeleton } from '@mantine/core';
import { mdiCashMultiple, mdiClipboardTextOutline, mdiFileSign, mdiTimerOutline } from '@mdi/js';
import { FigureCard } from '../../ui/Card';
import { formatCount, formatDecimal, NOTHING } from '../../ui/format';
import { formatShare, formatTenths, useMoney } from '../wording';

const COLUMNS = { base: 1, xs: 2, lg: 4 };

export const figuresSkeleton = (
  <SimpleGrid cols={COLUMNS} role="status" aria-label="Loading">
    {[1, 2, 3, 4].map((card) => (
      <Skeleton key={card} height={104} radius="lg" />
    ))}
  </SimpleGrid>
);

export function Figures({ budget, openRequests, waitingLong, submittedToApproved: { days, count } }: OverviewReport) {
  const money = useMoney();
  const budgeted = Number(budget.amount);
  return (
    <SimpleGrid cols={COLUMNS}>
      <FigureCard
        icon={mdiCashMultiple}
        label="Spent"
        value={money.whole(budget.spent)}
        note={
          budgeted > 0
            ? `${formatShare(Number(budget.spent) / budgeted)} of ${money.whole(budgeted)}`
            : 'No budget is set'
        }
      />
      <FigureCard
        icon={mdiFileSign}
        label="Committed"
        value={money.whole(budget.committed)}
        note="Approved, not yet paid"
      />
      <FigureCard
        icon={mdiClipboardTextOutline}
        label="Open requests"
        value={formatDecimal(openRequests)}
        note={`${formatDecimal(waitingLong)} waiting ${LONG_WAIT_DAYS} days or more`}
      />
      <FigureCard
        icon={mdiTimerOutline}
        label="Submitted to approved"
        value={days === null ? NOTHING : `${formatTenths(days)} days`}
        note={days === null ? 'Nothing approved yet' : `Median of ${formatCount(count, 'request')}`}
      />
    </SimpleGrid>
  );
}
