import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const NON_PRODUCT_PATH = /(^|\/)(dev|test|e2e|bench)\/|\.test\.tsx?$/;

/** Lists the modules of every bundle under `directory`, from the bundles' source maps. */
export function listBundleSources(directory: string): string[] {
  const fileNames = existsSync(directory)
    ? readdirSync(directory, { recursive: true, encoding: 'utf8' })
    : [];
  const mapNames = fileNames.filter((name) => name.endsWith('.map'));
  if (mapNames.length === 0) throw new Error(`${directory} has no source map. Build it first.`);
  const sources = mapNames.flatMap(
    (name): string[] => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources,
  );
  return [...new Set(sources)];
}

/** `source` is relative to a bundle or to `repositoryRoot`, or is an absolute path. */
export function isNonProductSource(source: string, repositoryRoot: string): boolean {
  const projectPath = source.replace(repositoryRoot, '');
  return !projectPath.includes('node_modules/') && NON_PRODUCT_PATH.test(projectPath);
}
