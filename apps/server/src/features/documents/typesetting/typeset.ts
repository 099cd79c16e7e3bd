import { join } from 'node:path';
import { palette, toneColours } from '@countersign/design';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { TYPESETTING_FOLDER } from '../../../platform/paths';
import type { Content, TypesetInput } from './content';
import { isolated } from './direction';
import { FONTS } from './fonts';

const THEME = {
  fonts: FONTS.map(({ family }) => family),
  colours: { ...palette('light'), warning: toneColours('light', 'amber').text },
};

/** These could make a name turn the figures beside it back to front. */
const DIRECTION_OVERRIDES = /[\u202A-\u202E]/g;
const ODD_SPACES = /[\t\p{Zl}\p{Zp}]/gu;

const ATTACHMENT = join(TYPESETTING_FOLDER, 'attachment');

const compiler = NodeCompiler.create({
  workspace: TYPESETTING_FOLDER,
  fontArgs: [{ fontPaths: [TYPESETTING_FOLDER] }],
});

const asDrawn = (_: string, value: unknown) =>
  typeof value === 'string'
    ? isolated(value.replace(DIRECTION_OVERRIDES, '').replace(ODD_SPACES, ' ').normalize())
    : value;

// One call does it all: pages handed to JavaScript would hold much native memory until the next garbage collection.
function draw(content: Content, hasLogo: boolean): Uint8Array {
  const attachment = content.attachment && { ...content.attachment, bytes: undefined };
  const inputs = { content: JSON.stringify({ ...content, ...THEME, hasLogo, attachment }, asDrawn) };
  const creationTimestamp = Math.floor(content.madeAt / 1000);
  if (content.attachment) compiler.mapShadow(ATTACHMENT, Buffer.from(content.attachment.bytes));
  try {
    return compiler.pdf({ mainFilePath: join(TYPESETTING_FOLDER, 'layout.typ'), inputs }, { creationTimestamp });
  } finally {
    if (attachment) compiler.unmapShadow(ATTACHMENT);
    compiler.evictCache(0);
  }
}

export function typeset({ content, logo }: TypesetInput): Uint8Array {
  if (!logo) return draw(content, false);
  compiler.mapShadow(join(TYPESETTING_FOLDER, 'logo'), logo);
  try {
    return draw(content, true);
  } catch {
    // A damaged logo must not keep the company from ordering. Any other error is thrown again by this second try.
    return draw(content, false);
  }
}
