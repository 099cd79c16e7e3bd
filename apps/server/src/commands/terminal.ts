import { t } from '../platform/english';
import type { Progress } from '../platform/progress';

const MOST_LINES = 50;

let shown = '';

/** Rewrites one line of a terminal, and keeps out of logs and pipes. */
function rewriteLine(text: string): void {
  if (!process.stderr.isTTY || text === shown) return;
  process.stderr.cursorTo(0);
  process.stderr.write((shown = text));
  process.stderr.clearLine(1);
}

export const showProgress: Progress = (doing, share) =>
  rewriteLine(
    share === undefined
      ? t('terminal.progress', { doing })
      : t('terminal.progressWithShare', { doing, percent: Math.min(100, Math.round(share * 100)) }),
  );

export const clearProgress = () => rewriteLine('');

/** Names come from records and files, and must not be able to steer the terminal. */
export function say(line: string, stream: NodeJS.WriteStream = process.stdout): void {
  clearProgress();
  stream.write(`${line.replace(/\p{Cc}/gu, ' ')}\n`);
}

export function sayAtMost(lines: readonly string[], stream?: NodeJS.WriteStream): void {
  for (const line of lines.slice(0, MOST_LINES)) say(line, stream);
  if (lines.length > MOST_LINES) say(t('terminal.moreLines', { count: lines.length - MOST_LINES }), stream);
}
