import { msg, type Message, type SharedCatalogue } from '@countersign/messages';

/** Every reason for which a rule says no. The catalogue lists them, each with its usual sentence. */
export type RefusalCode = keyof SharedCatalogue['refusal'];

export interface Refusal {
  ok: false;
  code: RefusalCode;
  message: Message;
  /** The input field at fault, such as `lines.0.receivedQty`. */
  path?: string;
}

/** A guard's answer: nothing, or its objection. */
export type CheckResult = Refusal | undefined;

export function refuse(code: RefusalCode, details: { message?: Message; path?: string } = {}): Refusal {
  return {
    ok: false,
    code,
    message: details.message ?? msg(`refusal.${code}`),
    path: details.path,
  };
}

export function invalid(path: string, message: Message): Refusal {
  return refuse('invalid', { path, message });
}
