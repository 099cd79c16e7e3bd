import type { NewNotification } from '@countersign/core';
import { verbatim, type Message } from '@countersign/messages';
import type { Row } from '../../platform/database/tables';

type Wording = Pick<NewNotification, 'title' | 'body'>;
type StoredWording = Pick<Row<'notifications'>, 'title' | 'body' | 'isPlainText'>;

export function toStoredWording({ title, body }: Wording): StoredWording {
  return { title: JSON.stringify(title), body: JSON.stringify(body), isPlainText: 0 };
}

export function fromStoredWording({ title, body, isPlainText }: StoredWording): Wording {
  const read = (stored: string) => (isPlainText ? verbatim(stored) : (JSON.parse(stored) as Message));
  return { title: read(title), body: read(body) };
}
