const COMMON_SCRIPTS = [
  ...['Arabic', 'Hebrew', 'Armenian', 'Georgian', 'Ethiopic', 'Thai', 'Lao', 'Khmer', 'Myanmar'],
  ...['Devanagari', 'Bengali', 'Gurmukhi', 'Gujarati', 'Oriya', 'Tamil', 'Telugu', 'Kannada', 'Malayalam', 'Sinhala'],
];
const RARER_SCRIPTS = [
  ...['Thaana', 'Syriac', 'NKo', 'Adlam', 'Tifinagh'],
  ...['Mongolian', 'Ol Chiki', 'Meetei Mayek', 'Cherokee', 'Canadian Aboriginal'],
];

interface Font {
  /** As the font calls itself. */
  family: string;
  package: string;
  /** These paths start at the folder of the package's entry point. */
  files: string[];
  licence: string;
}

const googleFont = (name: string, ...otherWeights: string[]): Font => ({
  family: name,
  package: `@expo-google-fonts/${name.toLowerCase().replaceAll(' ', '-')}`,
  files: ['400Regular', ...otherWeights].map((weight) => `${weight}/${name.replaceAll(' ', '')}_${weight}.ttf`),
  licence: 'LICENSE_FONT',
});

const hanFont = (family: string, region: string, file: string): Font => ({
  family,
  package: `@embedpdf/fonts-${region}`,
  files: [`../fonts/${file}`],
  licence: '../LICENSE',
});

/** Typst draws each character with the first of these that has it. */
export const FONTS: Font[] = [
  googleFont('Noto Sans', '700Bold'),
  ...COMMON_SCRIPTS.map((script) => googleFont(`Noto Sans ${script}`, '700Bold')),
  hanFont('Noto Sans S Chinese', 'sc', 'NotoSansHans-Regular.otf'),
  { ...googleFont('Nanum Gothic'), family: 'NanumGothic' },
  googleFont('Noto Emoji'),
  hanFont('Noto Sans Japanese', 'jp', 'NotoSansJP-Regular.otf'),
  googleFont('Noto Serif Tibetan'),
  ...RARER_SCRIPTS.map((script) => googleFont(`Noto Sans ${script}`)),
];
