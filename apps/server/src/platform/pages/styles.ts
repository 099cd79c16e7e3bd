import { palette, RADII, SHADOWS, toneColours, type ColourMode } from '@countersign/design';

export const FONT = `-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Inter, Helvetica, Arial, sans-serif`;

function variables(mode: ColourMode): string {
  const red = toneColours(mode, 'red');
  const colours = { ...palette(mode), red: red.text, 'red-fill': red.fill };
  return Object.entries(colours)
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join('');
}

export const PAGE_STYLES = `
:root { color-scheme: light dark; ${variables('light')} }
@media (prefers-color-scheme: dark) { :root { ${variables('dark')} } }
* { box-sizing: border-box; margin: 0; }
body {
  min-height: 100dvh; display: flex; flex-direction: column; color: var(--text); font: 15px/21px ${FONT};
  background:
    radial-gradient(circle at 100% 0, #ffffff1a 130px, transparent 131px),
    radial-gradient(circle at 0 42%, #ffffff14 80px, transparent 81px),
    linear-gradient(var(--start), var(--end));
}
header { padding: 48px 16px 32px; text-align: center; color: #fff; font-size: 28px; line-height: 34px; font-weight: 700; }
header svg { display: block; margin: 0 auto 12px; }
main {
  flex: 1; padding: 32px 24px; background: var(--card); border-radius: ${RADII.sheet}px ${RADII.sheet}px 0 0;
  overflow-wrap: anywhere;
}
@media (min-width: 560px) {
  body { align-items: center; justify-content: center; padding-bottom: 12vh; }
  main { flex: none; width: 420px; padding: 32px; border-radius: ${RADII.sheet}px; box-shadow: ${SHADOWS.bar}; }
}
h1 { text-align: center; font-size: 19px; line-height: 25px; color: var(--ink); }
p { margin-top: 8px; text-align: center; color: var(--muted); }
strong { color: var(--text); font-weight: 600; }
label { display: block; margin: 24px 0 6px 4px; font-size: 13px; font-weight: 600; }
input, button { width: 100%; min-height: 48px; border-radius: 24px; font: inherit; }
input { padding: 0 18px; font-size: 16px; color: inherit; background: var(--field); border: 1px solid var(--line); }
input:focus { outline: 2px solid var(--ink); outline-offset: -1px; }
input[aria-invalid='true'] { outline: 2px solid var(--red); outline-offset: -1px; }
input.code { text-align: center; font-size: 22px; font-weight: 600; letter-spacing: 4px; }
button {
  margin-top: 16px; border: 0; cursor: pointer; color: #fff; font-weight: 600;
  background: var(--end) linear-gradient(var(--start), var(--end));
}
button:active { opacity: 0.8; }
button:focus-visible { outline: 2px solid var(--ink); outline-offset: 2px; }
button.quiet { margin-top: 8px; color: var(--ink); background: none; }
a { color: var(--ink); font-weight: 600; }
.problem { margin: 8px 4px 0; text-align: left; font-size: 13px; font-weight: 600; color: var(--red); }
.banner { margin-top: 16px; padding: 12px; border-radius: ${RADII.banner}px; color: var(--red); background: var(--red-fill); }
.footnote { margin-top: 20px; font-size: 13px; line-height: 18px; }
`;
