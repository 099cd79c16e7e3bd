import type { BankFile, BankTransfer } from '@countersign/core';
import { Button, Group } from '@mantine/core';
import { mdiBankCheck, mdiTrayArrowDown } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useParams } from 'react-router';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { FormatMenu } from '../../ui/FormatMenu';
import { Icon } from '../../ui/Icon';
import { PageHeader } from '../../ui/PageHeader';
import { Table } from '../../ui/Table';
import { confirm } from '../../ui/confirm';
import { formatDateTime } from '../../ui/format';
import { formatAmounts } from '../../ui/format-lists';
import { t } from '../../ui/messages';
import { UnlessReadOnly } from '../../ui/read-only';
import { Loaded, PageSkeleton } from '../../ui/states';
import { useAction } from '../../ui/useAction';
import { ConfirmFileDrawer } from './ConfirmFileDrawer';
import { ReasonDrawer } from './ReasonDrawer';
import { downloadFile } from './download-file';
import { useBankFile } from './queries';
import { returnColumn, transferColumns } from './transfer-columns';
import { BankBadge, LeftOutBanner } from './transfer-parts';

const isAtBank = ({ status }: BankTransfer) => status === 'sent';

function Progress({ file }: { file: BankFile }) {
  const { timeZone } = useMe().company;
  const { status, closedAt, closedBy, comment, transfers } = file;
  if (status !== 'open') {
    const time = closedAt ? formatDateTime(closedAt, timeZone) : '';
    return (
      <Banner tone={status === 'confirmed' ? 'green' : 'ink'}>
        {t(`bankPage.closed.${status}`, { name: closedBy ?? '', time })}{' '}
        {comment && t('invoicesPage.heldFor', { reason: comment })}
      </Banner>
    );
  }
  const inFile = transfers.some((transfer) => isAtBank(transfer) && !transfer.byHand);
  const byHand = transfers.filter((transfer) => isAtBank(transfer) && transfer.byHand).length;
  return (
    <>
      {transfers.some(({ accountChanged, onHold }) => accountChanged || onHold) && (
        <Banner tone="red">{t('bankPage.changedSince')}</Banner>
      )}
      <Banner>
        {inFile && t(file.downloadedAt ? 'bankPage.next.upload' : 'bankPage.next.download')}{' '}
        {byHand > 0 && t('bankPage.next.byHand', { count: byHand })} {t('bankPage.next.confirm')}
      </Banner>
      <LeftOutBanner refused={file.refused} />
    </>
  );
}

function DownloadButton({ file }: { file: BankFile }) {
  const isPartlySettled = file.transfers.some((transfer) => !transfer.byHand && !isAtBank(transfer));
  const { run, busy } = useAction(
    () => downloadFile(file),
    async () =>
      !isPartlySettled ||
      confirm({
        title: t('bankPage.again.title'),
        body: t('bankPage.again.body'),
        confirmLabel: t('bankPage.download'),
      }),
  );
  return (
    <Button
      variant={file.downloadedAt ? 'outline' : 'filled'}
      leftSection={<Icon path={mdiTrayArrowDown} />}
      loading={busy}
      onClick={run}
    >
      {t('bankPage.download')}
    </Button>
  );
}

function Details({ file }: { file: BankFile }) {
  // A drawer keeps the file as it was on opening, so that a retry sends the same.
  const [drawer, setDrawer] = useState<{ Form: typeof ReasonDrawer; file: BankFile; transfer?: BankTransfer }>();
  const { status, transfers } = file;
  const onReturn = (transfer: BankTransfer) => setDrawer({ Form: ReasonDrawer, file, transfer });

  function transferCard(title: string, rows: BankTransfer[], aside?: ReactNode) {
    const columns = [
      ...transferColumns(),
      ...(rows.some((row) => row.status === 'paid') ? [returnColumn(onReturn)] : []),
    ];
    return (
      rows.length > 0 && (
        <Card flush title={title} aside={aside}>
          <Table label={title} rows={rows} columns={columns} rowKey={({ endToEndId }) => endToEndId} />
        </Card>
      )
    );
  }
  const byHand = transfers.filter((transfer) => transfer.byHand);
  const listMenu = byHand.some(isAtBank) && (
    <FormatMenu
      size="xs"
      label={t('bankPage.downloadList')}
      urlOf={(format) => api.bankFiles.byHandUrl(file.id, format)}
    />
  );

  return (
    <>
      <PageHeader
        title={t('bankPage.fileTitle', file)}
        subtitle={
          <Group gap={8}>
            <BankBadge status={status} />
            {formatAmounts(file.totals)} · {file.messageId}
          </Group>
        }
        back={{ to: '/bank', label: t('bankPage.allFiles') }}
      >
        {status === 'open' && (
          <UnlessReadOnly>
            <Button variant="outline" color="red" onClick={() => setDrawer({ Form: ReasonDrawer, file })}>
              {t('bankPage.cancel.title')}
            </Button>
          </UnlessReadOnly>
        )}
        {status !== 'cancelled' && file.sepaCount > 0 && <DownloadButton file={file} />}
        {status === 'open' && (
          <UnlessReadOnly>
            <Button
              variant={file.downloadedAt || file.sepaCount === 0 ? 'filled' : 'outline'}
              leftSection={<Icon path={mdiBankCheck} />}
              onClick={() => setDrawer({ Form: ConfirmFileDrawer, file })}
            >
              {t('bankPage.confirm.title')}
            </Button>
          </UnlessReadOnly>
        )}
      </PageHeader>
      <Progress file={file} />
      {transferCard(t('bankPage.toEnterByHand'), byHand, listMenu)}
      {transferCard(
        t('bankPage.inFile'),
        transfers.filter((transfer) => !transfer.byHand),
      )}
      {drawer && <drawer.Form file={drawer.file} transfer={drawer.transfer} onClose={() => setDrawer(undefined)} />}
    </>
  );
}

export function BankFilePage() {
  const { id = '' } = useParams();
  return (
    <Loaded query={useBankFile(id)} skeleton={<PageSkeleton />}>
      {(file) => <Details file={file} />}
    </Loaded>
  );
}
