import { RADII, toneColours, type ColourMode } from '@countersign/design';

function variables(mode: ColourMode): string {
  const { text, fill } = toneColours(mode, 'green');
  return `--green: ${text}; --green-fill: ${fill};`;
}

/** For the pages on which suppliers quote and confirm orders. */
export const SUPPLIER_STYLES = `
:root { ${variables('light')} scroll-padding-block: 30vh; }
@media (prefers-color-scheme: dark) { :root { ${variables('dark')} } }
header {
  display: flex; align-items: center; justify-content: center; gap: 12px; padding: 24px 16px;
  font-size: 19px; line-height: 25px; overflow-wrap: anywhere;
}
header svg { flex: none; width: 40px; height: 40px; margin: 0; }
main { padding: 24px 16px 32px; }
@media (min-width: 560px) {
  body { padding: 0 16px 48px; }
  main { width: min(100%, 600px); padding: 32px; }
}
h2 { margin-top: 28px; font-size: 17px; line-height: 23px; color: var(--ink); }
section p, details p { text-align: left; }
.panel { margin-top: 16px; padding: 14px 16px; border-radius: ${RADII.card}px; background: var(--tint); }
.panel > :first-child { margin-top: 0; }
.panel.received { background: var(--green-fill); }
.received h2 { color: var(--green); }
.received p, .message { color: var(--text); }
.amount { font-size: 28px; line-height: 34px; font-weight: 700; }
.message { margin-top: 2px; white-space: pre-line; }
.pair { display: flex; flex-wrap: wrap; column-gap: 8px; }
.pair > * { flex: 1 1 9.5em; min-width: 0; }
dt, .hint, thead { font-size: 13px; line-height: 18px; color: var(--muted); }
dl.pair { row-gap: 10px; }
dd { font-weight: 600; white-space: pre-line; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 10px 0; text-align: left; vertical-align: top; border-bottom: 1px solid var(--line); }
th { font-weight: 400; }
th + th, td + td { width: 32%; padding-left: 12px; text-align: right; }
td + td { font-weight: 600; }
ul { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 12px; padding: 0; list-style: none; }
li a { display: block; padding: 12px 16px; border-radius: 24px; background: var(--tint); }
li a:active, summary:active { opacity: 0.7; }
label { margin-top: 16px; }
label span { font-weight: 400; color: var(--muted); }
select, textarea {
  display: block; width: 100%; min-height: 48px; padding: 0 14px; font: inherit; font-size: 16px; color: inherit;
  background: var(--field); border: 1px solid var(--line); border-radius: 24px; text-overflow: ellipsis;
}
select {
  appearance: none; padding: 0 36px 0 18px;
  background:
    linear-gradient(45deg, transparent 50%, var(--ink) 50%) right 24px center / 6px 6px no-repeat,
    linear-gradient(135deg, var(--ink) 50%, transparent 50%) right 18px center / 6px 6px no-repeat var(--field);
}
textarea { padding: 12px 18px; border-radius: ${RADII.card}px; resize: vertical; }
:is(select, textarea):focus { outline: 2px solid var(--ink); outline-offset: -1px; }
:is(select, textarea)[aria-invalid='true'] { outline: 2px solid var(--red); outline-offset: -1px; }
input[type='date'] { appearance: none; }
input[type='file'] { padding: 5px; font-size: 15px; }
::file-selector-button {
  min-height: 36px; margin-right: 10px; padding: 0 14px; border: 0; border-radius: 18px; cursor: pointer;
  font: inherit; font-weight: 600; color: var(--ink); background: var(--tint);
}
form .hint, form .problem { margin: 6px 4px 0; line-height: 18px; }
form button { margin-top: 24px; }
summary { margin-top: 8px; padding: 14px; list-style: none; text-align: center; font-weight: 600; color: var(--ink); cursor: pointer; }
summary::-webkit-details-marker { display: none; }
form details { margin-top: 12px; border: 1px solid var(--line); border-radius: 24px; }
form details[open] { padding: 0 12px 16px; border-radius: ${RADII.card}px; }
form summary { margin: 0; }
fieldset { min-width: 0; margin-top: 16px; padding: 12px 0 0; border: 0; border-top: 1px solid var(--line); }
legend { float: left; width: 100%; padding: 0 4px; font-weight: 600; }
legend span, td span { display: block; font-size: 13px; font-weight: 400; color: var(--muted); }
fieldset .pair { clear: both; align-items: end; }
fieldset .pair > * { flex-basis: 7em; }
fieldset label { margin-top: 8px; font-weight: 400; }
tfoot :is(th, td) { padding: 6px 0 0; border: 0; }
tfoot td { text-align: right; }
tfoot tr:last-child > * { font-size: 17px; font-weight: 700; }
.received summary { margin: 0; padding: 12px 0; text-align: left; }
details button { color: var(--red); background: none; border: 1px solid var(--red); }
`;
