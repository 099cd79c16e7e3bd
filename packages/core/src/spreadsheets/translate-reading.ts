import type { Message, Translate } from '@countersign/messages';
import type { SheetReading } from './read-sheet';

/** A wrong column gives every row the same problem, and that is translated only once. */
function cached(t: Translate): Translate {
  const sentences = new Map<string, string>();
  return (message) => {
    if (!message.params) return t(message);
    const key = JSON.stringify(message);
    const sentence = sentences.get(key) ?? t(message);
    sentences.set(key, sentence);
    return sentence;
  };
}

/** Puts a reading's problems, notes and choices into words, as the API gives them. */
export function translateReading(reading: SheetReading<Message>, translate: Translate): SheetReading {
  const t = cached(translate);
  const worded = <Item extends { message: Message }>(item: Item) =>
    ({ ...item, message: t(item.message) }) as Omit<Item, 'message'> & { message: string };

  function* rows() {
    for (const row of reading.rows) yield 'problems' in row ? { ...row, problems: row.problems.map(worded) } : row;
  }

  return {
    ...reading,
    problem: reading.problem && worded(reading.problem),
    notes: reading.notes.map(worded),
    choices: reading.choices.map((choice) => ({
      ...choice,
      options: choice.options.map(({ value, label }) => ({ value, label: t(label) })),
    })),
    rows: rows(),
  };
}
