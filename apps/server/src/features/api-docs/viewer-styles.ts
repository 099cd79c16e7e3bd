import { LOGO, palette, RADII, toneColours, type ColourMode, type Tone } from '@countersign/design';
import type { FastifySwaggerUiOptions } from '@fastify/swagger-ui';

const { start, end } = palette('light');
const METHOD_TONES: Record<string, Tone> = { get: 'blue', post: 'green', put: 'amber', patch: 'teal', delete: 'red' };
const SVG = 'image/svg+xml';

const mark = (colour: string) =>
  `<path d="${LOGO.path}" fill="none" stroke="${colour}" stroke-width="${LOGO.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`;
const svg = (viewBox: string, content: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
const NAME =
  '<text x="74" y="44" fill="white" font-family="system-ui, sans-serif" font-size="32" font-weight="700">Countersign</text>';

function coloursFor(mode: ColourMode, root: string): string {
  const { page, card, line, text, ink } = palette(mode);
  const methods = Object.entries(METHOD_TONES).map(([method, tone]) => {
    const badge = toneColours(mode, tone);
    return `${root} #swagger-ui .opblock-${method} .opblock-summary-method { background: ${badge.fill}; color: ${badge.text}; }`;
  });
  return `${root} { --page: ${page}; --card: ${card}; --line: ${line}; --text: ${text}; --ink: ${ink}; }
    ${methods.join('\n')}`;
}

const STYLES = `
  ${coloursFor('light', 'html')}
  ${coloursFor('dark', 'html.dark-mode')}
  html:has(#swagger-ui), body, #swagger-ui :is(.swagger-ui, .scheme-container) { background: var(--page); }
  #swagger-ui :is(.topbar, .btn.execute) { background: linear-gradient(${start}, ${end}); color: white; border: 0; }
  #swagger-ui :is(.topbar-wrapper > :not(.link), .info .title span) { display: none; }
  #swagger-ui .wrapper { max-width: 1100px; }
  #swagger-ui .info { margin: 32px 0 0; }
  #swagger-ui .info .title { color: var(--text); font-size: 28px; }
  #swagger-ui :is(.info a, .opblock-tag, .renderedMarkdown code) { color: var(--ink); }
  #swagger-ui .opblock-tag { font-size: 19px; }
  #swagger-ui .scheme-container { box-shadow: none; margin: 0; padding: 8px 0; }
  #swagger-ui :is(.btn, .opblock-summary-method) { border-radius: 99px; text-shadow: none; }
  #swagger-ui :is(.btn.authorize, .btn.authorize svg) { color: var(--ink); fill: var(--ink); border-color: var(--ink); }
  #swagger-ui .opblock { background: var(--card); border-radius: ${RADII.banner}px; box-shadow: none; margin-bottom: 8px; }
  #swagger-ui :is(.opblock, .opblock-summary, .opblock-tag) { border-color: var(--line); }`;

export const VIEWER_LOOK = {
  logo: { type: SVG, content: svg('0 0 300 64', mark('white') + NAME) },
  theme: {
    title: 'API · Countersign',
    css: [{ filename: 'countersign.css', content: STYLES }],
    favicon: [{ filename: 'icon.svg', rel: 'icon', sizes: 'any', type: SVG, content: svg(LOGO.viewBox, mark(start)) }],
  },
} satisfies FastifySwaggerUiOptions;
