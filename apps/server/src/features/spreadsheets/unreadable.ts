import { refuse, type RefusalCode } from '@countersign/core';
import { Refused } from '../../platform/http/refused';

export const unreadable = (code: RefusalCode, message: string) => new Refused(refuse(code, { path: 'file', message }));

export const noSpreadsheet = () =>
  unreadable('file_type_not_allowed', 'This file is not a spreadsheet in CSV or XLSX format');
