import type { BankTransfer } from '@countersign/core';
import { Anchor, Box, Text } from '@mantine/core';
import { Fragment } from 'react';
import { SmallButton } from '../../ui/SmallButton';
import type { Column } from '../../ui/Table';
import { TwoLines } from '../../ui/TwoLines';
import { formatDay, formatMoney } from '../../ui/format';
import { t } from '../../ui/messages';
import { requestUrl } from '../requests/links';
import { BankBadge, discountNote, PayeeAccount, TransferNotes } from './transfer-parts';

function Invoices({ transfer: { invoices, reference, byHand } }: { transfer: BankTransfer }) {
  // Whoever enters a transfer by hand needs it in any case.
  const isObvious = !byHand && invoices.some(({ number }) => reference.split(', ')[0] === number);
  return (
    <Box style={{ overflowWrap: 'anywhere' }}>
      {invoices.map(({ id, number, request }, index) => (
        <Fragment key={id}>
          {index > 0 && ', '}
          <Anchor
            href={requestUrl(request)}
            title={request.number}
            fz="inherit"
            fw={400}
            c="inherit"
            display="inline-block"
          >
            {number}
          </Anchor>
        </Fragment>
      ))}
      <Text size="xs" c="dimmed">
        {!isObvious && t('bankPage.reference', { reference })}
      </Text>
    </Box>
  );
}

export const transferColumns = (): Column<BankTransfer>[] => [
  {
    header: t('common.supplier'),
    width: '34%',
    cell: (transfer) => (
      <>
        <b>{transfer.supplier.name}</b>
        <PayeeAccount transfer={transfer} />
        <TransferNotes transfer={transfer} />
      </>
    ),
  },
  { header: t('bankPage.invoices'), cell: (transfer) => <Invoices transfer={transfer} /> },
  {
    header: t('bankFile.column.amount'),
    align: 'right',
    width: 160,
    cell: (transfer) => <TwoLines main={<b>{formatMoney(transfer)}</b>} below={discountNote(transfer)} />,
  },
  {
    header: t('bankPage.state'),
    width: 140,
    nowrap: true,
    cell: ({ status, paidOn, byHand }) => (
      <TwoLines
        main={<BankBadge status={byHand && status === 'sent' ? 'open' : status} />}
        below={status === 'paid' && paidOn && formatDay(paidOn)}
      />
    ),
  },
];

export const returnColumn = (onReturn: (transfer: BankTransfer) => void): Column<BankTransfer> => ({
  header: t('bankPage.return.title'),
  heading: null,
  changes: true,
  width: 1,
  cell: (transfer) =>
    transfer.status === 'paid' && (
      <SmallButton
        variant="subtle"
        aria-label={t('bankPage.return.openFor', { supplier: transfer.supplier.name })}
        onClick={() => onReturn(transfer)}
      >
        {t('bankPage.return.open')}
      </SmallButton>
    ),
});
