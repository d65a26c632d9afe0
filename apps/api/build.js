const fs = require('node:fs/promises');
const path = require('node:path');
const { promisify } = require('node:util');
const zlib = require('node:zlib');

const esbuild = require('esbuild');

const { dependencies } = require('./package.json');

const WEB_APP_DIRECTORY = path.join(__dirname, '../mobile/dist');
const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|js|json|svg|ttf|wasm)$/;

const compressBrotli = promisify(zlib.brotliCompress);
const compressGzip = promisify(zlib.gzip);

function bundleServer() {
  return esbuild.build({
    absWorkingDir: __dirname,
    entryPoints: ['src/server.ts', 'src/after-restore.ts'],
    outdir: 'dist',
    bundle: true,
    sourcemap: true,
    platform: 'node',
    target: 'node20',
    // @fernday/core is TypeScript source, so it is bundled.
    external: Object.keys(dependencies).filter((name) => name !== '@fernday/core'),
    logLevel: 'info',
  });
}

async function precompressFile(filePath) {
  const content = await fs.readFile(filePath);
  await fs.writeFile(`${filePath}.br`, await compressBrotli(content));
  await fs.writeFile(`${filePath}.gz`, await compressGzip(content, { level: 9 }));
}

async function precompressWebApp() {
  const fileNames = await fs.readdir(WEB_APP_DIRECTORY, { recursive: true });
  await Promise.all(
    fileNames
      .filter((fileName) => COMPRESSIBLE_FILE_PATTERN.test(fileName))
      .map((fileName) => precompressFile(path.join(WEB_APP_DIRECTORY, fileName))),
  );
}

bundleServer().then(precompressWebApp);
