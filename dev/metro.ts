import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout as pause} from 'node:timers/promises';
import {readSettings} from '../scripts/readSettings';

const POLL_INTERVAL = 250;

export interface Metro {
  previewUrl: string;
  stop(): Promise<void>;
}

/** Serves the dev entries: to a debug build on a phone, and to the browser preview. */
export async function startMetro(ports: {metro: number}): Promise<Metro> {
  const previewUrl = `http://localhost:${ports.metro}`;
  const metro = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      __dirname,
      // An iPhone has no `adb reverse`, and comes over the local network.
      readSettings().DEV_HOST ? '--lan' : '--localhost',
      `--port=${ports.metro}`,
    ],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        // Under Jest it would be `test`, in which Reanimated moves nothing.
        NODE_ENV: 'development',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Stops a download of the debugger.
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
      },
    },
  );
  const ended = once(metro, 'exit');
  process.once('exit', () => metro.kill());

  while (!(await fetch(`${previewUrl}/status`).catch(() => null))?.ok) {
    if (metro.exitCode !== null || metro.signalCode !== null) {
      throw new Error('Metro did not start. Its output is above.');
    }
    await pause(POLL_INTERVAL);
  }

  return {
    previewUrl,
    async stop() {
      metro.kill();
      await ended;
    },
  };
}
