import type { Amount, Budget } from '@countersign/core';
import { Anchor } from '@mantine/core';
import { Link } from 'react-router';
import { Banner } from '../../ui/Banner';
import { formatMoney } from '../../ui/format';
import { t } from '../../ui/messages';
import { requestsLink } from '../requests/links';

function MissingRateBanner({ currency, amounts }: { currency: string; amounts: string }) {
  const link = (
    <Anchor component={Link} to={requestsLink({ unrated: currency })} c="inherit" fz="inherit" underline="always">
      {t('common.seeRequests')}
    </Anchor>
  );
  return (
    <Banner tone="amber" action={link}>
      {t.parts('missingRate.notCounted', { amounts: <b key="amounts">{amounts}</b> }, { currency })}
    </Banner>
  );
}

export function MissingRateBanners({ amounts }: { amounts: Amount[] }) {
  return amounts.map((amount) => (
    <MissingRateBanner key={amount.currency} currency={amount.currency} amounts={formatMoney(amount)} />
  ));
}

export function BudgetMissingRateBanners({ budget }: { budget: Budget }) {
  return budget.unrated.map(({ currency, ...parts }) => {
    const items = (['spent', 'committed', 'pending'] as const)
      .filter((part) => Number(parts[part]) !== 0)
      .map((part) => t(`missingRate.${part}`, { amount: { amount: parts[part], currency } }));
    return <MissingRateBanner key={currency} currency={currency} amounts={t('common.andList', { items })} />;
  });
}
