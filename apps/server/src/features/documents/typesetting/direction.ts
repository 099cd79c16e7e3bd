const RIGHT_TO_LEFT = /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Thaana}\p{sc=Syriac}\p{sc=Nko}\p{sc=Adlam}]/u;

/** Lets right-to-left text run its own way, without moving the words around it. */
export function isolated(text: string): string {
  if (!RIGHT_TO_LEFT.test(text)) return text;
  return text.replace(/.+/g, (line) => (RIGHT_TO_LEFT.test(line) ? `\u2068${line}\u2069` : line));
}

/** A sentence of ours around people's own words, as in phrase`${deputy} for ${absent}`. */
export function phrase(ours: TemplateStringsArray, ...theirs: string[]): string {
  return String.raw({ raw: ours }, ...theirs.map(isolated));
}
