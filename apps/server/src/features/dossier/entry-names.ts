import { extname } from 'node:path/posix';

/** What Windows forbids in a name, and the marks that make one read backwards. */
const FORBIDDEN = /[/\\:*?"<>|\p{Cc}\p{Bidi_Control}]/gu;
const DEVICE_NAME = /^(con|prn|aux|nul|(com|lpt)[\d¹²³]) *(\.|$)/i;

/** File systems take 255 bytes. This leaves room for a number and an extension, and for the folders in a Windows path. */
const LONGEST_STEM_BYTES = 120;

function shortened(stem: string): string {
  const { read } = new TextEncoder().encodeInto(stem, new Uint8Array(LONGEST_STEM_BYTES));
  return stem.slice(0, read);
}

/** Gives the files of one folder names that every system can unpack, and that differ in more than their case. */
export function folderNamer(): (wanted: string) => string {
  const taken = new Set<string>();
  const keyOf = (name: string) => name.toUpperCase().toLowerCase();
  return (wanted) => {
    const clean = wanted
      .normalize()
      .replace(FORBIDDEN, '_')
      .replace(/^[. ]|[. ]$/g, '_');
    const extension = extname(clean);
    const stem = (DEVICE_NAME.test(clean) ? '_' : '') + shortened(clean.slice(0, clean.length - extension.length));
    let name = stem + extension;
    for (let copy = 2; taken.has(keyOf(name)); copy++) name = `${stem} (${copy})${extension}`;
    taken.add(keyOf(name));
    return name;
  };
}
