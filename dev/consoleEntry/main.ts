import {connectAuthEmulator} from 'firebase/auth';
import {connectFunctionsEmulator} from 'firebase/functions';
import {mountConsole} from '../../console/src/mount';
import {connectFirebase} from '../../console/src/server/connection';
import {LOOPBACK, PROJECT_ID, type Ports} from '../ports';

// dev/console.ts defines this when it starts Vite.
declare const PORTS: Ports;

const connection = connectFirebase({projectId: PROJECT_ID, apiKey: 'emulator'});
connectAuthEmulator(connection.auth, `http://${LOOPBACK}:${PORTS.auth}`, {
  disableWarnings: true,
});
connectFunctionsEmulator(connection.functions, LOOPBACK, PORTS.functions);
mountConsole(connection);
