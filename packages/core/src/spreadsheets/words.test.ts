import { createTranslator } from '@countersign/messages';
import * as shared from '@countersign/messages/en/shared';
import { expect, test } from 'vitest';
import { read } from '../../../../test/support/sheet-reading';
import { messageFormats } from '../money/message-formats';
import { recordFields } from './kinds';
import { writeCell } from './values';
import { sheetWords } from './words';

const t = createTranslator(
  {
    ...shared,
    sheetColumn: {
      ...shared.sheetColumn,
      name: 'Nimi',
      email: 'Sähköposti',
      roles: 'Roolit',
      approvalLimit: 'Hyväksymisraja',
      active: 'Aktiivinen',
    },
    sheetCell: { ...shared.sheetCell, yes: 'Kyllä', no: 'Ei', unlimited: 'Rajaton' },
    role: { ...shared.role, buyer: 'Ostaja', admin: 'Ylläpitäjä' },
  },
  messageFormats(),
);

const kim = { name: 'Kim', email: 'kim@b.test', roles: ['buyer', 'admin'], approvalLimit: null, active: true };

test('an export in another language imports unchanged', () => {
  const people = [kim, { name: 'Lee', email: 'lee@b.test', roles: ['buyer'], approvalLimit: '500', active: false }];
  const [fields, words] = [recordFields('users'), sheetWords(t)];
  const rows = people.map((person) => fields.map((field) => writeCell(field, person[field.name], words)));
  expect(rows[0]).toEqual(expect.arrayContaining(['Ostaja, Ylläpitäjä', 'Rajaton', 'Kyllä']));
  const header = fields.map(({ name }) => words.header(name));
  expect(read('users', [header, ...rows], { t })).toMatchObject({ values: people, problems: [] });
});

test('an English file imports in any language', () => {
  const rows = ['Name|E-mail address|Roles|Approval limit|Active', 'Kim|kim@b.test|Buyer, Administrator|Unlimited|Yes'];
  expect(read('users', rows, { t })).toMatchObject({ values: [kim], problems: [] });
});
