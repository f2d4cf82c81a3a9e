import {once} from 'node:events';
import {createServer} from 'node:net';
import which from 'which';
import {LOOPBACK} from '../ports';

const PREREQUISITES = {
  java: 'Java is not on PATH. The Firestore emulator needs Java 17 or newer.',
  firebase:
    'The Firebase CLI is not on PATH. Install it: npm install -g firebase-tools@14',
};

export async function checkPrerequisites(): Promise<void> {
  for (const [command, problem] of Object.entries(PREREQUISITES)) {
    if (!(await which(command, {nothrow: true}))) {
      throw new Error(problem);
    }
  }
}

export async function checkPortsAreFree(
  ports: Record<string, number>,
): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const probe = createServer().listen(port, LOOPBACK);
    await once(probe, 'listening').catch(() => {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the program that holds it.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
