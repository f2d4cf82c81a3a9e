import {randomInt} from 'node:crypto';
import getPort from 'get-port';
import {DEV_PORTS, LOOPBACK, type Ports} from '../ports';

// Below the range that the system gives to outgoing connections, one of which
// could otherwise take a port in the seconds before an emulator listens on it.
const FIRST_PORT = 20_000;
const LAST_PORT = 32_000;

export async function freePorts(): Promise<Ports> {
  const candidates = getPort.makeRange(
    randomInt(FIRST_PORT, LAST_PORT - 1000),
    LAST_PORT,
  );
  const port = [...candidates];
  const ports = {...DEV_PORTS};
  for (const name of Object.keys(ports) as (keyof Ports)[]) {
    ports[name] = await getPort({host: LOOPBACK, port});
  }
  return ports;
}
