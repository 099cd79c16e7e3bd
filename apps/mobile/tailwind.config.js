const { palette, RADII, TOUCH_AREA } = require('@countersign/design');

const mapValues = (values, to) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, to(name, value)]));

/** Used or not, these make a browser set some fifty variables on every element. */
const COSTLY_UTILITIES = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'transform',
];

/** Colours are variables, which `ThemeScope` sets from the person's preferences. */
module.exports = {
  content: ['./{app,components,context,device}/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(COSTLY_UTILITIES.map((name) => [name, false])),
  theme: {
    extend: {
      colors: mapValues(palette('light'), (name) => `var(--${name})`),
      borderRadius: mapValues(RADII, (_, radius) => `${radius}px`),
      spacing: { touch: `${TOUCH_AREA}px` },
      maxWidth: { readable: '720px', sheet: '520px' },
    },
  },
};
