import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import Sqlite from 'better-sqlite3';
import { tsImport } from 'tsx/esm/api';

const APP = join(import.meta.dirname, '../..');
const TAILWIND = createRequire(import.meta.url).resolve('tailwindcss/lib/cli');

const stylesheets = {};
let outsideWorld;

/** As NativeWind's Metro plug-in does it. */
function compileStyles(platform) {
  return execFileSync(process.execPath, [TAILWIND, '--input', 'global.css'], {
    cwd: APP,
    env: { ...process.env, NATIVEWIND_OS: platform },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Hands the tests what cannot load among React Native's globals: the server, SQLite and a real network. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.platform = config.projectConfig.testEnvironmentOptions.platform;
  }

  async setup() {
    await super.setup();
    // As in Hermes, the phones' engine.
    for (const missing of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
      delete this.global.Intl[missing];
    outsideWorld ??= tsImport('./outside-world.mts', {
      parentURL: import.meta.url,
      tsconfig: join(APP, '../../tsconfig.json'),
    });
    this.global.host = {
      ...(await outsideWorld),
      css: (stylesheets[this.platform] ??= compileStyles(this.platform)),
      Sqlite,
      web: { fetch, Request, Response, Headers, AbortController, AbortSignal, FormData, Blob },
    };
  }
}
