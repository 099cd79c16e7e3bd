import { OLD_RATE_DAYS } from '@countersign/core';
import { Anchor, Button, Stack } from '@mantine/core';
import { mdiAccountAlertOutline, mdiClockAlertOutline, mdiEmailAlertOutline, mdiSwapHorizontal } from '@mdi/js';
import { useState } from 'react';
import { Link } from 'react-router';
import { useSummary } from '../../company/queries';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { useReport } from '../../services/useReport';
import { Card } from '../../ui/Card';
import { t } from '../../ui/messages';
import { ErrorState } from '../../ui/states';
import { requestsLink, requestUrl } from '../requests/links';
import { TestMailButton } from '../setup/mail-status';
import { AttentionItem } from './AttentionItem';
import { DuplicateSuppliers } from './DuplicateSuppliers';

const STUCK_SHOWN_COLLAPSED = 3;
const BUTTON = { size: 'xs', h: 32, variant: 'outline' } as const;

function RetryMail() {
  const summary = useSummary().data;
  return summary && <TestMailButton {...summary.mail} />;
}

/** Renders nothing if nothing needs attention. */
export function NeedsAttention() {
  const isAdministrator = useMe().roles.includes('admin');
  const [expanded, setExpanded] = useState(false);
  const { data, error, refetch } = useReport('attention', api.reports.attention, {});
  if (!data)
    return (
      error && (
        <Card title={t('needsAttention.title')}>
          <ErrorState error={error} onRetry={refetch} />
        </Card>
      )
    );

  const { stuck, stuckCount, missingRates, oldRates, twinSupplierCount, mailProblem } = data;
  if (!mailProblem && stuckCount + missingRates.length + oldRates.length + twinSupplierCount === 0) return null;

  const toRates = (label: string) =>
    isAdministrator && (
      <Button {...BUTTON} component={Link} to="/exchange-rates">
        {label}
      </Button>
    );
  const toggle = stuckCount > STUCK_SHOWN_COLLAPSED && (
    <Anchor component="button" fz={13} aria-expanded={expanded} onClick={() => setExpanded(!expanded)}>
      {expanded ? t('needsAttention.fewerStuck') : t('needsAttention.moreStuck', { count: stuckCount })}
    </Anchor>
  );
  return (
    <Card title={t('needsAttention.title')} aside={toggle}>
      <Stack component="ul" aria-label={t('needsAttention.title')} gap={12} m={0} p={0}>
        {mailProblem && (
          <AttentionItem
            icon={mdiEmailAlertOutline}
            tone="red"
            title={t('needsAttention.mailFailing')}
            detail={mailProblem}
          >
            <RetryMail />
          </AttentionItem>
        )}
        {(expanded ? stuck : stuck.slice(0, STUCK_SHOWN_COLLAPSED)).map((request) => (
          <AttentionItem
            key={request.id}
            icon={mdiAccountAlertOutline}
            tone={request.away ? 'amber' : 'red'}
            title={t(request.away ? 'needsAttention.away' : 'needsAttention.stuck', {
              number: request.number,
              title: request.title,
            })}
            detail={request.reason}
          >
            <Button {...BUTTON} component="a" href={requestUrl(request)}>
              {t('needsAttention.openTheRequest')}
            </Button>
          </AttentionItem>
        ))}
        {missingRates.map(({ currency, requests }) => (
          <AttentionItem
            key={currency}
            icon={mdiSwapHorizontal}
            tone="amber"
            title={t('needsAttention.missingRate', { currency })}
            detail={t('needsAttention.missingRateDetail', { count: requests })}
          >
            <Button {...BUTTON} component={Link} to={requestsLink({ unrated: currency })}>
              {t('common.seeRequests')}
            </Button>
            {toRates(t('needsAttention.enterARate'))}
          </AttentionItem>
        ))}
        {oldRates.length > 0 && (
          <AttentionItem
            icon={mdiClockAlertOutline}
            tone="amber"
            title={t('needsAttention.oldRates', { count: oldRates.length, days: OLD_RATE_DAYS })}
            detail={t('common.andList', { items: oldRates.map(({ currency }) => currency) })}
          >
            {toRates(t('needsAttention.updateRates'))}
          </AttentionItem>
        )}
        <DuplicateSuppliers groups={data.twinSuppliers} total={twinSupplierCount} editable={isAdministrator} />
      </Stack>
    </Card>
  );
}
