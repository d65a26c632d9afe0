const fs = require('node:fs');
const path = require('node:path');

const { generateSW } = require('workbox-build');

const ROUTES_DIRECTORY = path.join(__dirname, '../src/app');
const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');

function listRouteSegments(directory) {
  return fs
    .readdirSync(directory)
    .map((entry) => path.parse(entry).name)
    .filter((name) => /^[a-z-]+$/.test(name));
}

// The API shares the origin, so only the app's own routes are answered from the cache.
const segments = [ROUTES_DIRECTORY, path.join(ROUTES_DIRECTORY, '(tabs)')].flatMap(
  listRouteSegments,
);

generateSW({
  globDirectory: OUTPUT_DIRECTORY,
  globPatterns: ['**/*.{html,js,css,wasm,ttf,png,ico,wav,webmanifest}'],
  // The default ignores `node_modules`, which is part of the path of the fonts and of SQLite.
  globIgnores: [],
  swDest: path.join(OUTPUT_DIRECTORY, 'sw.js'),
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  navigateFallback: '/index.html',
  navigateFallbackAllowlist: [new RegExp(`^/((${segments.join('|')})(/[^?]*)?)?(\\?.*)?$`)],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
