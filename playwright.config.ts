import { chromium, defineConfig } from '@playwright/test';
import { findChromium } from './test/support/programs';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(chromium.executablePath()) },
    screenshot: 'only-on-failure',
    // A service worker would answer in the server's place, out of sight of a test that cuts the network.
    serviceWorkers: 'block',
  },
  projects: [
    { name: 'app', testDir: 'test/app', use: { viewport: { width: 390, height: 844 } } },
    { name: 'console', testDir: 'test/console', use: { viewport: { width: 1440, height: 900 } } },
  ],
});
