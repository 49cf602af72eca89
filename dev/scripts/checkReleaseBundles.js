// Exports the production entry for iOS and Android, and reads each bundle's source map to prove
// that no module comes from dev/ or test/.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'output/release';

// Minification and bytecode add time, and do not change which modules a bundle holds.
const EXPORT_OPTIONS = [
  '--source-maps',
  '--no-minify',
  '--no-bytecode',
  `--max-workers=${availableParallelism()}`,
  `--output-dir=${OUTPUT_DIRECTORY}`,
];

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

execFileSync('npx', ['expo', 'export', ...EXPORT_OPTIONS], {
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
  if (!sources.includes('/App.js')) {
    throw new Error(
      `The ${platform} source map does not list /App.js, so its paths cannot be checked`,
    );
  }
  const devSources = sources.filter((source) => /^\/(dev|e2e|test)\//.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} release bundle includes ${devSources.join(', ')}`);
  }
  console.log(`${platform} release bundle: ${sources.length} modules, none from dev/`);
}
