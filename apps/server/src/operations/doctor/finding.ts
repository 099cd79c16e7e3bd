export interface Finding {
  /** `fix` is something that does not work; `note` works, but is probably not what was meant. */
  level: 'ok' | 'note' | 'fix';
  sentence: string;
}

export const ok = (sentence: string): Finding => ({ level: 'ok', sentence });
export const note = (sentence: string): Finding => ({ level: 'note', sentence });
export const fix = (sentence: string): Finding => ({ level: 'fix', sentence });
