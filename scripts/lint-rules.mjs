// The project's own lint rules. .oxlintrc.jsonc says where each applies.
import { existsSync, readdirSync, statSync } from 'node:fs';
import { join, posix, relative, sep } from 'node:path';
import { LAYERS } from '../layers.js';

const ROOT = join(import.meta.dirname, '..');
const APPS = ['apps/server', 'apps/mobile', 'apps/console'];
const TOOLING = ['dev', 'test', 'bench', 'scripts'];
const GENERATED = ['.expo', 'android', 'dist', 'ios', 'node_modules'];

/** What each folder may not import. Imports point one way: apps → client → core → messages. */
const OUT_OF_BOUNDS = [
  ['packages/core', ['packages/client', 'packages/design']],
  ['packages/messages', ['packages/client', 'packages/core', 'packages/design']],
  ['packages/design', ['packages/client', 'packages/core']],
  ['packages', ['apps', ...TOOLING]],
  ...APPS.map((app) => [app, [...APPS.filter((other) => other !== app), ...TOOLING]]),
];

for (const [parent, layers] of Object.entries(LAYERS)) {
  const entries = readdirSync(join(ROOT, parent), { withFileTypes: true });
  const unlisted = entries.find((entry) => entry.isDirectory() && ![...layers, ...GENERATED].includes(entry.name));
  if (unlisted) throw new Error(`Give ${parent}/${unlisted.name} its place in layers.js.`);
}

const isIn = (path, folder) => path.startsWith(`${folder}/`);

/** Where an import leads, from the project's root. A library's leads nowhere. */
function importedPath(file, specifier) {
  if (specifier.startsWith('.')) return posix.join(file, '..', specifier);
  if (specifier.startsWith('@/')) return posix.join('apps/mobile', specifier.slice('@/'.length));
  if (specifier.startsWith('@countersign/')) return specifier.replace('@countersign', 'packages');
}

function asFile(path) {
  const absolute = join(ROOT, path);
  const hasNamesake = ['.ts', '.tsx'].some((ending) => existsSync(absolute + ending));
  return !hasNamesake && statSync(absolute, { throwIfNoEntry: false })?.isDirectory() ? `${path}/index` : path;
}

function layerOf(path, parent) {
  const [folder, ...rest] = posix.relative(parent, path).split('/');
  return LAYERS[parent].indexOf(rest.length > 0 ? folder : '*');
}

function layerFault(file, imported) {
  if (OUT_OF_BOUNDS.some(([folder, others]) => isIn(file, folder) && others.some((other) => isIn(imported, other))))
    return 'Imports point from apps to client, core and messages. No app imports another, or the tooling.';
  for (const parent of Object.keys(LAYERS).filter((each) => isIn(file, each) && isIn(imported, each))) {
    const layer = layerOf(imported, parent);
    if (layer >= 0 && layer < layerOf(file, parent))
      return `A folder in ${parent} imports only from those below it in layers.js.`;
  }
}

const layers = {
  create(context) {
    const file = relative(ROOT, context.filename).replaceAll(sep, '/');
    function check(node) {
      const path = typeof node?.value === 'string' && importedPath(file, node.value);
      const message = path && layerFault(file, asFile(path));
      if (message) context.report({ node, message });
    }
    return {
      'ImportDeclaration, ImportExpression, TSImportType, ExportAllDeclaration, ExportNamedDeclaration': (node) =>
        check(node.source),
      'CallExpression[callee.name="require"]': (node) => check(node.arguments[0]),
    };
  },
};

const forbid = (message, selectors) => ({
  create: (context) =>
    Object.fromEntries(selectors.map((selector) => [selector, (node) => context.report({ node, message })])),
});

/** Two words or more that start like a sentence. Errors and log lines are for developers, and `describe` for the API's reference. */
const SENTENCE = '/^[A-Z][a-z’]* [a-z]/';
const FOR_DEVELOPERS =
  ':matches(NewExpression[callee.name=/^(Axios|Range|Type)?Error$/], CallExpression[callee.type="Super"], CallExpression[callee.property.name=/^(describe|debug|info|warn|error)$/]) *';

export default {
  meta: { name: 'countersign' },
  rules: {
    layers,
    'no-sentences': forbid('Put what people read into packages/messages.', [
      `Literal[value=${SENTENCE}]:not(${FOR_DEVELOPERS})`,
      `TemplateElement[value.raw=${SENTENCE}]:not(${FOR_DEVELOPERS})`,
      'JSXText[value=/[A-Za-z]{2}/]:not([value=/^\\s*[Cc]ountersign/])',
    ]),
    'no-indirect-env': forbid('Write process.env.NAME in full, since Expo replaces only that form.', [
      'MemberExpression[computed=true][object.object.name="process"][object.property.name="env"]',
      'VariableDeclarator[id.type="ObjectPattern"][init.object.name="process"][init.property.name="env"]',
    ]),
  },
};
