import { mdiBankOutline } from '@mdi/js';
import { useMe } from '../../services/session';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { DropZone } from '../../ui/DropZone';
import { Table } from '../../ui/Table';
import { TwoLines } from '../../ui/TwoLines';
import { formatDateTime } from '../../ui/format';
import { t } from '../../ui/messages';
import { useReadOnly } from '../../ui/read-only';
import { EmptyState } from '../../ui/states';
import { BankHeader } from '../bank-files/BankHeader';
import { StatementOutcome } from './StatementOutcome';
import { useBankAlerts } from './queries';
import { uploadStatements, useReadings } from './useReadings';

function StatementUpload() {
  const { results, problems, waiting, accepted } = useReadings();
  const [reading] = waiting;
  const done = results.length + problems.length;
  return (
    <>
      <DropZone
        title={t('statementsPage.drop')}
        hint={t('statementsPage.formats')}
        accept=".xml,.zip,.c53,.c54"
        add={uploadStatements}
        progress={
          reading
            ? {
                label: t('statementsPage.reading', { name: reading.name }),
                share: (done + 0.5) / (done + waiting.length),
              }
            : false
        }
      />
      {[...new Set(problems)].map((problem) => (
        <Banner key={problem} tone="red">
          {problem}
        </Banner>
      ))}
      {!reading && results.length > 0 && <StatementOutcome results={results} accepted={accepted} />}
    </>
  );
}

function EarlierAlerts() {
  const { timeZone } = useMe().company;
  const rows = useBankAlerts().flatMap(({ id, message, resolved }) => (resolved ? { id, message, ...resolved } : []));
  if (rows.length === 0) return null;
  return (
    <Card flush title={t('statementsPage.alert.earlier')}>
      <Table
        label={t('statementsPage.alert.earlier')}
        rows={rows}
        rowKey={({ id }) => id}
        columns={[
          { header: t('statementsPage.alert.what'), width: '60%', cell: ({ message }) => message },
          {
            header: t('statementsPage.alert.answer'),
            cell: ({ comment, by, at }) => (
              <TwoLines main={comment} below={`${by} · ${formatDateTime(at, timeZone)}`} />
            ),
          },
        ]}
      />
    </Card>
  );
}

export function StatementsPage() {
  return (
    <>
      <BankHeader shown="statements" />
      {useReadOnly() ? (
        <Card flush>
          <EmptyState icon={mdiBankOutline} title={t('statementsPage.onlyFinance')}>
            {t('statementsPage.notKept')}
          </EmptyState>
        </Card>
      ) : (
        <StatementUpload />
      )}
      <EarlierAlerts />
    </>
  );
}
