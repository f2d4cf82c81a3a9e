import {execFile} from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import {promisify} from 'node:util';
import {BUILD, ROOT, sourcesOf, type Bundle} from './shipped';

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

async function run(program: string, args: string[]): Promise<void> {
  await promisify(execFile)(program, args, {
    cwd: ROOT,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

/** The same two commands that Gradle and Xcode run for a release. */
async function bundlePlatform(platform: 'android' | 'ios'): Promise<Bundle> {
  const folder = path.join(BUILD, platform);
  const script = path.join(folder, 'main.js');
  const sourceMap = `${script}.map`;
  const bytecode = path.join(folder, 'main.hbc');
  await fs.rm(folder, {recursive: true, force: true});

  await run(process.execPath, [
    require.resolve('expo/bin/cli'),
    'export:embed',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', path.join(ROOT, 'index.js'), '--assets-dest', folder],
    ...['--bundle-output', script, '--sourcemap-output', sourceMap],
  ]);
  await run(
    require.resolve(
      `hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`,
    ),
    [
      '-w',
      '-emit-binary',
      '-O',
      '-output-source-map',
      '-out',
      bytecode,
      script,
    ],
  );

  return {
    name: platform,
    bytes: (await fs.stat(bytecode)).size,
    // Metro names files from the project's root, with a leading slash.
    sources: sourcesOf(sourceMap).map(source => path.join(ROOT, source)),
  };
}

/** Builds Hermes bytecode into build/android and build/ios. `bytes` is the bytecode's size. */
export async function bundlePhone(): Promise<Bundle[]> {
  return [await bundlePlatform('android'), await bundlePlatform('ios')];
}
