import { msg, type Translate } from '@countersign/messages';
import { ROLES } from '../people/person';
import type { SheetField } from './kinds';

/** The words that exports and templates write. An import recognises them too, so an export can always be imported. */
export function sheetWords(t: Translate) {
  const unnamedColumns: string[] = [];
  return {
    yes: t(msg('sheetCell.yes')),
    no: t(msg('sheetCell.no')),
    unlimited: t(msg('sheetCell.unlimited')),
    roles: ROLES.map((role) => ({ role, label: t(msg(`role.${role}`)) })),
    header: (name: SheetField['name']) => t(msg(`sheetColumn.${name}`)),
    unnamedColumn: (position: number) =>
      (unnamedColumns[position] ??= t(msg('sheetCell.unnamedColumn', { number: position + 1 }))),
  };
}

export type SheetWords = ReturnType<typeof sheetWords>;
