const NOTO_SANS_SCRIPTS = [
  ...['Arabic', 'Hebrew', 'Armenian', 'Georgian', 'Ethiopic', 'Thaana', 'Canadian Aboriginal'],
  ...['Devanagari', 'Bengali', 'Gurmukhi', 'Gujarati', 'Oriya', 'Tamil', 'Telugu', 'Kannada', 'Malayalam', 'Sinhala'],
  ...['Thai', 'Lao', 'Khmer', 'Myanmar'],
];

export interface Font {
  /** As the font calls itself. */
  family: string;
  package: string;
  /** These paths start at the folder of the package's entry point. */
  files: string[];
  licence: string;
}

const googleFont = (name: string, weights = ['400Regular', '700Bold']): Font => ({
  family: name,
  package: `@expo-google-fonts/${name.toLowerCase().replaceAll(' ', '-')}`,
  files: weights.map((weight) => `${weight}/${name.replaceAll(' ', '')}_${weight}.ttf`),
  licence: 'LICENSE_FONT',
});

/** Typst draws each character with the first of these that has it. */
export const FONTS: Font[] = [
  googleFont('Noto Sans'),
  ...NOTO_SANS_SCRIPTS.map((script) => googleFont(`Noto Sans ${script}`)),
  ...['Noto Sans Tifinagh', 'Noto Sans Mongolian', 'Noto Serif Tibetan'].map((name) =>
    googleFont(name, ['400Regular']),
  ),
  // It also has the traditional and the Japanese characters.
  {
    family: 'Noto Sans S Chinese',
    package: '@embedpdf/fonts-sc',
    files: ['../fonts/NotoSansHans-Regular.otf'],
    licence: '../LICENSE',
  },
  { ...googleFont('Nanum Gothic', ['400Regular']), family: 'NanumGothic' },
  googleFont('Noto Emoji', ['400Regular']),
];
