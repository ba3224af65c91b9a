// Fails if an exported bundle contains a module from mobile/dev, mobile/test or mobile/e2e.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';

const TOOLING_SOURCE_PATTERN = /^\/mobile\/(dev|test|e2e)\//;

for (const platform of ['ios', 'android']) {
  const directory = new URL(`../mobile/dist/_expo/static/js/${platform}/`, import.meta.url);
  const bundleName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(new URL(`${bundleName}.map`, directory), 'utf8'));

  // If the format of the paths changed, the pattern would match nothing.
  assert(sources.includes('/mobile/root.tsx'), `${platform} source map lacks /mobile/root.tsx`);
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  assert(toolingSources.length === 0, `${platform} bundle contains ${toolingSources.join(', ')}`);

  const megabytes = statSync(new URL(bundleName, directory)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, no module from dev/, test/ or e2e/`);
}
