import { msg, type Formats, type Translate } from '@countersign/messages';
import { ROLES } from '../people/person';
import type { SheetField } from './kinds';

/** The words that exports, templates and previews write for their reader. */
export function sheetWords(t: Translate & Pick<Formats, 'decimal'>) {
  const unnamedColumns: string[] = [];
  return {
    yes: t(msg('sheetCell.yes')),
    no: t(msg('sheetCell.no')),
    unlimited: t(msg('sheetCell.unlimited')),
    decimal: t.decimal,
    roles: ROLES.map((role) => ({ role, label: t(msg(`role.${role}`)) })),
    header: (name: SheetField['column']) => t(msg(`sheetColumn.${name}`)),
    unnamedColumn: (position: number) =>
      (unnamedColumns[position] ??= t(msg('sheetCell.unnamedColumn', { number: position + 1 }))),
  };
}

export type SheetWords = ReturnType<typeof sheetWords>;
