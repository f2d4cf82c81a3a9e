import path from 'node:path';
import {buildFunctions, watchFunctions} from '../../scripts/buildFunctions';
import type {Ports} from '../ports';
import {startStandIns} from '../standIns';
import type {Mail} from '../standIns/mail/inbox';
import {addressesOf, pointAdminSdkAt, type Addresses} from './addresses';
import {checkPortsAreFree, checkPrerequisites} from './checks';
import {startEmulators, type Emulators} from './emulators';
import {freePorts} from './freePorts';
import {makeRunFolder} from './runFolder';

interface BackendOptions {
  /** Names the run's folder under build/local/. Runs side by side need different names. */
  name: string;
  /** Free ones by default. */
  ports?: Ports;
  /** Reload the functions after each edit. */
  watch?: boolean;
  onMail?: (mail: Mail) => void;
}

export type Backend = Addresses & Omit<Emulators, 'ready'>;

/**
 * Starts the emulators and the stand-ins on loopback, points this process's
 * Admin SDK at them, and resolves once a call has answered.
 */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const ports = options.ports ?? (await freePorts());
  await checkPrerequisites();
  await checkPortsAreFree(ports);

  const addresses = addressesOf(ports);
  const folder = await makeRunFolder(options.name, addresses);
  const functionsFolder = path.join(folder, 'functions');
  await buildFunctions(functionsFolder);

  const standIns = await startStandIns(addresses, options.onMail);
  const watcher = options.watch ? await watchFunctions(functionsFolder) : null;
  const emulators = startEmulators(folder, addresses);
  async function stop(): Promise<void> {
    await Promise.all([watcher?.stop(), standIns.stop(), emulators.stop()]);
  }

  try {
    await emulators.ready();
  } catch (error) {
    await stop();
    throw error;
  }
  pointAdminSdkAt(ports);
  const {logFile, ended} = emulators;
  return {...addresses, logFile, ended, stop};
}
