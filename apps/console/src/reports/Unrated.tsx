import type { Amount, Budget } from '@countersign/core';
import { Anchor } from '@mantine/core';
import { Link } from 'react-router';
import { Banner } from '../ui/Banner';
import { formatMoney } from '../ui/format';
import { requestsLink } from './links';
import { formatList } from './wording';

function NotCounted({ currency, amounts }: { currency: string; amounts: string }) {
  const link = (
    <Anchor component={Link} to={requestsLink({ unrated: currency })} c="inherit" fz="inherit" underline="always">
      See the requests
    </Anchor>
  );
  return (
    <Banner tone="amber" action={link}>
      Not counted until {currency} has an exchange rate: <b>{amounts}</b>.
    </Banner>
  );
}

export function Unrated({ amounts }: { amounts: Amount[] }) {
  return amounts.map((amount) => (
    <NotCounted key={amount.currency} currency={amount.currency} amounts={formatMoney(amount)} />
  ));
}

export function UnratedInBudget({ budget }: { budget: Budget }) {
  return budget.unrated.map(({ currency, ...parts }) => {
    const amounts = Object.entries(parts)
      .filter(([, amount]) => Number(amount) !== 0)
      .map(([part, amount]) => `${formatMoney({ amount, currency })} ${part}`);
    return <NotCounted key={currency} currency={currency} amounts={formatList(amounts)} />;
  });
}
