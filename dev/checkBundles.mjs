// Builds the release bundle of index.js for each platform, and fails if one has development code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const FORBIDDEN_DIRECTORIES = ['dev', 'node_modules/react-native-web'].map(
  directory => path.resolve(directory) + path.sep,
);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundleFile = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const options = {
    platform,
    dev: false,
    'entry-file': 'index.js',
    'bundle-output': bundleFile,
    'sourcemap-output': `${bundleFile}.map`,
  };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  execFileSync('react-native', ['bundle', ...flags], { stdio: 'inherit' });

  const { sources } = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8'));
  if (!sources.includes(path.resolve('index.js'))) {
    throw new Error(`${bundleFile}.map does not list index.js by its absolute path`);
  }
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_DIRECTORIES.some(directory => source.startsWith(directory)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundleFile} contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${bundleFile}: ${sources.length} modules, none from dev/ or react-native-web`);
}
