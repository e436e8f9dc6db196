import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Usage: tsx scripts/check-bundles.ts <output directory of `expo export --source-maps`>

const EXPECTED_BUNDLE_COUNT = 4;

function listSourceMaps(directory: string): string[] {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return paths.filter((path) => path.endsWith('.map')).map((path) => join(directory, path));
}

const mapPaths = [...process.argv.slice(2), 'backend/dist'].flatMap(listSourceMaps);
if (mapPaths.length !== EXPECTED_BUNDLE_COUNT) {
  throw new Error(
    `Expected source maps for iOS, Android, web and the server, got ${mapPaths.join(', ')}`,
  );
}

for (const mapPath of mapPaths) {
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  const devSources = projectSources.filter((source) => /(^|\/)(dev|test)\//.test(source));
  if (devSources.length > 0) throw new Error(`${mapPath} includes ${devSources.join(', ')}`);
  console.log(`${mapPath}: ${projectSources.length} project sources, none from dev/`);
}
