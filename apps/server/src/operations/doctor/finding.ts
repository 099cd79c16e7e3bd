import type { Message } from '@countersign/messages';

export interface Finding {
  /** `fix` is something that does not work; `note` works, but is probably not what was meant. */
  level: 'ok' | 'note' | 'fix';
  message: Message;
}

export const ok = (message: Message): Finding => ({ level: 'ok', message });
export const note = (message: Message): Finding => ({ level: 'note', message });
export const fix = (message: Message): Finding => ({ level: 'fix', message });
