// Builds the Android and iOS release bundles, compiles them for Hermes, and checks that they hold no dev code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.resolve('.dev/bundles');
const DEV_DIRECTORIES = [
  'dev',
  'e2e',
  '__tests__',
  'node_modules/react-native-web',
].map(name => path.resolve(name) + path.sep);
const HERMES_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function checkBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bundleOptions = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
  ];
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      ...bundleOptions,
      '--bundle-output',
      bundlePath,
      '--sourcemap-output',
      `${bundlePath}.map`,
    ],
    { stdio: 'inherit' },
  );

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const devSources = sources.filter(source =>
    DEV_DIRECTORIES.some(directory =>
      path.resolve(source).startsWith(directory),
    ),
  );
  if (devSources.length > 0) {
    throw new Error(
      `The ${platform} release bundle holds dev code: ${devSources.join(', ')}`,
    );
  }

  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_BINARIES[process.platform]}`;
  execFileSync(
    compilerPath,
    ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(
    `${platform}: ${sources.length} modules, ${statSync(`${bundlePath}.hbc`).size} bytes of bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['android', 'ios'].forEach(checkBundle);
