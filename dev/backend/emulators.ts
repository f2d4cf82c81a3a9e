import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {closeSync, openSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {setTimeout as pause} from 'node:timers/promises';
import {MINUTE} from '../../domain/time';
import {PROJECT_ID} from '../ports';
import {NO_CLOUD_METADATA, type Addresses} from './addresses';
import {clientOf} from './client';

// The first start also downloads the Firestore emulator.
const START_LIMIT = 5 * MINUTE;
const POLL_INTERVAL = 250;

// The emulators run for as long as this command does, and it ends when our end
// of its input closes. So they stop even if this process is killed outright.
const UNTIL_INPUT_CLOSES = 'node -e "process.stdin.resume()"';

const PROMPT_FOR_SETTING = 'Enter a string value';

export interface Emulators {
  /** Holds the emulators' output, and the functions' logs. */
  logFile: string;
  ready(): Promise<void>;
  /** Settles when the emulators have ended, for whatever reason. */
  ended: Promise<unknown>;
  stop(): Promise<void>;
}

export function startEmulators(
  folder: string,
  addresses: Addresses,
): Emulators {
  const logFile = path.join(folder, 'emulators.log');
  const log = openSync(logFile, 'w');
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      '--non-interactive',
      UNTIL_INPUT_CLOSES,
    ],
    {
      cwd: folder,
      stdio: ['pipe', log, log],
      // Keeps Ctrl-C from the CLI, which abandons its emulators on a second one.
      detached: true,
      env: {
        ...process.env,
        ...NO_CLOUD_METADATA,
        // These two keep the CLI from asking the internet for updates and news.
        NO_UPDATE_NOTIFIER: '1',
        FIREBASE_REALTIME_URL: addresses.standIns,
        // Each call that runs alongside another takes a process of its own.
        FUNCTIONS_EMULATOR_PARALLEL: '5',
        // Lists the functions through a file. Its default, a server, outlives a stop during a reload.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: folder,
        // In seconds. The default of ten is too short on a busy computer.
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
    },
  );
  closeSync(log);
  const ended = once(cli, 'exit');
  let commandStarted = false;

  const answers = (): Promise<boolean> =>
    clientOf(addresses)
      .call('lookUpPostcode', {postcode: '1500001'})
      .then(
        () => true,
        () => false,
      );

  async function ready(): Promise<void> {
    const deadline = Date.now() + START_LIMIT;
    while (cli.exitCode === null && Date.now() < deadline) {
      const output = readFileSync(logFile, 'utf8');
      commandStarted = output.includes(UNTIL_INPUT_CLOSES);
      if (commandStarted || output.includes(PROMPT_FOR_SETTING)) {
        break;
      }
      await pause(POLL_INTERVAL);
    }
    // The CLI goes on to its command even when the functions failed to load.
    if (!(await answers())) {
      throw new Error(`The emulators did not start. See ${logFile}`);
    }
  }

  async function stop(): Promise<void> {
    if (!commandStarted) {
      cli.kill('SIGINT');
    }
    cli.stdin?.end();
    await ended;
  }

  return {logFile, ready, ended, stop};
}
