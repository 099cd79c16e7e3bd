import { join } from 'node:path';
import { palette, toneColours } from '@countersign/design';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import type { Content } from './content';
import { isolated } from './direction';
import { FONTS } from './fonts';
import { KIT } from './kit';

const THEME = {
  fonts: FONTS.map(({ family }) => family),
  colours: { ...palette('light'), warning: toneColours('light', 'amber').text },
};

/** These could make a name turn the figures beside it back to front. */
const DIRECTION_OVERRIDES = /[\u202A-\u202E]/g;

const compiler = NodeCompiler.create({ workspace: KIT, fontArgs: [{ fontPaths: [KIT] }] });

const asDrawn = (_: string, value: unknown) =>
  typeof value === 'string' ? isolated(value.replace(DIRECTION_OVERRIDES, '').normalize()) : value;

function compile(content: Content, logo: Buffer | undefined) {
  if (logo) compiler.mapShadow(join(KIT, 'logo'), logo);
  return compiler.compile({
    mainFilePath: join(KIT, 'layout.typ'),
    inputs: { content: JSON.stringify({ ...content, ...THEME, hasLogo: logo !== undefined }, asDrawn) },
  });
}

export function typeset(content: Content, logo: Buffer | undefined): Uint8Array {
  try {
    const withLogo = compile(content, logo);
    // A damaged picture must not keep the company from ordering.
    const compiled = logo && withLogo.hasError() ? compile(content, undefined) : withLogo;
    const pages = compiled.result;
    if (!pages) throw new Error(`Typesetting failed: ${JSON.stringify(compiled.takeError()?.shortDiagnostics)}`);
    return compiler.pdf(pages, { creationTimestamp: Math.floor(content.madeAt / 1000) });
  } finally {
    compiler.evictCache(1);
  }
}
