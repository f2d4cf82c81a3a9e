import {once} from 'node:events';
import net from 'node:net';
import {pipeline} from 'node:stream';
import {DEV_PORTS, LOOPBACK} from './ports';

const {auth, firestore, functions, standIns} = DEV_PORTS;

/** The part of the backend that a phone talks to. */
export const PHONE_PORTS = [auth, firestore, functions, standIns];

/** Also serves a loopback port at `host`, for an iPhone, which has no `adb reverse`. */
export async function relay(host: string, port: number): Promise<void> {
  const server = net.createServer(phone => {
    // Either side hanging up just ends the connection.
    pipeline(phone, net.connect(port, LOOPBACK), phone, () => {});
  });
  await once(server.listen(port, host), 'listening').catch(({code}) => {
    throw new Error(
      `Cannot listen at ${host}:${port} (${code}). DEV_HOST must be this computer's address on the network.`,
    );
  });
}
