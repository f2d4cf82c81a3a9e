// Installs a debug build, and lets the phone reach `npm run dev` at its own loopback address.
import {execFileSync, spawnSync} from 'node:child_process';
import which from 'which';
import {DEV_PORTS} from './ports';
import {PHONE_PORTS} from './relay';

function stop(reason: string): never {
  console.error(reason);
  process.exit(1);
}

function adb(...args: string[]): string {
  return execFileSync('adb', args, {encoding: 'utf8'});
}

if (!which.sync('adb', {nothrow: true})) {
  stop("adb is not on PATH. It comes with the Android SDK's platform tools.");
}

const serials = adb('devices').match(/^.+(?=\tdevice\b)/gm);
if (!serials) {
  stop('No Android phone is connected. Plug one in, or start an emulator.');
}

for (const serial of serials) {
  for (const port of [...PHONE_PORTS, DEV_PORTS.metro]) {
    adb('-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`);
  }
}

const build = spawnSync(
  process.execPath,
  [
    require.resolve('react-native/cli.js'),
    'run-android',
    '--no-packager',
    ...process.argv.slice(2),
  ],
  {stdio: 'inherit'},
);
process.exitCode = build.status ?? 1;
