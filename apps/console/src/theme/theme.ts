import { palette, RADII, SHADOWS, toneColours, type ColourMode, type Tone } from '@countersign/design';
import {
  createTheme,
  defaultVariantColorsResolver,
  type CSSVariablesResolver,
  type VariantColorResolverResult,
  type VariantColorsResolver,
} from '@mantine/core';
import classes from './controls.module.css';

const TONES: Tone[] = ['grey', 'amber', 'blue', 'violet', 'teal', 'pink', 'olive', 'green', 'red'];
const LIGHT_PAGE = '#FAF8FE';

const [light, dark] = [palette('light'), palette('dark')];

/** Each colour of the palette as `--cs-NAME`, and each tone as `--cs-TONE-fill` and `--cs-TONE-text`. */
function variablesFor(mode: ColourMode): Record<string, string> {
  const colours = palette(mode);
  const tones = TONES.flatMap((tone) =>
    Object.entries(toneColours(mode, tone)).map(([part, colour]) => [`${tone}-${part}`, colour] as const),
  );
  return {
    ...Object.fromEntries([...Object.entries(colours), ...tones].map(([name, colour]) => [`--cs-${name}`, colour])),
    '--cs-page': mode === 'light' ? LIGHT_PAGE : colours.page,
    '--cs-card-shadow': mode === 'light' ? SHADOWS.card : 'none',
    '--cs-bar-shadow': mode === 'light' ? SHADOWS.bar : 'none',
    '--mantine-color-body': colours.card,
    '--mantine-color-text': colours.text,
    '--mantine-color-dimmed': colours.muted,
    '--mantine-color-placeholder': colours.muted,
    '--mantine-color-anchor': colours.ink,
    '--mantine-color-default-border': colours.line,
    '--mantine-color-error': toneColours(mode, 'red').text,
  };
}

export const cssVariables: CSSVariablesResolver = () => ({
  variables: { '--cs-gradient': `linear-gradient(${light.start}, ${light.end})` },
  light: variablesFor('light'),
  dark: variablesFor('dark'),
});

/** `filled` is a page's one main action. `color="red"` makes any variant destructive. */
const variantColorResolver: VariantColorsResolver = (input) => {
  const red = input.color === 'red';
  const [ink, tint] = red ? ['var(--cs-red-text)', 'var(--cs-red-fill)'] : ['var(--cs-ink)', 'var(--cs-tint)'];
  const [fill, pressed] = red ? [light.destructive, light.destructive] : ['var(--cs-gradient)', light.end];
  const variants: Record<string, VariantColorResolverResult> = {
    filled: { background: fill, hover: pressed, color: 'white', border: 'none' },
    outline: { background: 'var(--cs-card)', hover: tint, color: ink, border: `1px solid ${ink}` },
    light: { background: tint, hover: tint, color: ink, border: 'none' },
    subtle: { background: 'transparent', hover: tint, color: ink, border: 'none' },
    default: { background: 'var(--cs-field)', hover: 'var(--cs-line)', color: 'var(--cs-text)', border: 'none' },
  };
  return variants[input.variant] ?? defaultVariantColorsResolver(input);
};

export const theme = createTheme({
  colors: {
    // Mantine wants ten shades, from pale to deep.
    accent: [
      light.tint,
      light.tint,
      dark.ink,
      light.soft,
      dark.ink,
      light.start,
      light.end,
      light.end,
      light.end,
      light.end,
    ],
    dark: [
      dark.text,
      dark.muted,
      dark.muted,
      dark.outline,
      dark.line,
      dark.line,
      dark.field,
      dark.card,
      dark.page,
      dark.page,
    ],
  },
  primaryColor: 'accent',
  primaryShade: { light: 6, dark: 5 },
  black: light.text,
  variantColorResolver,
  respectReducedMotion: true,
  cursorType: 'pointer',
  fontFamily: 'Inter, system-ui, sans-serif',
  fontSizes: { xs: '0.75rem', sm: '0.875rem', md: '0.875rem', lg: '1rem', xl: '1.1875rem' },
  lineHeights: { md: '1.45' },
  headings: {
    sizes: {
      h1: { fontSize: '1.75rem', lineHeight: '1.22' },
      h2: { fontSize: '1rem', lineHeight: '1.375' },
      h3: { fontSize: '1rem', lineHeight: '1.375' },
    },
  },
  radius: { md: `${RADII.banner}px`, lg: `${RADII.card}px`, xl: `${RADII.sheet}px` },
  defaultRadius: 'md',
  components: {
    Button: {
      defaultProps: { radius: 'xl', size: 'sm', variant: 'filled' },
      classNames: {
        root: classes.button,
        label: classes.buttonLabel,
        section: classes.buttonSection,
        loader: classes.buttonLoader,
      },
    },
    ActionIcon: { defaultProps: { radius: 'xl', size: 32, variant: 'default' } },
    Anchor: { defaultProps: { fw: 600 } },
    Input: { defaultProps: { radius: 'xl' }, classNames: { wrapper: classes.inputWrapper, input: classes.input } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
      classNames: { label: classes.label, description: classes.note, error: classes.note },
    },
    Textarea: { defaultProps: { radius: 'lg' } },
    Checkbox: {
      defaultProps: { radius: 6 },
      classNames: { input: classes.checkbox, description: classes.checkboxNote },
    },
    Popover: { classNames: { dropdown: classes.dropdown } },
    Menu: { classNames: { dropdown: classes.dropdown } },
    Modal: {
      defaultProps: {
        radius: 'xl',
        padding: 24,
        centered: true,
        withCloseButton: false,
        zIndex: 250,
        overlayProps: { backgroundOpacity: 0.5 },
      },
      classNames: { title: classes.dialogTitle },
    },
    // A dialog's header is not the page's banner.
    ModalHeader: { defaultProps: { role: 'presentation' } },
  },
});
