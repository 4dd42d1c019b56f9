import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the paths of the modules in the exported bundle, relative to the repository root. */
function listBundleSources(platform: string): string[] {
  const directory = path.join('build/native/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    )
    .map((source) => source.replace(/^\//, ''));
}

for (const platform of ['ios', 'android']) {
  const sources = listBundleSources(platform);
  assert(sources.includes('src/App.tsx'), `the source map lacks src/App.tsx: platform=${platform}`);
  const devSources = sources.filter((source) => /^(dev|test|scripts)\//.test(source));
  assert(
    devSources.length === 0,
    `the bundle contains development code: platform=${platform} sources=${devSources.join(',')}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
