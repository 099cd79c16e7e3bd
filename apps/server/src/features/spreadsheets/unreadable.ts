import { refuse, type RefusalCode } from '@countersign/core';
import type { Message } from '@countersign/messages';
import { Refused } from '../../platform/http/refused';
import { msg } from '../../platform/messages';

export const unreadable = (code: RefusalCode, message: Message) => new Refused(refuse(code, { path: 'file', message }));

export const noSpreadsheet = () => unreadable('file_type_not_allowed', msg('importFile.notASpreadsheet'));
