import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

/** A bundler's own modules, such as `__prelude__` and `\0polyfill:…`, have no path. */
const FILE_SOURCE_PATTERN = /^[/.]/;

function listSources(mapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(path.join(REPOSITORY_DIRECTORY, mapPath), 'utf8'));
  // Metro's paths start at the repository's root, and esbuild's at the source map.
  return sources
    .filter((source: string) => FILE_SOURCE_PATTERN.test(source))
    .map((source: string) => path.resolve('/', path.dirname(mapPath), source));
}

/** Returns the repository's top-level directories that have code in the bundles of `outputDirectory`. */
export function listBundledDirectories(outputDirectory: string): string[] {
  const sources = readdirSync(path.join(REPOSITORY_DIRECTORY, outputDirectory))
    .filter((fileName) => /\.(js|hbc)$/.test(fileName))
    .flatMap((fileName) => listSources(path.join(outputDirectory, `${fileName}.map`)));
  return [...new Set(sources.map((source) => source.split('/')[1]!))].sort();
}

export const PRODUCTION_DIRECTORIES = ['apps', 'node_modules', 'packages'];
