import type { Tone } from '@countersign/design';

/** `ink` is the accent. */
export type AnyTone = Tone | 'ink';

/** Mantine's style props for a tone's fill and text. */
export function toneProps(tone: AnyTone) {
  return tone === 'ink'
    ? { bg: 'var(--cs-tint)', c: 'var(--cs-ink)' }
    : { bg: `var(--cs-${tone}-fill)`, c: `var(--cs-${tone}-text)` };
}
