// `npm run dev`: starts everything that Nazuna needs on this computer.
import path from 'node:path';
import {readSettings} from '../scripts/readSettings';
import {startBackend, type Backend} from './backend';
import {startConsole} from './console';
import {startMetro} from './metro';
import {DEV_PORTS, LOOPBACK} from './ports';
import {PHONE_PORTS, relay} from './relay';
import {seedSampleData, TEST_LOGINS} from './sampleData';

interface Part {
  stop(): Promise<void>;
}

const parts: Promise<Part>[] = [];
let phase: 'starting' | 'running' | 'stopping' = 'starting';

/** Notes a part as it begins to start, so that an early Ctrl-C stops it too. */
function track<Started extends Part>(
  starting: Promise<Started>,
): Promise<Started> {
  parts.push(starting);
  return starting;
}

async function stopAll(message: string, exitCode: number): Promise<void> {
  if (phase === 'stopping') {
    return;
  }
  phase = 'stopping';
  console.error(message);
  await Promise.allSettled(parts.map(async part => (await part).stop()));
  process.exit(exitCode);
}

function welcome(backend: Backend, previewUrl: string): string {
  return `
Nazuna is running. Ctrl-C stops it, and its data goes with it.

  App preview     ${previewUrl}
  Staff console   http://${LOOPBACK}:${DEV_PORTS.console}
  Till            ${backend.standIns}/till
  Inbox           ${backend.standIns}/inbox/<address>

  Auth            ${backend.auth}
  Firestore       ${backend.firestore}
  Functions       ${backend.functions}
  Their log       ${path.relative(process.cwd(), backend.logFile)}

Sign in with any address, or a test login. Each code is printed here.

  Member          ${TEST_LOGINS.member}
  Staff           ${TEST_LOGINS.staff}
  Plastic card    ${TEST_LOGINS.plasticCardNumber}, to link when registering
`;
}

async function start(): Promise<void> {
  console.log(
    'Starting the emulators, the sample data, Metro and the console…',
  );
  const backend = await track(
    startBackend({
      name: 'dev',
      ports: DEV_PORTS,
      watch: true,
      onMail({to, code}) {
        if (phase === 'running') {
          console.log(`Sign-in code for ${to}: ${code}`);
        }
      },
    }),
  );
  backend.ended.then(() =>
    stopAll(`The emulators stopped. See ${backend.logFile}`, 1),
  );
  if (phase === 'stopping') {
    return;
  }

  const {DEV_HOST} = readSettings();
  if (DEV_HOST) {
    await Promise.all(PHONE_PORTS.map(port => relay(DEV_HOST, port)));
  }

  const [metro] = await Promise.all([
    track(startMetro(DEV_PORTS)),
    track(startConsole(DEV_PORTS)),
    seedSampleData(backend),
  ]);
  if (phase === 'starting') {
    phase = 'running';
    console.log(welcome(backend, metro.previewUrl));
  }
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopAll('\nStopping…', 0));
}
start().catch(error => stopAll(error.message, 1));
