import { auditActorName, changesInWords, type AuditEntry, type ChangeInWords } from '@countersign/core';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { api } from '../services/api';
import { LOCALE } from '../services/language';
import { useMe } from '../services/session';
import { t } from '../ui/messages';

export interface StoredChange extends ChangeInWords {
  author: string;
  /** Made by the person who is signed in. */
  own: boolean;
}

/** The audit log has other names for these. It keeps a person's name in place of their id. */
const LOGGED_AS: Record<string, string> = {
  escalateToId: 'escalateTo',
  holder: 'accountHolder',
  ledgerAccountId: 'ledgerAccount',
};

type Fields = Record<string, unknown>;

/** The audit log has a field for each part of a supplier's address, and of the company's bank account. */
const asLogged = ({ address, bankAccount, ...fields }: Fields): Fields => ({
  ...fields,
  ...(typeof bankAccount === 'object' && bankAccount),
  ...(typeof address === 'object' ? address : { address }),
});

function changedFields(before: Fields, after: Fields): string[] {
  return Object.keys({ ...before, ...after })
    .filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]))
    .map((field) => LOGGED_AS[field] ?? field);
}

/** The record that a form edits, as last seen. */
export function useStoredRecord<Item extends object | undefined>(opened: Item) {
  const me = useMe();
  const [stored, setStored] = useState(opened);

  const changesIn = (entry: AuditEntry): StoredChange[] =>
    changesInWords(entry, { t, locale: LOCALE, currency: me.company.currency }).map((change) => ({
      ...change,
      author: auditActorName(entry, t),
      own: entry.actor?.id === me.id,
    }));

  /** Stores the reloaded record, and returns the audit log's latest change to each field that differs. */
  async function reloadWithChanges(subjectId: string, loading: Promise<Item>): Promise<StoredChange[]> {
    const current = await loading;
    const newestFirst = (await api.company.audit({ subjectId, limit: 100 })).items.flatMap(changesIn);
    // The form may save again at once, and must have the new version by then.
    flushSync(() => setStored(current));
    return changedFields(asLogged({ ...stored }), asLogged({ ...current })).flatMap(
      (field) => newestFirst.find((change) => change.field === field) ?? [],
    );
  }
  return { stored, setStored, reloadWithChanges };
}
