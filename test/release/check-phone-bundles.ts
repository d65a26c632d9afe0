// Checks that the phone bundles hold no development or test code. Run `export:phones` first.
import assert from 'node:assert/strict';

import { listBundledDirectories, PRODUCTION_DIRECTORIES } from './bundle-sources';

for (const platform of ['ios', 'android']) {
  const outputDirectory = `apps/mobile/.expo/phone-export/_expo/static/js/${platform}`;
  assert.deepEqual(listBundledDirectories(outputDirectory), PRODUCTION_DIRECTORIES);
}
