import { chromium, defineConfig } from '@playwright/test';
import { findChromium } from './test/support/programs';

/** Chromium heeds only the last such list, so this one repeats those of Playwright's that keep it quiet and steady. */
const UNWANTED_FEATURES = [
  // Each window would load two hidden pages for its address bar, at a second of CPU.
  ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
  ['AimEnabled', 'LensOverlay', 'MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PreconnectToSearch'],
  ['HttpsUpgrades', 'HttpsFirstBalancedModeAutoEnable', 'PaintHolding', 'ThirdPartyStoragePartitioning'],
  ['AvoidCorsURLLoaderRestartOnRedirect', 'AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose'],
].flat();

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  // These limits only end a test that hangs. A busy machine must not reach them.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(chromium.executablePath()),
      args: [`--disable-features=${UNWANTED_FEATURES.join()}`],
    },
    screenshot: 'only-on-failure',
    // A service worker would answer in the server's place, out of sight of a test that cuts the network.
    serviceWorkers: 'block',
  },
  projects: [
    { name: 'app', testDir: 'test/app', use: { viewport: { width: 390, height: 844 }, reducedMotion: 'reduce' } },
    { name: 'console', testDir: 'test/console', use: { viewport: { width: 1440, height: 900 } } },
  ],
});
