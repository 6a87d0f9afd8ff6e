// Builds the iOS and Android release bundles into output/bundles/ and compiles them to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermescPath = path.resolve(
  'node_modules/hermes-compiler/hermesc',
  HERMESC_PATHS[process.platform],
);

function runMetro(platform, bundlePath) {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      // Hermes needs no minification, and the Xcode and Gradle builds skip it too.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { stdio: 'inherit' },
  );
}

function assertNoDevSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devDirectory = path.resolve('dev') + path.sep;
  const devSources = sources.filter(source =>
    path.resolve(source).startsWith(devDirectory),
  );
  if (devSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists files under dev/: ${devSources.join(', ')}`,
    );
  }
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = path.join('output', 'bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runMetro(platform, bundlePath);
  assertNoDevSources(`${bundlePath}.map`);
  execFileSync(
    hermescPath,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
}
