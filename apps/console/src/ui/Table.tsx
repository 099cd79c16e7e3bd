import { ActionIcon, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { mdiArrowDown, mdiArrowUp, mdiChevronRight } from '@mdi/js';
import type { MouseEvent, ReactNode } from 'react';
import { Icon } from './Icon';
import classes from './Table.module.css';
import { t } from './messages';
import { useReadOnly } from './read-only';

export interface Column<Row> {
  header: string;
  /** Shown in place of the header's words, which screen readers still get. Null shows nothing. */
  heading?: ReactNode;
  cell: (row: Row) => ReactNode;
  /** The server's name for sorting by this column. */
  sort?: string;
  align?: 'right';
  nowrap?: true;
  /** Left out where the table is narrow. */
  minor?: true;
  /** It holds buttons that change something, so a read-only page leaves it out. */
  changes?: true;
  width?: number | string;
}

export interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  rowKey: (row: Row) => string | number;
  /** What a click on a row does, and what its button is called for the keyboard. */
  open?: { label: (row: Row) => string; run: (row: Row) => unknown };
  isSelected?: (row: Row) => boolean;
  sorting?: { sort?: string; order: 'asc' | 'desc'; sortBy: (key: string) => void };
}

function Heading<Row>({ column, sorting }: { column: Column<Row> } & Pick<TableProps<Row>, 'sorting'>) {
  const { header, heading, sort, align, minor, width } = column;
  const order = sort && sort === sorting?.sort ? sorting.order : undefined;
  const words = heading === undefined ? header : <VisuallyHidden>{header}</VisuallyHidden>;
  return (
    <th scope="col" data-align={align} data-minor={minor} style={{ width }} aria-sort={order && `${order}ending`}>
      {sort && sorting ? (
        <UnstyledButton className={classes.sorter} onClick={() => sorting.sortBy(sort)}>
          {words}
          {order && <Icon path={order === 'asc' ? mdiArrowUp : mdiArrowDown} size={14} />}
        </UnstyledButton>
      ) : (
        words
      )}
      {heading}
    </th>
  );
}

const isOnControl = ({ target }: MouseEvent) => target instanceof Element && target.closest('a, button, input, label');

/** Put it in a `<Card flush>`. */
export function Table<Row>({ label, columns: all, rows, rowKey, open, isSelected, sorting }: TableProps<Row>) {
  const readOnly = useReadOnly();
  const columns = all.filter(({ changes }) => !(changes && readOnly));
  return (
    <div className={classes.scroller} role="group" aria-label={label} tabIndex={0}>
      <table className={classes.table} aria-label={label}>
        <thead>
          <tr>
            {columns.map((column) => (
              <Heading key={column.header} column={column} sorting={sorting} />
            ))}
            {open && (
              <th scope="col" className={classes.opener}>
                <VisuallyHidden>{t('table.open')}</VisuallyHidden>
              </th>
            )}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr
              key={rowKey(row)}
              data-opens={open && true}
              data-selected={isSelected?.(row) || undefined}
              onClick={(event) => isOnControl(event) || open?.run(row)}
            >
              {columns.map(({ header, cell, align, nowrap, minor }) => (
                <td key={header} data-align={align} data-nowrap={nowrap} data-minor={minor}>
                  {cell(row)}
                </td>
              ))}
              {open && (
                <td className={classes.opener}>
                  <ActionIcon
                    variant="subtle"
                    display="flex"
                    aria-label={open.label(row)}
                    onClick={() => open.run(row)}
                  >
                    <Icon path={mdiChevronRight} size={20} colour="var(--cs-outline)" />
                  </ActionIcon>
                </td>
              )}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
