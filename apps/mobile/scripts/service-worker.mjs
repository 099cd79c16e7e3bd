// Writes the service worker that lets the exported browser build open offline. It keeps the app's own files and no answers.
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const folder = process.argv[2] ?? join(import.meta.dirname, '../dist');

const { count, size, warnings } = await generateSW({
  globDirectory: folder,
  // No screen shows a bitmap, and a browser keeps the app's icons by itself.
  globPatterns: ['**/*.{html,js,css,ttf,webmanifest}'],
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: 10_000_000,
  navigateFallback: 'index.html',
  importScripts: ['alert-taps.js', 'renew-languages.js'],
  runtimeCaching: [
    {
      urlPattern: /\/languages\/\w+\.json$/,
      handler: 'CacheFirst',
      options: { cacheName: 'languages', matchOptions: { ignoreVary: true } },
    },
  ],
  swDest: join(folder, 'service-worker.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
});

// A file that was left out would show only as a blank page, offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker keeps ${count} files, ${(size / 1e6).toFixed(1)} MB`);
