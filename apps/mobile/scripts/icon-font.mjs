// Cuts Material Community Icons (Apache-2.0, by Pictogrammers) down to the icons that the app's source names.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import subsetFont from 'subset-font';

process.chdir(join(import.meta.dirname, '..'));

const SOURCES = ['app', 'components', 'device', 'theme'];
const library = dirname(createRequire(import.meta.url).resolve('@expo/vector-icons/package.json'));
const readWhole = (path) => readFileSync(join(library, 'build/vendor/react-native-vector-icons', path));

const source = SOURCES.flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
  .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
  .map((path) => readFileSync(path, 'utf8'));
const quoted = new Set(source.join().match(/(?<=['"])[a-z\d-]+(?=['"])/g));
// The tab bar adds the ending by itself.
const isNamed = (name) => quoted.has(name) || quoted.has(name.replace(/-outline$/, ''));
const glyphs = Object.entries(JSON.parse(readWhole('glyphmaps/MaterialCommunityIcons.json'))).filter(([name]) =>
  isNamed(name),
);

const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
const font = await subsetFont(readWhole('Fonts/MaterialCommunityIcons.ttf'), characters, { targetFormat: 'truetype' });
writeFileSync('assets/icons/icons.ttf', font);
writeFileSync('assets/icons/glyphs.json', `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`);
console.log(`${glyphs.length} icons, ${Math.round(font.length / 1000)} kB`);
