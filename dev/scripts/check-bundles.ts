import path from 'node:path';
import { REPOSITORY_ROOT } from '../paths';
import { isNonProductSource, listBundleSources } from './bundle-sources';

// Written by `npm run export -w mobile` and `npm run build -w server`.
const BUNDLE_DIRECTORIES = [
  'mobile/dist/_expo/static/js/ios',
  'mobile/dist/_expo/static/js/android',
  'server/dist',
];

for (const directory of BUNDLE_DIRECTORIES) {
  const sources = listBundleSources(path.join(REPOSITORY_ROOT, directory));
  const violations = sources.filter((source) => isNonProductSource(source, REPOSITORY_ROOT));
  console.log(`${directory}: ${sources.length} modules, ${violations.length} not product code`);
  for (const source of violations) console.error(`  ${source}`);
  if (violations.length > 0) process.exitCode = 1;
}
