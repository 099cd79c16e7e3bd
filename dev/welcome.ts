import { readFileSync } from 'node:fs';
import { formatAmount } from '@countersign/core';
import { t } from '../apps/server/src/platform/english';
import { COMPANY } from './sample/company';
import { PEOPLE, type SamplePerson } from './sample/people';

function describe({ name, email, department, roles, approvalLimit }: SamplePerson): string {
  const limit =
    approvalLimit === null
      ? 'no limit'
      : `up to ${formatAmount({ amount: approvalLimit, currency: COMPANY.currency })}`;
  const parts = roles.map((role) =>
    role === 'final_approver' ? `${t(`role.${role}`)} (${limit})` : t(`role.${role}`),
  );
  return `  ${email.padEnd(23)}${name.padEnd(16)}${department.padEnd(16)}${parts.join(', ')}`;
}

/** The tour is written once, in the README beside this file. */
function tour(): string {
  const readme = readFileSync(new URL('README.md', import.meta.url), 'utf8');
  const [steps = ''] = /^1\. .*?(?=\n\n)/ms.exec(readme) ?? [];
  return steps.replace(/\*\*|`/g, '').replace(/^/gm, '  ');
}

export function welcome(publicUrl: string): string {
  return `
${COMPANY.company} is running at ${publicUrl}/app/

Who works there:
${PEOPLE.map(describe).join('\n')}

A five-minute tour:
${tour()}

Sign-in codes and other mail appear below. Stop with Ctrl+C.
`;
}
