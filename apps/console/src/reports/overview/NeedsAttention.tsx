import { OLD_RATE_DAYS } from '@countersign/core';
import { Anchor, Button, Stack } from '@mantine/core';
import { mdiAccountAlertOutline, mdiClockAlertOutline, mdiEmailAlertOutline, mdiSwapHorizontal } from '@mdi/js';
import { useState } from 'react';
import { Link } from 'react-router';
import { api } from '../../api';
import { TestMailButton } from '../../checklist/mail';
import { useSummary } from '../../company/queries';
import { useMe } from '../../session/me';
import { Card } from '../../ui/Card';
import { formatCount } from '../../ui/format';
import { ErrorState } from '../../ui/states';
import { requestAddress, requestsLink } from '../links';
import { useReport } from '../useReport';
import { formatList } from '../wording';
import { AttentionItem } from './AttentionItem';
import { TwinSuppliers } from './TwinSuppliers';

const STUCK_AT_FIRST = 3;
const BUTTON = { size: 'xs', h: 32, variant: 'outline' } as const;

function RetryMail() {
  const summary = useSummary().data;
  return summary && <TestMailButton {...summary.mail} />;
}

/** Takes no room while all is well. */
export function NeedsAttention() {
  const administers = useMe().roles.includes('admin');
  const [expanded, setExpanded] = useState(false);
  const { data, error, refetch } = useReport('attention', api.reports.attention, {});
  if (!data)
    return (
      error && (
        <Card title="Needs attention">
          <ErrorState error={error} onRetry={refetch} />
        </Card>
      )
    );

  const { stuck, stuckCount, missingRates, oldRates, twinSupplierCount, mailProblem } = data;
  if (!mailProblem && stuckCount + missingRates.length + oldRates.length + twinSupplierCount === 0) return null;

  const toRates = (label: string) =>
    administers && (
      <Button {...BUTTON} component={Link} to="/exchange-rates">
        {label}
      </Button>
    );
  const toggle = stuckCount > STUCK_AT_FIRST && (
    <Anchor component="button" fz={13} aria-expanded={expanded} onClick={() => setExpanded(!expanded)}>
      {expanded ? 'Show fewer' : `Show more of the ${formatCount(stuckCount, 'stuck request')}`}
    </Anchor>
  );
  return (
    <Card title="Needs attention" aside={toggle}>
      <Stack component="ul" aria-label="Needs attention" gap={12} m={0} p={0}>
        {mailProblem && (
          <AttentionItem
            icon={mdiEmailAlertOutline}
            tone="red"
            title="Mail is not going out, sign-in codes included"
            detail={mailProblem}
          >
            <RetryMail />
          </AttentionItem>
        )}
        {(expanded ? stuck : stuck.slice(0, STUCK_AT_FIRST)).map((request) => (
          <AttentionItem
            key={request.id}
            icon={mdiAccountAlertOutline}
            tone={request.away ? 'amber' : 'red'}
            title={`${request.number}, ${request.title}, ${request.away ? 'waits for someone who is away' : 'is stuck'}`}
            detail={request.reason}
          >
            <Button {...BUTTON} component="a" href={requestAddress(request)}>
              Open the request
            </Button>
          </AttentionItem>
        ))}
        {missingRates.map(({ currency, requests }) => (
          <AttentionItem
            key={currency}
            icon={mdiSwapHorizontal}
            tone="amber"
            title={`${currency} has no exchange rate`}
            detail={`${formatCount(requests, 'request')} cannot be counted in full until it has one`}
          >
            <Button {...BUTTON} component={Link} to={requestsLink({ unrated: currency })}>
              See the requests
            </Button>
            {toRates('Enter a rate')}
          </AttentionItem>
        ))}
        {oldRates.length > 0 && (
          <AttentionItem
            icon={mdiClockAlertOutline}
            tone="amber"
            title={`${formatCount(oldRates.length, 'exchange rate is', 'exchange rates are')} over ${OLD_RATE_DAYS} days old`}
            detail={formatList(oldRates.map(({ currency }) => currency))}
          >
            {toRates('Update rates')}
          </AttentionItem>
        )}
        <TwinSuppliers groups={data.twinSuppliers} total={twinSupplierCount} editable={administers} />
      </Stack>
    </Card>
  );
}
