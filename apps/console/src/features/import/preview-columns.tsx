import {
  furtherBudgetFields,
  isNumeric,
  isRateJump,
  RATE_JUMP_PERCENT,
  recordFields,
  sheetWords,
  writeCell,
  type AnyField,
  type FieldValue,
  type ListKind,
  type RejectedRow,
  type RowOutcome,
  type RowValues,
  type SheetOutline,
} from '@countersign/core';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useMe } from '../../services/session';
import type { Column } from '../../ui/Table';
import { Badge } from '../../ui/badges';
import { EMPTY_CELL, formatDecimal, formatForTyping } from '../../ui/format';
import { t } from '../../ui/messages';
import { formatRate } from '../exchange-rates/format-rate';
import classes from './Import.module.css';
import { RESULT_STYLES } from './ResultCounts';

type ReadRow = RowOutcome & { values: RowValues };
export type PreviewRow = (ReadRow | (RejectedRow & { outcome: 'rejected' })) & { key: number };

export const rateJumps = ({ before, values }: ReadRow) =>
  typeof before?.rate === 'string' && isRateJump(before.rate, String(values.rate));

function formatValue(field: AnyField, value: FieldValue | undefined): string {
  if (typeof value !== 'string' || !isNumeric(field)) return writeCell(field, value, sheetWords(t));
  // Every decimal that was read is shown, however many a rate has.
  return value.includes('.') ? formatForTyping(value) : formatDecimal(value);
}

function readCell(field: AnyField, { values, before = {} }: ReadRow): ReactNode {
  const now = formatValue(field, values[field.name]);
  if (!(field.name in before))
    return (
      now || (
        <Text span c="dimmed">
          {EMPTY_CELL}
        </Text>
      )
    );
  const was = formatValue(field, before[field.name]);
  return (
    <Text span fw={400}>
      <Text component={was ? 'del' : 'span'} c="dimmed" td={was && 'line-through'}>
        {was || t('importPage.table.empty')}
      </Text>
      {' → '}
      <Text component="ins" fw={600} td="none">
        {now || t('importPage.table.empty')}
      </Text>
    </Text>
  );
}

function rejectedCell(
  { name }: AnyField,
  { cells, problems }: RejectedRow,
  { headers, columns }: SheetOutline,
): ReactNode {
  const sources = columns[name] ? [columns[name]] : [columns.firstName, columns.lastName];
  const text = sources
    .map((header = '') => cells[headers.indexOf(header)])
    .join(' ')
    .trim()
    .slice(0, 200);
  return problems.some(({ field }) => field === name) ? (
    <span className={classes.fault}>{text || t('importPage.table.empty')}</span>
  ) : (
    text
  );
}

function noteOn(row: PreviewRow, kind: ListKind): ReactNode {
  if (row.outcome === 'rejected')
    return row.problems.map(({ field, column, message }) => (
      <Text key={field} c="var(--cs-red-text)" miw={180}>
        {column
          ? t.parts(
              'importPage.table.problem',
              { column: <b key="column">{t('importPage.table.problemColumn', { column })}</b> },
              { message },
            )
          : message}
      </Text>
    ));
  if (rateJumps(row))
    return <Badge tone="amber" label={t('importPage.table.rateJump', { percent: RATE_JUMP_PERCENT })} />;
  if (
    kind === 'exchange-rates' ||
    kind === 'review-rules' ||
    kind === 'bank-accounts' ||
    kind === 'creditor-numbers' ||
    row.before?.active !== true
  )
    return null;
  return <Text c="dimmed">{t(`importPage.kind.${kind}.deactivated`)}</Text>;
}

/** A file does not say which way round its rates are. */
function RateMeaning({ currency, rate }: RowValues) {
  const { direct, inverse } = formatRate(useMe().company.currency, { currency: String(currency), rate: String(rate) });
  return <Text c="dimmed">{`${direct} · ${inverse}`}</Text>;
}

const rateMeaningColumn = (): Column<PreviewRow> => ({
  header: t('importPage.table.means'),
  cell: (row) => row.outcome !== 'rejected' && <RateMeaning {...row.values} />,
});

export function previewColumns(kind: ListKind, outline: SheetOutline, rows: PreviewRow[]): Column<PreviewRow>[] {
  const further = furtherBudgetFields(kind, Object.keys(outline.columns));
  const fields = recordFields(kind)
    .filter(({ name, use }) => use === 'required' || name === 'holder' || outline.columns[name])
    .flatMap((field): (AnyField & { header: string })[] =>
      // The file's own headings tell several years' budgets apart.
      field.name === 'budget' && further.length > 0
        ? outline.headers.flatMap((header) => {
            const budget = [field, ...further].find(({ name }) => outline.columns[name] === header);
            return budget ? { ...budget, header } : [];
          })
        : [{ ...field, header: t(`sheetColumn.${field.column}`) }],
    );
  const notes: Column<PreviewRow> = { header: t('importPage.table.note'), cell: (row) => noteOn(row, kind) };
  return [
    { header: t('importPage.table.row'), width: 64, nowrap: true, cell: ({ row }) => <Text c="dimmed">{row}</Text> },
    {
      header: t('importPage.table.result'),
      width: 124,
      cell: ({ outcome }) => <Badge {...RESULT_STYLES[outcome]} label={t(`importPage.result.${outcome}`)} />,
    },
    // Ahead of the file's own columns, which can be wider than the screen.
    ...(rows.some((row) => Boolean(notes.cell(row))) ? [notes] : []),
    ...fields.map((field, position): Column<PreviewRow> => ({
      header: field.header,
      align: isNumeric(field) ? 'right' : undefined,
      cell: (row) => (
        <Text fw={position === 0 ? 600 : undefined}>
          {row.outcome === 'rejected' ? rejectedCell(field, row, outline) : readCell(field, row)}
        </Text>
      ),
    })),
    ...(kind === 'exchange-rates' ? [rateMeaningColumn()] : []),
  ];
}
