import type { IncomingInvoice } from '@countersign/core';
import { Anchor, Box, Button, Group, Text } from '@mantine/core';
import { mdiArchiveOutline, mdiCheck, mdiUndoVariant } from '@mdi/js';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Icon } from '../../ui/Icon';
import { IconDisc } from '../../ui/IconDisc';
import { TwoLines } from '../../ui/TwoLines';
import { formatDateTime, formatMoney } from '../../ui/format';
import { t } from '../../ui/messages';
import { useReadOnly } from '../../ui/read-only';
import { useAction } from '../../ui/useAction';
import { requestUrl } from '../requests/links';
import classes from './Review.module.css';

interface Props {
  invoice: IncomingInvoice;
  closed: NonNullable<IncomingInvoice['closed']>;
}

export function ClosedPanel({ invoice: { id, status, entries }, closed }: Props) {
  const { timeZone } = useMe().company;
  const readOnly = useReadOnly();
  const reopen = useAction(() => api.incomingInvoices.reopen(id));
  const dismissed = status === 'dismissed';
  const heading = t(dismissed ? 'invoiceReview.closed.dismissed' : 'invoiceReview.closed.recorded', {
    name: closed.by,
  });
  return (
    <div className={classes.panel}>
      <div className={classes.fields} style={{ overflowWrap: 'anywhere' }}>
        <Group gap={12} wrap="nowrap">
          <IconDisc icon={dismissed ? mdiArchiveOutline : mdiCheck} tone={dismissed ? 'grey' : 'green'} />
          <div>
            <TwoLines main={<b>{heading}</b>} below={formatDateTime(closed.at, timeZone)} />
          </div>
        </Group>
        {closed.comment && <Text className={classes.order}>{closed.comment}</Text>}
        {entries.map(({ requestId, requestNumber, number, amount }) => (
          <Group key={requestId + number} className={classes.order} wrap="nowrap">
            <Box flex={1}>
              <TwoLines main={<Anchor href={requestUrl({ id: requestId })}>{requestNumber}</Anchor>} below={number} />
            </Box>
            <Text fw={600}>{formatMoney(amount)}</Text>
          </Group>
        ))}
        {!dismissed && !readOnly && (
          <Text fz={13} c="dimmed">
            {t('invoiceReview.closed.undoRecording')}
          </Text>
        )}
      </div>
      {dismissed && !readOnly && (
        <div className={classes.buttons}>
          <Button
            flex={1}
            variant="outline"
            loading={reopen.busy}
            leftSection={<Icon path={mdiUndoVariant} />}
            onClick={reopen.run}
          >
            {t('invoiceReview.closed.reopen')}
          </Button>
        </div>
      )}
    </div>
  );
}
