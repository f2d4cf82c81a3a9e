import {chromium, type Browser} from 'playwright-core';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ||
    COMMAND_NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!path) {
    throw new Error(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program file.',
    );
  }
  return path;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
