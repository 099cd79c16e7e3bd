import { checkCanTakeWork, fold, invalid, refuse, type CheckResult, type Person } from '@countersign/core';
import { bit } from '../../platform/database/tables';
import { msg } from '../../platform/messages';

// What people, suppliers and cost centres have in common: they are listed, searched and edited alike.

interface Listed {
  id: string;
  name: string;
  active: boolean;
  version: number;
}

/** The record is sorted by the first of `words`, and a search looks in all of them. */
export function listedColumns({ id, name, active, version }: Listed, words: [string, ...string[]]) {
  return { id, name, version, active: bit(active), sortKey: fold(words[0]), search: words.map(fold).join('\n') };
}

/** The audit log stores a person's name and address, since they may change later. */
export const auditedPerson = ({ name, email }: { name: string; email: string }) => `${name} (${email})`;

export function checkNewReviewer(path: string, person: Person | undefined): CheckResult {
  return person ? checkCanTakeWork(path, person) : invalid(path, msg('companyEdit.chooseActivePerson'));
}

/** A change that names no version overwrites on purpose. */
export function checkVersion(
  stored: { version: number },
  { version = stored.version }: { version?: number },
): CheckResult {
  return version === stored.version ? undefined : refuse('stale_version');
}
