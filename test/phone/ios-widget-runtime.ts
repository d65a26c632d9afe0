import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

import { APP_DIRECTORY, runExpoCli } from './expo-cli';

/** Bundles the runtime as the library's build script does, but outside `node_modules`. */
async function buildRuntime() {
  const libraryDirectory = path.dirname(require.resolve('expo-widgets/package.json'));
  const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'fernday-widgets-'));
  const bundlePath = path.join(outputDirectory, 'runtime.js');
  const entryPath = path.join(libraryDirectory, 'bundle/index.ts');
  try {
    await runExpoCli(
      APP_DIRECTORY,
      [
        'export:embed',
        '--platform',
        'ios',
        '--dev',
        'false',
        '--skip-server',
        '--max-workers',
        '1',
        '--entry-file',
        entryPath,
        '--bundle-output',
        bundlePath,
      ],
      { EXPO_OVERRIDE_METRO_CONFIG: path.join(libraryDirectory, 'metro.config.js') },
    );
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Returns a function that evaluates a widget's layout in a bare context, as the extension does. */
export async function createIosWidgetRenderer() {
  const context = vm.createContext();
  vm.runInContext(await buildRuntime(), context);
  return (layout: string, props: object, environment: object) => {
    context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context);
    return JSON.parse(JSON.stringify(context.__expoWidgetRender(props, environment)));
  };
}
