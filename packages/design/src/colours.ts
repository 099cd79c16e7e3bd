export type ColourMode = 'light' | 'dark';

const SURFACES = {
  light: {
    page: '#FFFFFF',
    card: '#FFFFFF',
    field: '#F6F6F6',
    line: '#EAEAEA',
    outline: '#8A8597',
    text: '#1F1B2B',
    muted: '#625D70',
  },
  dark: {
    page: '#131019',
    card: '#1E1A27',
    field: '#2A2535',
    line: '#373144',
    outline: '#837C94',
    text: '#F3F0F9',
    muted: '#B0A9C0',
  },
} as const;

export const ACCENT_NAMES = ['purple', 'blue', 'teal', 'green', 'orange', 'rose'] as const;
export type Accent = (typeof ACCENT_NAMES)[number];

/** The gradient runs down from `start` to `end`, under white text in both modes. */
const ACCENTS: Record<Accent, { start: string; end: string; darkInk: string }> = {
  purple: { start: '#854BDA', end: '#6E3DD1', darkInk: '#C3A5F7' },
  blue: { start: '#2B6BDE', end: '#1F55C2', darkInk: '#97BCFA' },
  teal: { start: '#0B7F85', end: '#08686F', darkInk: '#67D3D6' },
  green: { start: '#24823F', end: '#1A6B35', darkInk: '#82D69A' },
  orange: { start: '#C2500F', end: '#A3400A', darkInk: '#F9B180' },
  rose: { start: '#CC2F6E', end: '#AE215C', darkInk: '#F8A0C2' },
};

const TONES = {
  grey: { fill: '#ECEBF0', text: '#514C5E', darkText: '#CBC6D8' },
  amber: { fill: '#FFEDCF', text: '#854A00', darkText: '#F7C46E' },
  blue: { fill: '#DCE9FF', text: '#1B4FAE', darkText: '#9DC1FF' },
  violet: { fill: '#EDE2FF', text: '#5F2FBD', darkText: '#C9AEFA' },
  teal: { fill: '#D3F3F1', text: '#09615F', darkText: '#72D9D3' },
  pink: { fill: '#FBE0FB', text: '#80118A', darkText: '#EFA9F2' },
  olive: { fill: '#F1F6C4', text: '#585E00', darkText: '#D5DE76' },
  green: { fill: '#D5F6DC', text: '#1B6630', darkText: '#86DC9C' },
  red: { fill: '#FFE1DE', text: '#B3211A', darkText: '#FFA69E' },
} as const;
export type Tone = keyof typeof TONES;

/** `share` of the first colour laid over the second. */
function blend(over: string, under: string, share: number): string {
  const channel = (colour: string, at: number) => parseInt(colour.slice(at, at + 2), 16);
  const channels = [1, 3, 5].map((at) => Math.round(channel(over, at) * share + channel(under, at) * (1 - share)));
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

export function palette(mode: ColourMode, accent: Accent = 'purple') {
  const surfaces = SURFACES[mode];
  const { start, end, darkInk } = ACCENTS[accent];
  return {
    ...surfaces,
    start,
    end,
    /** Accent-coloured text. */
    ink: mode === 'light' ? end : darkInk,
    tint: blend(start, surfaces.card, mode === 'light' ? 0.1 : 0.22),
    /** The second colour of a bar or chart. */
    soft: blend(start, surfaces.card, 0.5),
    /** Fills a confirming destructive button, under white text in both modes. */
    destructive: TONES.red.text,
  };
}
export type Palette = Record<keyof ReturnType<typeof palette>, string>;

/** Badges and banners keep their tone whatever the accent. */
export function toneColours(mode: ColourMode, tone: Tone): { fill: string; text: string } {
  const { fill, text, darkText } = TONES[tone];
  return mode === 'light' ? { fill, text } : { fill: blend(darkText, SURFACES.dark.card, 0.16), text: darkText };
}
