import { chromium, defineConfig } from '@playwright/test';
import { findChromium, findHeadlessShell } from './test/support/programs';

/** Chromium heeds only the last such list, so this one repeats those of Playwright's that keep it quiet and steady. */
const UNWANTED_FEATURES = [
  // Each window would load two hidden pages for its address bar, at a second of CPU.
  ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
  // Each context would start a process for a second site, which no test goes to.
  ['SpareRendererForSitePerProcess'],
  ['AimEnabled', 'LensOverlay', 'MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PreconnectToSearch'],
  ['HttpsUpgrades', 'HttpsFirstBalancedModeAutoEnable', 'PaintHolding', 'ThirdPartyStoragePartitioning'],
  ['AvoidCorsURLLoaderRestartOnRedirect', 'AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose'],
].flat();

/** A test's page lives for seconds, so it seldom pays to optimise its code or to collect its garbage. */
const SHORT_LIVED_PAGES = [
  ['--no-turbofan', '--invocation-count-for-maglev=5000', '--single-threaded-gc'],
  ['--min-semi-space-size=32', '--max-semi-space-size=64', '--initial-old-space-size=256'],
].flat();

const wholeBrowser = {
  executablePath: findChromium(chromium.executablePath()),
  args: [`--disable-features=${UNWANTED_FEATURES.join()}`, `--js-flags=${SHORT_LIVED_PAGES.join(' ')}`],
};

/** Fewer processes have less to tell each other. */
const headlessShell = findHeadlessShell() && {
  executablePath: findHeadlessShell(),
  args: [...wholeBrowser.args, '--disable-gpu', '--in-process-gpu', '--enable-features=NetworkServiceInProcess2'],
};

/** The headless shell cannot install an app, show alerts or print a PDF, so there the app offers none of these. */
const NEED_WHOLE_BROWSER = ['every-screen', 'installing', 'live-updates', 'ordering'].map((name) => `${name}.test.ts`);

const PHONE = { viewport: { width: 390, height: 844 } };

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  // Tests spend part of their time waiting, as for the guard against double taps.
  workers: '150%',
  // These limits only end a test that hangs. A busy machine must not reach them.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    locale: 'en-GB',
    // Without a graphics card, each frame of an animation is costly.
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    launchOptions: headlessShell ?? wholeBrowser,
    screenshot: 'only-on-failure',
    // A service worker would answer in the server's place, out of sight of a test that cuts the network.
    serviceWorkers: 'block',
  },
  projects: [
    {
      name: 'app-in-whole-browser',
      testDir: 'test/app',
      testMatch: NEED_WHOLE_BROWSER,
      use: { ...PHONE, launchOptions: wholeBrowser },
    },
    { name: 'app', testDir: 'test/app', testIgnore: NEED_WHOLE_BROWSER, use: PHONE },
    { name: 'console', testDir: 'test/console', use: { viewport: { width: 1440, height: 900 } } },
  ],
});
