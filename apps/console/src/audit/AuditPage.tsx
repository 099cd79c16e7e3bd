import {
  AUDIT_SUBJECT_NAMES,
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
  mdiAccountOutline,
  mdiAccountSwitchOutline,
  mdiCogOutline,
  mdiKeyOutline,
  mdiServerOutline,
  mdiStoreOutline,
  mdiSwapHorizontal,
  mdiWalletOutline,
  mdiWebhook,
} from '@mdi/js';
import { api } from '../api';
import { NothingMatches } from '../company/list-parts';
import { linkTo } from '../reports/links';
import { useMe } from '../session/me';
import { FormatMenu } from '../spreadsheets/FormatMenu';
import { Card } from '../ui/Card';
import { FilterBar, FilterChip, FilterMenu, SearchBox } from '../ui/filters';
import { formatMoment, LOCALE } from '../ui/format';
import { IconDisc } from '../ui/IconDisc';
import { PagedTable } from '../ui/PagedTable';
import { PageHeader } from '../ui/PageHeader';
import { Person } from '../ui/Person';
import type { Column } from '../ui/Table';
import { usePagedList } from '../ui/usePagedList';

const ICONS: Record<AuditEntry['subject'], string> = {
  user: mdiAccountOutline,
  supplier: mdiStoreOutline,
  cost_centre: mdiWalletOutline,
  exchange_rate: mdiSwapHorizontal,
  delegation: mdiAccountSwitchOutline,
  api_key: mdiKeyOutline,
  webhook: mdiWebhook,
  company: mdiCogOutline,
};

const { language, script, region } = new Intl.Locale(LOCALE);

/** Lets the server find amounts and days as they are written on this screen. */
const locale = [language, script, region].filter(Boolean).join('-');

const SUBJECT_OPTIONS = AUDIT_SUBJECTS.map((value) => ({ value, label: AUDIT_SUBJECT_NAMES[value].many }));

function Actor({ actor }: AuditEntry) {
  if (actor) return <Person name={actor.name} />;
  return (
    <Group gap={10} wrap="nowrap">
      <IconDisc icon={mdiServerOutline} tone="grey" size={32} />
      {auditActorName({ actor })}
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
          {auditEventName(entry)}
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
          <VisuallyHidden>was </VisuallyHidden>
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
    { header: 'When', nowrap: true, cell: ({ at }) => <Text c="dimmed">{formatMoment(at, timeZone)}</Text> },
    { header: 'Who', nowrap: true, cell: (entry) => <Actor {...entry} /> },
    { header: 'What', width: '24%', cell: (entry) => <Subject {...entry} /> },
    {
      header: 'Old and new values',
      width: '44%',
      cell: (entry) => (
        <Flex direction={entry.before ? 'column' : 'row'} wrap="wrap" columnGap={12}>
          {changesInWords(entry, { currency, locale }).map((change) => (
            <Change key={change.label} {...change} />
          ))}
        </Flex>
      ),
    },
  ];

  return (
    <>
      <PageHeader
        title="Audit log"
        subtitle="Every change to people, deputies, suppliers, budgets, rates, integrations and settings"
      >
        <FormatMenu label="Export" urlOf={(format) => linkTo(`/audit.${format}`, { q, subject, subjectId, locale })} />
      </PageHeader>
      <FilterBar>
        <SearchBox placeholder="Record, person or value" value={q} onChange={(text) => list.set({ q: text })} />
        {subjectId && (
          <FilterChip
            on
            label={`Only ${record?.subjectName ?? 'one record'}`}
            onChange={() => list.set({ subjectId: undefined })}
          />
        )}
        <FilterMenu
          anyLabel="Any kind"
          options={SUBJECT_OPTIONS}
          value={subject}
          onChange={(kind) => list.set({ subject: kind })}
        />
      </FilterBar>
      <Card flush>
        <PagedTable
          label="Audit log"
          list={list}
          columns={columns}
          rowKey={(entry) => JSON.stringify(entry)}
          empty={<NothingMatches />}
        />
      </Card>
    </>
  );
}
