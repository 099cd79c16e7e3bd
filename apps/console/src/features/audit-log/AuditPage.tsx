import {
  AUDIT_SUBJECTS,
  auditActorName,
  auditEventName,
  AuditQuery,
  changesInWords,
  type AuditEntry,
  type ChangeInWords,
} from '@countersign/core';
import { Flex, Group, Text, VisuallyHidden } from '@mantine/core';
import {
  mdiAccountCheckOutline,
  mdiBookOpenOutline,
  mdiPercentOutline,
  mdiAccountOutline,
  mdiAccountSwitchOutline,
  mdiBankOutline,
  mdiCogOutline,
  mdiKeyOutline,
  mdiServerOutline,
  mdiShapeOutline,
  mdiStoreOutline,
  mdiSwapHorizontal,
  mdiWalletOutline,
  mdiWebhook,
} from '@mdi/js';
import { NothingMatches } from '../../company/list-parts';
import { api } from '../../services/api';
import { LOCALE } from '../../services/language';
import { useMe } from '../../services/session';
import { Card } from '../../ui/Card';
import { FormatMenu } from '../../ui/FormatMenu';
import { IconDisc } from '../../ui/IconDisc';
import { PageHeader } from '../../ui/PageHeader';
import { PagedTable } from '../../ui/PagedTable';
import { Person } from '../../ui/Person';
import type { Column } from '../../ui/Table';
import { FilterBar, FilterChip, FilterMenu, SearchBox } from '../../ui/filters';
import { formatDateTime } from '../../ui/format';
import { linkTo } from '../../ui/link-to';
import { t } from '../../ui/messages';
import { usePagedList } from '../../ui/usePagedList';

const ICONS: Record<AuditEntry['subject'], string> = {
  user: mdiAccountOutline,
  supplier: mdiStoreOutline,
  bank_account: mdiBankOutline,
  cost_centre: mdiWalletOutline,
  category: mdiShapeOutline,
  review_rule: mdiAccountCheckOutline,
  ledger_account: mdiBookOpenOutline,
  tax_code: mdiPercentOutline,
  exchange_rate: mdiSwapHorizontal,
  delegation: mdiAccountSwitchOutline,
  api_key: mdiKeyOutline,
  webhook: mdiWebhook,
  company: mdiCogOutline,
};

const { language, script, region } = new Intl.Locale(LOCALE);

/** Lets the server find amounts and days as they are written on this screen. */
const locale = [language, script, region].filter(Boolean).join('-');

function Actor({ actor }: AuditEntry) {
  if (actor) return <Person name={actor.name} />;
  return (
    <Group gap={10} wrap="nowrap">
      <IconDisc icon={mdiServerOutline} tone="grey" size={32} />
      {auditActorName({ actor }, t)}
    </Group>
  );
}

function Subject(entry: AuditEntry) {
  const { subject, subjectName, before } = entry;
  return (
    <Group gap={10} wrap="nowrap">
      <IconDisc icon={ICONS[subject]} tone={before ? 'blue' : 'green'} size={32} />
      <div>
        <b>{subjectName}</b>
        <Text size="xs" c="dimmed">
          {t(auditEventName(entry))}
        </Text>
      </div>
    </Group>
  );
}

function Change({ label, was, now }: ChangeInWords) {
  return (
    <Text fz={13} c="dimmed">
      {label}:{' '}
      {was && (
        <>
          <VisuallyHidden>{t('auditPage.was')} </VisuallyHidden>
          <s>{was}</s> →{' '}
        </>
      )}
      <Text span inherit c="var(--cs-text)" fw={was ? 600 : 400}>
        {now}
      </Text>
    </Text>
  );
}

export function AuditPage() {
  const { currency, timeZone } = useMe().company;
  const list = usePagedList({
    name: 'audit',
    schema: AuditQuery,
    fetch: (query) => api.company.audit({ ...query, locale }),
  });
  const { q, subject, subjectId } = list.params;
  const record = list.query.data?.items.find((entry) => entry.subjectId === subjectId);

  const columns: Column<AuditEntry>[] = [
    {
      header: t('auditPage.when'),
      nowrap: true,
      cell: ({ at }) => <Text c="dimmed">{formatDateTime(at, timeZone)}</Text>,
    },
    { header: t('auditPage.who'), nowrap: true, cell: (entry) => <Actor {...entry} /> },
    { header: t('auditPage.what'), width: '24%', cell: (entry) => <Subject {...entry} /> },
    {
      header: t('auditPage.values'),
      width: '44%',
      cell: (entry) => (
        <Flex direction={entry.before ? 'column' : 'row'} wrap="wrap" columnGap={12}>
          {changesInWords(entry, { t, currency, locale }).map((change) => (
            <Change key={change.label} {...change} />
          ))}
        </Flex>
      ),
    },
  ];

  return (
    <>
      <PageHeader title={t('auditPage.title')} subtitle={t('auditPage.subtitle')}>
        <FormatMenu
          label={t('exportMenu.label')}
          urlOf={(format) => linkTo(`/audit.${format}`, { q, subject, subjectId, locale })}
        />
      </PageHeader>
      <FilterBar>
        <SearchBox placeholder={t('auditPage.search')} value={q} onChange={(text) => list.set({ q: text })} />
        {subjectId && (
          <FilterChip
            on
            label={record ? t('auditPage.only', { name: record.subjectName }) : t('auditPage.onlyOneRecord')}
            onChange={() => list.set({ subjectId: undefined })}
          />
        )}
        <FilterMenu
          anyLabel={t('auditPage.anyKind')}
          options={AUDIT_SUBJECTS.map((value) => ({ value, label: t(`auditPage.subject.${value}`) }))}
          value={subject}
          onChange={(kind) => list.set({ subject: kind })}
        />
      </FilterBar>
      <Card flush>
        <PagedTable
          label={t('auditPage.title')}
          list={list}
          columns={columns}
          rowKey={(entry) => JSON.stringify(entry)}
          empty={<NothingMatches />}
        />
      </Card>
    </>
  );
}
